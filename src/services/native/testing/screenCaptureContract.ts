import { DeviceEventEmitter, NativeModules } from 'react-native';

import { QUALITY_PRESETS } from '../../qualityPresets';
import { webRtc } from '../webRtc';

import { flushPromises } from './nativeEvents';

const { ChalkbeamDevice, WebRTCModule } = NativeModules;

export const TRACK_ID = 'screen-track';

/** Returns what the native `getDisplayMedia` resolves to. Only Android reports `settings`. */
export function createStreamInfo(settings?) {
  const track = { id: TRACK_ID, kind: 'video', enabled: true, readyState: 'live', remote: false };
  return { streamId: 'screen-stream', track: { ...track, settings } };
}

export function emitTrackEnded() {
  DeviceEventEmitter.emit('mediaStreamTrackEnded', { trackId: TRACK_ID });
}

export function openPicker(service, controller = new AbortController()) {
  const onEnded = jest.fn();
  const options = { preset: QUALITY_PRESETS.high, abortSignal: controller.signal, onEnded };
  return { result: service.startCapture(options), onEnded, abort: () => controller.abort() };
}

function createSender() {
  const rtpParameters = { codecs: [], encodings: [], headerExtensions: [], rtcp: {} };
  WebRTCModule.peerConnectionInit.mockReturnValue(true);
  WebRTCModule.peerConnectionAddTransceiver.mockReturnValue({
    transceiverOrder: 0,
    transceiver: { sender: { rtpParameters }, receiver: { rtpParameters } },
  });
  const connection = webRtc.createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  return connection.addTransceiver('video', { direction: 'sendonly' }).sender;
}

/** Declares the tests that hold on both platforms. `confirmPicker` acts as the user's consent. */
export function testScreenCaptureContract(service, confirmPicker) {
  async function startCapture() {
    const request = openPicker(service);
    confirmPicker();
    return { ...request, capture: await request.result };
  }

  test('returns the screen track once the picker is confirmed', async () => {
    const { capture } = await startCapture();

    expect(capture.track.id).toBe(TRACK_ID);
  });

  test('limits the capturer to the size and frame rate of the preset', async () => {
    await startCapture();

    expect(ChalkbeamDevice.setCaptureLimits).toHaveBeenCalledWith(1080, 30);
  });

  test('resolves to null when aborted while the picker is open', async () => {
    const { result, abort } = openPicker(service);

    abort();

    expect(await result).toBeNull();
  });

  test('starts nothing when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    expect(await openPicker(service, controller).result).toBeNull();
    expect(WebRTCModule.getDisplayMedia).not.toHaveBeenCalled();
    expect(NativeModules.ScreenCapturePickerViewManager.show).not.toHaveBeenCalled();
  });

  test('keeps a returned capture running after an abort', async () => {
    const { abort } = await startCapture();

    abort();
    await flushPromises();

    expect(WebRTCModule.mediaStreamTrackRelease).not.toHaveBeenCalled();
  });

  test('calls onEnded when the system ends the track', async () => {
    const { onEnded } = await startCapture();

    emitTrackEnded();

    expect(onEnded).toHaveBeenCalledTimes(1);
  });

  test('replaceTrack(null) leaves the native capturer running', async () => {
    const { capture } = await startCapture();
    const sender = createSender();

    for (const track of [capture.track, null, capture.track]) {
      await sender.replaceTrack(track);
    }

    const sentTrackIds = WebRTCModule.senderReplaceTrack.mock.calls.map(([, , id]) => id);
    expect(sentTrackIds).toEqual([TRACK_ID, null, TRACK_ID]);
    expect(WebRTCModule.mediaStreamTrackSetEnabled).not.toHaveBeenCalled();
    expect(WebRTCModule.mediaStreamTrackRelease).not.toHaveBeenCalled();
  });

  test('releases the native track and its stream', async () => {
    const { capture } = await startCapture();

    capture.release();

    expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith(TRACK_ID);
    expect(WebRTCModule.mediaStreamRelease).toHaveBeenCalledWith('screen-stream');
  });

  test('releases the native track after a system stop too', async () => {
    const { capture } = await startCapture();
    emitTrackEnded();

    capture.release();

    expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith(TRACK_ID);
  });

  test('does not call onEnded after a release', async () => {
    const { capture, onEnded } = await startCapture();
    capture.release();

    emitTrackEnded();
    DeviceEventEmitter.emit('broadcastStopped');

    expect(onEnded).not.toHaveBeenCalled();
  });
}
