import { createMediaFakes } from './testing/mediaFakes';
import { ViewerConnection } from './ViewerConnection';

const TRACK = { id: 'display' };

let fakes;
let onStatus;
let onVideo;

function openConnection() {
  return new ViewerConnection({ session: fakes.session, webRtc: fakes.webRtc, onStatus, onVideo });
}

async function connectPath() {
  await jest.advanceTimersByTimeAsync(0);
  fakes.peerConnections.at(-1).transceiver.receiver = { track: TRACK };
  return fakes.connectPath();
}

async function decodeFrames(peerConnection, frameWidth, frameHeight) {
  peerConnection.getEntries = () => ({ 'inbound-rtp': { frameWidth, frameHeight } });
  await jest.advanceTimersByTimeAsync(2000);
}

beforeEach(() => {
  jest.useFakeTimers();
  fakes = createMediaFakes();
  onStatus = jest.fn();
  onVideo = jest.fn();
});

test('reports the video once for each frame size', async () => {
  openConnection();
  const peerConnection = await connectPath();
  await decodeFrames(peerConnection, 1920, 1080);
  await decodeFrames(peerConnection, 1280, 1024);
  expect(onVideo.mock.calls).toEqual([
    [null],
    [{ track: TRACK, width: 1920, height: 1080 }],
    [{ track: TRACK, width: 1280, height: 1024 }],
  ]);
});

test('reports the first frame within 25 ms of its decoding', async () => {
  openConnection();
  const peerConnection = await connectPath();
  peerConnection.getEntries = () => ({ 'inbound-rtp': { frameWidth: 1920, frameHeight: 1080 } });
  await jest.advanceTimersByTimeAsync(25);
  expect(onVideo).toHaveBeenLastCalledWith({ track: TRACK, width: 1920, height: 1080 });
});

test('reads stats only twice a second after the first frame', async () => {
  openConnection();
  const peerConnection = await connectPath();
  await decodeFrames(peerConnection, 1920, 1080);
  peerConnection.getStats.mockClear();
  await jest.advanceTimersByTimeAsync(1000);
  expect(peerConnection.getStats).toHaveBeenCalledTimes(2);
});

test('reads no stats after it is closed before the first frame', async () => {
  const connection = openConnection();
  const peerConnection = await connectPath();
  peerConnection.getStats.mockClear();
  connection.close();
  await jest.advanceTimersByTimeAsync(1000);
  expect(peerConnection.getStats).not.toHaveBeenCalled();
});

test('removes the frozen video when the path stalls', async () => {
  openConnection();
  const peerConnection = await connectPath();
  await decodeFrames(peerConnection, 1920, 1080);
  peerConnection.isPathWorking = false;
  await jest.advanceTimersByTimeAsync(4000);
  expect(onVideo.mock.calls.map(([video]) => video?.track)).toEqual([undefined, TRACK, undefined]);
});

test('reports only the viewer limit for as long as the receiver refuses', async () => {
  fakes.setAnswer({ error: 'viewer_limit' });
  openConnection();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(new Set(onStatus.mock.calls.flat())).toEqual(new Set(['viewer_limit']));
});

test('connects once the receiver is below the viewer limit', async () => {
  fakes.setAnswer({ error: 'viewer_limit' });
  openConnection();
  await jest.advanceTimersByTimeAsync(1000);
  fakes.setAnswer({ sdp: 'answer' });
  await jest.advanceTimersByTimeAsync(5000);
  const peerConnection = await connectPath();
  expect(peerConnection.setRemoteDescription).toHaveBeenCalled();
  expect(onStatus).toHaveBeenLastCalledWith('connected');
});
