import type { ScreenWakeLock } from '../DeviceServices';

import NativeChalkbeamDevice from './specs/NativeChalkbeamDevice';

export const wakeLock: ScreenWakeLock = {
  setEnabled: isEnabled => NativeChalkbeamDevice.setKeepScreenOn(isEnabled),
};
