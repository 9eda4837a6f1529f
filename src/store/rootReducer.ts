import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import * as v from 'valibot';

import type { KeyValueStorage } from '../services/DeviceServices';

import { broadcastSlice } from './broadcastSlice';
import { deviceSlice, storedDeviceSchema } from './deviceSlice';
import { environmentSlice } from './environmentSlice';
import { noticeSlice } from './noticeSlice';
import { recentDisplaysSchema, recentDisplaysSlice } from './recentDisplaysSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSchema, settingsSlice } from './settingsSlice';

const STORAGE_VERSION = 1;

const reducers = {
  broadcast: broadcastSlice.reducer,
  device: deviceSlice.reducer,
  environment: environmentSlice.reducer,
  notice: noticeSlice.reducer,
  recentDisplays: recentDisplaysSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

/** Persists the fields of `schema` under the slice's own key, and loads those that are valid. */
function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: v.ObjectSchema<v.ObjectEntries, undefined>,
  storage: KeyValueStorage,
): Reducer<State> {
  const config = {
    key: slice.name,
    version: STORAGE_VERSION,
    storage,
    whitelist: Object.keys(schema.entries),
    // After a timeout, redux-persist would overwrite slow storage with the defaults.
    timeout: 0,
    migrate: async (stored: PersistedState) =>
      stored && { ...v.parse(schema, stored), _persist: stored._persist },
  };
  // The cast hides the `_persist` field, which the app never reads.
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    device: persistSlice(deviceSlice, storedDeviceSchema, storage),
    recentDisplays: persistSlice(recentDisplaysSlice, recentDisplaysSchema, storage),
    settings: persistSlice(settingsSlice, settingsSchema, storage),
  });
}
