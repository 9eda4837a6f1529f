import { UNREACHABLE } from '../session/SignalingClient';

import { MediaLink } from './MediaLink';
import { createMediaFakes } from './testing/mediaFakes';

let fakes;
let statuses;

function openLink() {
  return new MediaLink({
    session: fakes.session,
    webRtc: fakes.webRtc,
    connectionType: 'broadcast',
    stallTimeoutMs: 1500,
    configurePeerConnection: jest.fn(),
    onStatus: status => statuses.push(status),
    onStats: jest.fn(),
  });
}

function resolveAfter(delayMs, value) {
  return new Promise(resolve => setTimeout(resolve, delayMs, value));
}

beforeEach(() => {
  jest.useFakeTimers();
  fakes = createMediaFakes();
  statuses = [];
});

describe('without a path', () => {
  test('repeats an offer that has no answer after 5 s', async () => {
    fakes.session.relaySignal.mockReset();
    openLink();
    await jest.advanceTimersByTimeAsync(5000);
    const connectionIds = fakes.session.relaySignal.mock.calls.map(
      ([{ payload }]) => payload.connectionId,
    );
    expect(new Set(connectionIds).size).toBe(2);
  });

  test("ignores the answer to another connection's offer", async () => {
    fakes.setAnswer({ connectionId: 'earlier', sdp: 'answer' });
    openLink();
    await jest.advanceTimersByTimeAsync(0);
    expect(fakes.peerConnections[0].setRemoteDescription).not.toHaveBeenCalled();
  });

  test.each([
    ['blocked_without_relay', [{ urls: ['stun:127.0.0.1'] }]],
    ['blocked_with_relay', [{ urls: ['turn:127.0.0.1'], credential: 'secret' }]],
  ])('reports %s after 10 s', async (expectedStatus, iceServers) => {
    fakes.session.sendCall.mockResolvedValue({ iceServers });
    openLink();
    await jest.advanceTimersByTimeAsync(9999);
    expect(statuses).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(statuses).toEqual([expectedStatus]);
  });

  test('reports no blocked status while the receiver refuses the offers', async () => {
    fakes.setAnswer({ error: 'viewer_limit' });
    openLink();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(statuses).toEqual([]);
  });

  test('opens no peer connection when it is closed during ice-config', async () => {
    openLink().close();
    await jest.runAllTimersAsync();
    expect(fakes.peerConnections).toEqual([]);
  });
});

describe('once connected', () => {
  let link;
  let peerConnection;

  beforeEach(async () => {
    link = openLink();
    peerConnection = await fakes.connectPath();
  });

  test('replaces a peer connection that receives nothing for the stall timeout', async () => {
    peerConnection.isPathWorking = false;
    await jest.advanceTimersByTimeAsync(1500);
    expect(peerConnection.close).toHaveBeenCalled();
    expect(fakes.peerConnections).toHaveLength(2);
    expect(statuses).toEqual(['connected', 'connecting']);
  });

  test('keeps the peer connection when only signaling was interrupted', async () => {
    fakes.session.emit('signalingRestored');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(fakes.peerConnections).toHaveLength(1);
  });

  test('keeps a stalled peer connection that recovers before the server answers', async () => {
    fakes.session.sendCall.mockReturnValue(resolveAfter(6000, { iceServers: [] }));
    peerConnection.isPathWorking = false;
    await jest.advanceTimersByTimeAsync(5000);
    peerConnection.isPathWorking = true;
    await jest.advanceTimersByTimeAsync(5000);
    expect(statuses).toEqual(['connected', 'connecting', 'connected']);
  });

  test('does not mistake slow stats for a stall', async () => {
    const slowReport = resolveAfter(3000, await peerConnection.getStats());
    peerConnection.getStats.mockReturnValue(slowReport);
    await jest.advanceTimersByTimeAsync(3000);
    expect(statuses).toEqual(['connected']);
  });

  test('reconnects the session once when the server is silent after a stall', async () => {
    fakes.session.sendCall.mockReturnValue(resolveAfter(8000, UNREACHABLE));
    peerConnection.isPathWorking = false;
    await jest.advanceTimersByTimeAsync(5000);
    expect(fakes.session.reconnectNow).toHaveBeenCalledTimes(1);
  });

  test('replaces a working peer connection after a path change, once the server answers', async () => {
    fakes.session.sendCall.mockResolvedValueOnce(UNREACHABLE);
    fakes.session.emit('mediaPathChanged');
    await jest.advanceTimersByTimeAsync(500);
    expect(fakes.peerConnections).toHaveLength(2);
  });

  test('tells the receiver when it closes, and leaves no timer or listener', () => {
    link.close();
    expect(fakes.session.relaySignal.mock.lastCall[0].payload.closed).toBe(true);
    expect(peerConnection.close).toHaveBeenCalled();
    expect(fakes.session.eventNames()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});
