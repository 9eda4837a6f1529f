interface ObservableStore<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

/** Calls `onChange` whenever the result of `selectValue` changes. Returns the unsubscribe function. */
export function watchState<State, Value>(
  store: ObservableStore<State>,
  selectValue: (state: State) => Value,
  onChange: (value: Value) => void,
): () => void {
  let lastValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      onChange(value);
    }
  });
}
