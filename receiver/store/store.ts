import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { displaySlice } from './displaySlice';
import { sessionSlice } from './sessionSlice';
import { stageSlice } from './stageSlice';

const reducer = combineSlices(displaySlice, sessionSlice, stageSlice);

export type ReceiverState = ReturnType<typeof reducer>;
export type ReceiverStore = Store<ReceiverState>;

export function createStore(): ReceiverStore {
  return configureStore({ reducer });
}

/** Calls `listener` whenever the result of `selectValue` changes. */
export function watchState<Value>(
  store: ReceiverStore,
  selectValue: (state: ReceiverState) => Value,
  listener: (value: Value) => void,
): void {
  let previous = selectValue(store.getState());
  store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previous) {
      previous = value;
      listener(value);
    }
  });
}
