import { BroadcastConnection } from './BroadcastConnection';
import { createMediaFakes } from './testing/mediaFakes';

const CAPTURE = { track: { id: 'screen' }, shorterSidePixels: 1440 };

let connection;
let fakes;
let onFirstFrame;
let peerConnection;

/** Returns a frame counter that grows at 30 frames per second. */
function getFrameCount() {
  return Math.floor(Date.now() * 0.03);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  fakes = createMediaFakes();
  onFirstFrame = jest.fn();
  connection = new BroadcastConnection({
    session: fakes.session,
    webRtc: fakes.webRtc,
    maxQuality: 'high',
    onStatus: jest.fn(),
    onSnapshotChannel: jest.fn(),
    onFirstFrame,
    onSample: jest.fn(),
  });
  peerConnection = await fakes.connectPath();
  await connection.setCapture(CAPTURE);
});

test('opens the snapshot channel as ordered', () => {
  expect(peerConnection.createDataChannel).toHaveBeenCalledWith('snapshots', { ordered: true });
});

test('sends the same track on a replaced peer connection', async () => {
  fakes.session.emit('mediaPathChanged');
  const { transceiver } = await fakes.connectPath();
  expect(fakes.peerConnections).toHaveLength(2);
  expect(transceiver.sender.replaceTrack.mock.calls).toEqual([[CAPTURE.track]]);
});

test('sends no track on a peer connection that was replaced during a pause', async () => {
  await connection.setCapture(null);
  fakes.session.emit('mediaPathChanged');
  const { transceiver } = await fakes.connectPath();
  expect(transceiver.sender.replaceTrack).not.toHaveBeenCalledWith(CAPTURE.track);
});

test('reports the first frame within 25 ms of its sending', async () => {
  peerConnection.getEntries = () => ({ 'outbound-rtp': { framesSent: 1 } });
  await jest.advanceTimersByTimeAsync(25);
  expect(onFirstFrame).toHaveBeenCalledTimes(1);
});

test('sets the encoding limits before there is a capture', async () => {
  await connection.setCapture(null);
  fakes.session.emit('mediaPathChanged');
  const { transceiver } = await fakes.connectPath();
  const [parameters] = transceiver.sender.setParameters.mock.lastCall;
  expect(parameters.encodings[0]).toMatchObject({ maxBitrate: 12_000_000, maxFramerate: 30 });
});

test('attaches a capture without setting unchanged encoding limits again', async () => {
  const { sender } = peerConnection.transceiver;
  await connection.setCapture(null);
  sender.setParameters.mockClear();
  await connection.setCapture(CAPTURE);
  expect(sender.replaceTrack).toHaveBeenLastCalledWith(CAPTURE.track);
  expect(sender.setParameters).not.toHaveBeenCalled();
});

test('applies the lower presets under heavy loss', async () => {
  peerConnection.getEntries = () => ({
    'media-source': { frames: getFrameCount() },
    'remote-inbound-rtp': { fractionLost: 0.3 },
  });
  await jest.advanceTimersByTimeAsync(5000);
  const [parameters] = peerConnection.transceiver.sender.setParameters.mock.lastCall;
  expect(parameters.encodings[0]).toMatchObject({ maxFramerate: 15, scaleResolutionDownBy: 2 });
});

test('offers the next codec when the encoder stalls', async () => {
  peerConnection.getEntries = () => ({ 'media-source': { frames: getFrameCount() } });
  await jest.advanceTimersByTimeAsync(5000);
  const { setCodecPreferences } = fakes.peerConnections[1].transceiver;
  expect(setCodecPreferences).toHaveBeenCalledWith([{ mimeType: 'video/VP8' }]);
});
