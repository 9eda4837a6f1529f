// Fakes the native modules, so that each library's real JavaScript runs on top of them. Import this
// first: the libraries look their modules up as they load.
import { DeviceEventEmitter, NativeModules } from 'react-native';

function createModule(methodNames) {
  const names = ['addListener', 'removeListeners', ...methodNames];
  return Object.fromEntries(names.map(name => [name, jest.fn().mockResolvedValue(undefined)]));
}

Object.assign(NativeModules, {
  ChalkbeamDevice: createModule([
    'setCaptureLimits',
    'startBackgroundExecution',
    'stopBackgroundExecution',
  ]),
  ChalkbeamBroadcastExtension: {
    onBroadcastStarted: listener => DeviceEventEmitter.addListener('broadcastStarted', listener),
    onBroadcastStopped: listener => DeviceEventEmitter.addListener('broadcastStopped', listener),
  },
  NotifeeApiModule: createModule([
    'cancelAllNotificationsWithIds',
    'createChannel',
    'displayNotification',
  ]),
  RNAsyncStorage: createModule(['setValues']),
  RNCNetInfo: createModule(['configure', 'getCurrentState']),
  ScreenCapturePickerViewManager: createModule(['show']),
  WebRTCModule: createModule([
    'getDisplayMedia',
    'mediaStreamAddTrack',
    'mediaStreamCreate',
    'mediaStreamRelease',
    'mediaStreamRemoveTrack',
    'mediaStreamTrackRelease',
    'mediaStreamTrackSetEnabled',
    'peerConnectionAddTransceiver',
    'peerConnectionInit',
    'senderReplaceTrack',
  ]),
});

// react-native-webrtc logs every call.
jest.spyOn(console, 'log').mockImplementation();

beforeEach(() => jest.clearAllMocks());
