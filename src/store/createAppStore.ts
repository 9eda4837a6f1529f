import { configureStore } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { PERSIST, persistStore, REHYDRATE } from 'redux-persist';

import type { AppServices } from '../services/createAppServices';

import { createRootReducer } from './rootReducer';
import { forwardServiceEvents } from './serviceEvents';
import { restoreDevice } from './sessionThunks';
import { startStateEffects } from './stateEffects';
import type { AppStore } from './types';

function createGuestName(t: TFunction): string {
  return t('common.guestName', { number: 1000 + Math.floor(Math.random() * 9000) });
}

/** Creates the store, connects it to `services`, and starts loading the stored state. */
export function createAppStore(services: AppServices, t: TFunction): AppStore {
  const store = configureStore({
    reducer: createRootReducer(services.device.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] },
      }),
  });
  forwardServiceEvents(services, store.dispatch);
  startStateEffects(store, services, t);
  persistStore(store, null, () => store.dispatch(restoreDevice(createGuestName(t))));
  return store;
}
