import { setBroadcastPhase, setPausedByUser } from './broadcastSlice';
import { requestBroadcast } from './broadcastThunks';
import { launchTestStore } from './testing/launchTestStore';

jest.useFakeTimers();

const LIVE = { name: 'live', startedAt: 0 };

let app;

beforeEach(async () => {
  app = await launchTestStore();
  app.session.emit('status', 'joined');
});

function enterPhase(phase) {
  app.store.dispatch(setBroadcastPhase(phase));
}

function getOutcome() {
  const { broadcast, notice } = app.store.getState();
  return { phase: broadcast.phase.name, notice: notice.current };
}

function receiveSignal(type, payload) {
  app.session.emit('signal', { type, payload });
}

function resumeSession(ownParticipant) {
  app.session.emit('status', 'reconnecting');
  app.session.emit('participants', [
    { deviceId: app.store.getState().device.id, ...ownParticipant },
  ]);
  app.session.emit('sessionState', { requests: [] });
  app.session.emit('status', 'joined');
}

test('reports a request that the server does not acknowledge', async () => {
  app.session.applySignal.mockResolvedValue({ error: 'unreachable' });
  await app.store.dispatch(requestBroadcast());
  expect(getOutcome()).toEqual({ phase: 'idle', notice: 'requestFailed' });
});

test('reports a request that no moderator answered', () => {
  enterPhase({ name: 'waiting' });
  receiveSignal('decision', { status: 'cancelled', slot: 0, reason: 'timeout' });
  expect(getOutcome()).toEqual({ phase: 'idle', notice: 'requestTimedOut' });
});

test('reports a reservation that expired while the picker was open', () => {
  enterPhase({ name: 'picking' });
  receiveSignal('end', { reason: 'timeout' });
  expect(getOutcome()).toEqual({ phase: 'idle', notice: 'reservationExpired' });
});

test('returns to idle without a notice after a picker that reports no cancel', () => {
  app.device.screenCapture.reportsPickerCancel = false;
  enterPhase({ name: 'picking' });
  receiveSignal('end', { reason: 'timeout' });
  expect(getOutcome()).toEqual({ phase: 'idle', notice: null });
});

test('keeps a new request when the cancellation of the previous one is confirmed', () => {
  enterPhase({ name: 'requesting' });
  receiveSignal('decision', { status: 'cancelled', slot: 0 });
  expect(getOutcome()).toEqual({ phase: 'requesting', notice: null });
});

test('opens the picker when the server still holds the previous slot', async () => {
  app.session.emit('participants', [{ deviceId: app.store.getState().device.id, slot: 1 }]);
  await app.store.dispatch(requestBroadcast());
  expect(getOutcome().phase).toBe('picking');
});

test('repeats a report that failed while the database was down', async () => {
  app.session.applySignal.mockResolvedValueOnce({ error: 'unavailable' });
  enterPhase(LIVE);
  await jest.advanceTimersByTimeAsync(10_000);
  const expectedSignal = { type: 'slot', payload: { action: 'set-state', state: 'live' } };
  expect(app.session.applySignal.mock.calls).toEqual([[expectedSignal], [expectedSignal]]);
});

describe('after a resume', () => {
  test('offers the turn that was granted during the outage', () => {
    enterPhase({ name: 'waiting' });
    resumeSession({ slot: 2, sharing: false });
    expect(getOutcome().phase).toBe('ready');
  });

  test('stops a broadcast whose slot was freed during the outage', () => {
    enterPhase(LIVE);
    resumeSession({ slot: 0, sharing: false });
    expect(getOutcome()).toEqual({ phase: 'idle', notice: 'stoppedByConnectionLoss' });
  });

  test('frees the slot of a broadcast that was stopped during the outage', () => {
    resumeSession({ slot: 1, sharing: true });
    expect(app.session.applySignal).toHaveBeenLastCalledWith({
      type: 'end',
      payload: { deviceId: app.store.getState().device.id },
    });
  });

  test('reports a pause that began during the outage', () => {
    enterPhase(LIVE);
    app.session.emit('status', 'disconnected');
    app.store.dispatch(setPausedByUser(true));
    app.session.applySignal.mockClear();
    resumeSession({ slot: 1, sharing: true });
    expect(app.session.applySignal).toHaveBeenLastCalledWith({
      type: 'slot',
      payload: { action: 'set-state', state: 'paused' },
    });
  });
});
