import { MINUTE_MS, SECOND_MS } from '../testing/samples';
import { SessionDriver } from '../testing/SessionDriver';

import { findNextDeadline } from './deadlines';

let session;
beforeEach(() => {
  session = new SessionDriver(['a']);
});

/** Also checks that the deadline is scheduled, and that nothing happens before it. */
function advanceToDeadline(durationMs) {
  const previousState = session.state;
  expect(findNextDeadline(previousState)).toEqual(new Date(session.now + durationMs));
  session.advanceTime(durationMs - 1);
  expect(session.state).toBe(previousState);
  expect(session.events).toEqual([]);
  session.advanceTime(1);
}

test('cancels a pending request after 60 s', () => {
  session.setApproval(true);
  session.requestShares('a');
  advanceToDeadline(MINUTE_MS);
  expect(session.notices).toMatchObject([{ to: 'a', status: 'cancelled', reason: 'timeout' }]);
});

test('releases a reservation that is not live after 60 s', () => {
  session.requestShares('a');
  advanceToDeadline(MINUTE_MS);
  expect(session.notices).toMatchObject([{ to: 'a', type: 'end', reason: 'timeout' }]);
});

test('sets no deadline for a live share or a queued request', () => {
  session.join('b');
  session.setSlotCount(1);
  session.startBroadcast('a');
  session.requestShares('b');
  expect(findNextDeadline(session.state)).toBeNull();
});

test('sets no deadline for a session that nobody has joined', () => {
  expect(findNextDeadline(new SessionDriver().state)).toBeNull();
});

test('revokes the control grant of a disconnected participant at once', () => {
  session.sendAction('display', { type: 'set-controller', deviceId: 'a' });
  session.disconnect('a');
  expect(session.sessionState.controllerId).toBeNull();
});

test('frees the slot of a disconnected participant after 30 s', () => {
  session.startBroadcast('a');
  session.disconnect('a');
  advanceToDeadline(30 * SECOND_MS);
  expect(session.participants).toMatchObject([{ slot: 0, connected: false }]);
});

test('cancels the request of a disconnected participant after 30 s', () => {
  session.setApproval(true);
  session.requestShares('a');
  session.disconnect('a');
  advanceToDeadline(30 * SECOND_MS);
  expect(session.requests).toEqual([]);
});

test('clears the deadlines of a participant who resumes', () => {
  session.startBroadcast('a');
  session.disconnect('a');
  session.resume('a');
  expect(findNextDeadline(session.state)).toBeNull();
});

test.each([
  ['presenter', 20],
  ['moderator', 120],
])('removes a disconnected %s after %i minutes', (role, minutes) => {
  session.setRole('a', role);
  session.disconnect('a');
  advanceToDeadline(minutes * MINUTE_MS);
  expect(session.resume('a')).toEqual({ error: 'session_ended' });
});

test('ends the session 30 minutes after the display disconnects', () => {
  session.disconnect('display');
  advanceToDeadline(30 * MINUTE_MS);
  expect(session.events).toContainEqual({ type: 'ended', reason: 'display_offline' });
});

test('ends the session 10 minutes after the last participant leaves', () => {
  session.sendAction('a', { type: 'leave' });
  advanceToDeadline(10 * MINUTE_MS);
  expect(session.events).toContainEqual({ type: 'ended', reason: 'idle' });
});
