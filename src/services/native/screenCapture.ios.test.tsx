import './testing/installNativeModules';
import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { screenCapture } from './screenCapture.ios';
import { flushPromises } from './testing/nativeEvents';
import {
  createStreamInfo,
  emitTrackEnded,
  openPicker,
  testScreenCaptureContract,
  TRACK_ID,
} from './testing/screenCaptureContract';

const { ScreenCapturePickerViewManager, WebRTCModule } = NativeModules;

function confirmPicker() {
  DeviceEventEmitter.emit('broadcastStarted', { shorterSidePixels: 886 });
}

function emitBroadcastStopped() {
  DeviceEventEmitter.emit('broadcastStopped');
}

function runWhileSocketOpens(action) {
  WebRTCModule.getDisplayMedia.mockImplementation(async () => {
    action();
    return createStreamInfo();
  });
}

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners('broadcastStarted');
  WebRTCModule.getDisplayMedia.mockResolvedValue(createStreamInfo());
  render(<screenCapture.PickerHost />);
});

testScreenCaptureContract(screenCapture, confirmPicker);

test('shows the picker and captures nothing until the extension starts', async () => {
  openPicker(screenCapture);
  await flushPromises();

  expect(ScreenCapturePickerViewManager.show).toHaveBeenCalledWith(expect.any(Number));
  expect(WebRTCModule.getDisplayMedia).not.toHaveBeenCalled();
});

test('starts one capture when a dismissed picker is opened again', async () => {
  openPicker(screenCapture).abort();
  const { result } = openPicker(screenCapture);

  confirmPicker();

  expect(await result).not.toBeNull();
  expect(WebRTCModule.getDisplayMedia).toHaveBeenCalledTimes(1);
});

test('reports the frame size that the extension sends', async () => {
  const { result } = openPicker(screenCapture);

  confirmPicker();

  expect((await result).shorterSidePixels).toBe(886);
});

test('calls onEnded when the extension stops without having connected', async () => {
  const { result, onEnded } = openPicker(screenCapture);
  confirmPicker();
  await result;

  emitBroadcastStopped();

  expect(onEnded).toHaveBeenCalledTimes(1);
});

test('calls onEnded once when a stop also closes the socket', async () => {
  const { result, onEnded } = openPicker(screenCapture);
  confirmPicker();
  await result;

  emitBroadcastStopped();
  emitTrackEnded();

  expect(onEnded).toHaveBeenCalledTimes(1);
});

test('releases the track when the extension stops while the socket opens', async () => {
  const { result } = openPicker(screenCapture);
  runWhileSocketOpens(emitBroadcastStopped);

  confirmPicker();

  expect(await result).toBeNull();
  expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith(TRACK_ID);
});

test('releases the track when aborted while the socket opens', async () => {
  const { result, abort } = openPicker(screenCapture);
  runWhileSocketOpens(abort);

  confirmPicker();

  expect(await result).toBeNull();
  expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith(TRACK_ID);
});

test('rejects when PickerHost is not mounted', async () => {
  screen.unmount();

  await expect(openPicker(screenCapture).result).rejects.toThrow('PickerHost must be mounted');
});
