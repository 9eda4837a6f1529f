import { SessionDriver } from '../testing/SessionDriver';

let session;
beforeEach(() => {
  session = new SessionDriver(['a', 'b', 'c', 'd', 'e', 'f']);
});

describe('queue', () => {
  test('reserves the lowest free slot', () => {
    session.requestShares('a', 'b');
    session.sendSignal('a', 'request', { action: 'cancel' });
    session.requestShares('c');
    expect(session.notices).toMatchObject([{ to: 'c', status: 'approved', slot: 1 }]);
    expect(session.participants[2]).toMatchObject({ slot: 1, sharing: false });
  });

  test('ignores a repeated request', () => {
    session.requestShares('a');
    const previousState = session.state;
    session.requestShares('a');
    expect(session.state).toBe(previousState);
  });

  test('tells the fifth requester that the display is full', () => {
    session.requestShares('a', 'b', 'c', 'd', 'e');
    expect(session.notices).toMatchObject([
      { to: 'e', status: 'approved', slot: 0, reason: 'display_full' },
    ]);
  });

  test('gives a freed slot to the head of the queue', () => {
    session.requestShares('a', 'b', 'c', 'd', 'e', 'f');
    session.sendSignal('b', 'end', { deviceId: 'b' });
    expect(session.notices).toMatchObject([{ to: 'e', status: 'approved', slot: 2 }]);
    expect(session.requests).toEqual(['f approved']);
  });

  test("puts a moderator's request at the head without approval", () => {
    session.requestShares('a', 'b', 'c', 'd', 'e');
    session.setRole('f', 'moderator');
    session.decideRequest('e', 'approve');
    session.requestShares('f');
    expect(session.requests).toEqual(['f approved', 'e approved']);
  });

  test('keeps a live share when its sender cancels', () => {
    session.startBroadcast('a');
    session.sendSignal('a', 'request', { action: 'cancel' });
    expect(session.slots).toEqual({ a: 1 });
  });
});

describe('approval', () => {
  test.each([
    ['approve', { status: 'approved', slot: 1 }],
    ['deny', { status: 'denied', slot: 0 }],
  ])('tells the requester the result of %s', (action, expectedNotice) => {
    session.setApproval(true);
    session.requestShares('a');
    session.decideRequest('a', action);
    expect(session.notices).toMatchObject([{ to: 'a', ...expectedNotice }]);
    expect(session.requests).toEqual([]);
  });

  test('refuses a decision on an unknown request', () => {
    expect(session.decideRequest('a', 'approve')).toEqual({ error: 'not_found' });
  });

  test('returns queued requests to pending when turned on', () => {
    session.requestShares('a', 'b', 'c', 'd', 'e', 'f');
    session.setApproval(true);
    expect(session.requests).toEqual(['e pending', 'f pending']);
  });

  test('approves pending requests in order when turned off', () => {
    session.setApproval(true);
    session.requestShares('b', 'a');
    session.setApproval(false);
    expect(session.slots).toEqual({ b: 1, a: 2 });
  });

  test('keeps a queued request ahead of pending ones when turned off', () => {
    session.requestShares('a', 'b', 'c', 'd', 'e', 'f');
    session.setApproval(true);
    session.decideRequest('f', 'approve');
    session.setApproval(false);
    expect(session.requests).toEqual(['f approved', 'e approved']);
  });

  test('turns on with the first moderator', () => {
    session.setRole('a', 'moderator');
    expect(session.sessionState.approvalRequired).toBe(true);
  });

  test('stays off with a later moderator', () => {
    session.setRole('a', 'moderator');
    session.setApproval(false);
    session.setRole('b', 'moderator');
    expect(session.sessionState.approvalRequired).toBe(false);
  });
});

describe('viewer role', () => {
  test('cannot request a share', () => {
    session.setRole('a', 'viewer');
    expect(session.sendSignal('a', 'request', { action: 'create' })).toEqual({
      error: 'forbidden',
    });
  });

  test('ends a running share', () => {
    session.startBroadcast('a');
    session.setRole('a', 'viewer');
    expect(session.notices).toEqual([{ type: 'end', to: 'a', deviceId: 'a', reason: 'stopped' }]);
  });

  test('cancels a pending request', () => {
    session.setApproval(true);
    session.requestShares('a');
    session.setRole('a', 'viewer');
    expect(session.notices).toMatchObject([{ to: 'a', status: 'cancelled' }]);
  });
});
