import { createList, getWrongPassword, MINUTE_MS, SECOND_MS } from '../testing/samples';
import { SessionDriver } from '../testing/SessionDriver';

const DAY_MS = 24 * 60 * MINUTE_MS;

let session;
beforeEach(() => {
  session = new SessionDriver();
});

const failJoin = deviceId =>
  session.join(deviceId, { password: getWrongPassword(session.password) });
const failJoinsAsOneDevice = count => createList(count, () => failJoin('a'));
const failJoinsAsNewDevices = count => createList(count, index => failJoin(`device-${index}`));
const rotatePassword = (resetFailureCount = false) =>
  session.sendAction('display', { type: 'rotate-password', resetFailureCount });

describe('device lockout', () => {
  test('answers the fifth wrong password with a lockout', () => {
    expect(failJoinsAsOneDevice(5).slice(3)).toEqual([
      { error: 'bad_password' },
      { error: 'locked', scope: 'device', secondsRemaining: 60 },
    ]);
  });

  test('refuses the right password with the remaining time', () => {
    failJoinsAsOneDevice(5);
    session.advanceTime(59 * SECOND_MS);
    expect(session.join('a')).toEqual({ error: 'locked', scope: 'device', secondsRemaining: 1 });
  });

  test('allows five more attempts after 60 s', () => {
    failJoinsAsOneDevice(5);
    session.advanceTime(MINUTE_MS);
    expect(failJoinsAsOneDevice(5).slice(3)).toMatchObject([
      { error: 'bad_password' },
      { error: 'locked' },
    ]);
  });

  test('does not affect another device', () => {
    failJoinsAsOneDevice(5);
    expect(session.join('b')).toBeUndefined();
  });

  test('restarts the count after a successful join', () => {
    failJoinsAsOneDevice(4);
    session.join('a');
    expect(failJoin('a')).toEqual({ error: 'bad_password' });
  });
});

describe('display lockout', () => {
  test('outlasts an automatic rotation and the 24-hour window', () => {
    failJoinsAsNewDevices(30);
    rotatePassword();
    session.advanceTime(2 * DAY_MS);
    expect(session.join('a')).toMatchObject({ error: 'locked', scope: 'display' });
  });

  test('ends when the display resets the failure count', () => {
    failJoinsAsNewDevices(30);
    rotatePassword(true);
    expect(session.join('a')).toBeUndefined();
  });

  test('ignores failures older than 24 hours', () => {
    failJoinsAsNewDevices(29);
    session.advanceTime(DAY_MS);
    expect(failJoin('a')).toEqual({ error: 'bad_password' });
  });

  test('treats an old pairing token as absent', () => {
    const { pairingToken } = session;
    failJoinsAsNewDevices(30);
    rotatePassword();
    expect(session.join('a', { pairingToken })).toMatchObject({ scope: 'display' });
  });
});

describe('password rotation', () => {
  test('answers the previous password as expired without counting it', () => {
    const { password } = session;
    rotatePassword();
    const refusals = createList(6, () => session.join('a', { password }));
    expect(refusals.at(-1)).toEqual({ error: 'expired' });
  });

  test('treats an older password as wrong', () => {
    const { password } = session;
    rotatePassword();
    rotatePassword();
    expect(session.join('a', { password })).toEqual({ error: 'bad_password' });
  });

  test('skips a counter that derives the same password', () => {
    let previousPassword;
    while (session.password !== previousPassword) {
      previousPassword = session.password;
      session.state.passwordCounter += 1;
    }
    session.state.passwordCounter -= 1;
    rotatePassword();
    expect(session.join('a', { password: previousPassword })).toEqual({ error: 'expired' });
  });
});

describe('admission', () => {
  test('refuses participant 101', () => {
    const refusals = createList(101, index => session.join(`device-${index}`));
    expect(refusals.slice(99)).toEqual([undefined, { error: 'session_full' }]);
  });

  test('gives a reused device ID neither the role nor the slot of its predecessor', () => {
    session.join('a');
    session.setRole('a', 'moderator');
    session.startBroadcast('a');
    session.disconnect('a');
    session.join('a');
    expect(session.participants).toMatchObject([{ role: 'presenter', slot: 0, connected: true }]);
  });

  test.each([
    ['Pupil', 'pupil', 'pupil 2'],
    ['🦊'.repeat(30), '🦊'.repeat(30), `${'🦊'.repeat(28)} 2`],
  ])('numbers a duplicate of the name %s', (firstName, secondName, expectedName) => {
    session.join('a', { displayName: firstName });
    session.join('b', { displayName: secondName });
    expect(session.participants[1].displayName).toBe(expectedName);
  });
});
