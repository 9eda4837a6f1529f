import type { DeviceServices } from '../DeviceServices';

import { appState } from './appState';
import { backButton } from './backButton';
import { createBackgroundTask } from './backgroundTask';
import { getDefaultServerUrl } from './defaultServerUrl';
import { links } from './links';
import { createNetworkMonitor } from './network';
import { createBroadcastNotification } from './notification';
import { permissions } from './permissions';
import { QrScanner } from './QrScanner';
import { screenCapture } from './screenCapture';
import { secureStorage, storage } from './storage';
import { VideoView } from './VideoView';
import { wakeLock } from './wakeLock';
import { webRtc } from './webRtc';

/** Call it once, outside any component: it registers handlers that run in the background. */
export function createNativeServices(): DeviceServices {
  return {
    defaultServerUrl: getDefaultServerUrl(),
    screenCapture,
    webRtc,
    VideoView,
    QrScanner,
    storage,
    secureStorage,
    network: createNetworkMonitor(),
    appState,
    backButton,
    links,
    permissions,
    notification: createBroadcastNotification(),
    backgroundTask: createBackgroundTask(),
    wakeLock,
  };
}
