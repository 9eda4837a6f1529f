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
