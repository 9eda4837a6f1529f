interface ObservableStore<State> {
  getState(): State;
  subscribe(listener: () => void): unknown;
}

/** Calls `onChange` whenever the value that `selectValue` reads from `store` changes. */
export function watchState<State, Value>(
  store: ObservableStore<State>,
  selectValue: (state: State) => Value,
  onChange: (value: Value) => void,
): void {
  let lastValue = selectValue(store.getState());
  store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      onChange(value);
    }
  });
}
