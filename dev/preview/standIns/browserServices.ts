import type { DeviceServices } from '../../../src/services/DeviceServices';
import { updateDeviceState } from '../device/deviceState';
import { launchOptions } from '../device/launchOptions';

import { appState } from './appState';
import { backButton } from './backButton';
import { links } from './links';
import { network } from './network';
import { notification } from './notification';
import { permissions } from './permissions';
import { QrScanner } from './QrScanner';
import { screenCapture } from './screenCapture';
import { createStorage } from './storage';
import { VideoView } from './VideoView';
import { webRtc } from './webRtc';

export const browserServices: DeviceServices = {
  defaultServerUrl: launchOptions.server || null,
  screenCapture,
  webRtc,
  VideoView,
  QrScanner,
  storage: createStorage('plain'),
  secureStorage: createStorage('secure'),
  network,
  appState,
  links,
  backButton,
  permissions,
  notification,
  backgroundTask: {
    start: () => updateDeviceState({ isBackgroundTaskRunning: true }),
    stop: () => updateDeviceState({ isBackgroundTaskRunning: false }),
  },
  wakeLock: { setEnabled: isWakeLockEnabled => updateDeviceState({ isWakeLockEnabled }) },
};
