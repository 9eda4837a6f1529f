import { openApp, showSlide } from '../screen/sampleApps';
import { paintList, paintSlide } from '../screen/samplePainters';
import { drawScreen, rotateScreen, screenCanvas, setScreenSize } from '../screen/screenCanvas';
import type { PhoneSimulator } from '../simulatorTypes';
import { pressBack } from '../standIns/backButton';
import { openLink } from '../standIns/links';
import { pressNotificationAction } from '../standIns/notification';
import { getPeerConnections } from '../standIns/peerConnection';
import { setPermission } from '../standIns/permissions';
import { stopCapture } from '../standIns/screenCapture';

import { getDeviceState, subscribeToDeviceState, updateDeviceState } from './deviceState';

export const phoneSimulator: PhoneSimulator = {
  getState: getDeviceState,
  subscribe: subscribeToDeviceState,
  openApp,
  showSlide,
  drawScreen,
  painters: { paintSlide, paintList },
  getScreenImage: () => screenCanvas.toDataURL(),
  setScreenSize,
  rotateScreen,
  stopCapture,
  setCodecOrder: codecOrder => updateDeviceState({ codecOrder }),
  getPeerConnections,
  setNetwork: network => updateDeviceState({ network }),
  setIpAddress: ipAddress => updateDeviceState({ ipAddress }),
  setCameraSource: cameraSource => updateDeviceState({ cameraSource }),
  setPermission,
  openLink,
  pressBack,
  pressNotificationAction,
};
