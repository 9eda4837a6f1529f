import { AppRegistry } from 'react-native';

import type { BackgroundTask } from '../DeviceServices';

import NativeChalkbeamDevice from './specs/NativeChalkbeamDevice';

const HEADLESS_TASK_KEY = 'ChalkbeamBroadcast';

export function createBackgroundTask(): BackgroundTask {
  // Only Android starts this task. It never settles, because the native module finishes it.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));

  return {
    start: () => NativeChalkbeamDevice.startBackgroundExecution(),
    stop: () => NativeChalkbeamDevice.stopBackgroundExecution(),
  };
}
