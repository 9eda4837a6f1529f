import { AppState } from 'react-native';

import type { AppStateMonitor } from '../DeviceServices';

export const appState: AppStateMonitor = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` while a prompt or the picker covers the app, which is still in front.
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
