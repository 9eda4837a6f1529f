import { AppState } from 'react-native';

export function emitAppState(state) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    listener(state);
  }
}

/** Resolves after every promise callback that is already due has run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
