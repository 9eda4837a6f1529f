import { watchState } from '../../../common/watchState';
import type { Unsubscribe } from '../../../src/services/DeviceServices';
import type { DeviceState } from '../simulatorTypes';

import { Emitter } from './Emitter';
import { launchOptions } from './launchOptions';

const changes = new Emitter();

let state: DeviceState = {
  platform: launchOptions.platform,
  codecOrder: launchOptions.platform === 'ios' ? ['AV1', 'VP8'] : ['H264', 'AV1', 'VP8'],
  foregroundApp: 'chalkbeam',
  screenSize: { width: 1080, height: 2340 },
  network: launchOptions.network,
  ipAddress: '127.0.0.1',
  cameraSource: { type: 'blank' },
  permissions: { camera: launchOptions.camera, notifications: 'granted' },
  hasRequestedLocalNetwork: false,
  notification: null,
  isBackgroundTaskRunning: false,
  isWakeLockEnabled: false,
  captureCount: 0,
  peerConnectionCount: 0,
};

export const subscribeToDeviceState = changes.subscribe;

export function getDeviceState(): DeviceState {
  return state;
}

export function updateDeviceState(update: Partial<DeviceState>): void {
  state = { ...state, ...update };
  changes.emit();
}

/** Calls `listener` whenever the result of `selectValue` changes. */
export function watchDeviceState<Value>(
  selectValue: (state: DeviceState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  return watchState(
    { getState: getDeviceState, subscribe: changes.subscribe },
    selectValue,
    listener,
  );
}
