import { SessionDriver } from '../testing/SessionDriver';

let session;
beforeEach(() => {
  session = new SessionDriver(['a', 'b', 'c']);
  session.startBroadcast('a');
  session.startBroadcast('b');
});

const assignSlot = (deviceId, slot) =>
  session.sendSignal('display', 'slot', { action: 'assign', deviceId, slot });
const pauseShare = deviceId =>
  session.sendSignal(deviceId, 'slot', { action: 'set-state', state: 'paused' });

test('swaps with the occupant of an assigned slot', () => {
  assignSlot('a', 2);
  expect(session.slots).toEqual({ a: 2, b: 1 });
});

test('refuses to assign a slot to a participant without a share', () => {
  expect(assignSlot('c', 3)).toEqual({ error: 'not_found' });
});

test('refuses a slot above the slot count', () => {
  session.setSlotCount(2);
  expect(assignSlot('a', 3)).toEqual({ error: 'forbidden' });
});

test('refuses a slot count below the number of holders', () => {
  expect(session.setSlotCount(1)).toEqual({ error: 'forbidden' });
});

test('renumbers the holders in order to fit a lower slot count', () => {
  assignSlot('a', 4);
  session.setSlotCount(2);
  expect(session.slots).toEqual({ b: 1, a: 2 });
});

test('admits the queue when the slot count rises', () => {
  session.setSlotCount(2);
  session.requestShares('c');
  session.setSlotCount(4);
  expect(session.slots.c).toBe(3);
});

test('lists a paused sender as still sharing', () => {
  pauseShare('a');
  expect(session.participants[0]).toMatchObject({ sharing: true, paused: true });
});

test('refuses a state from a participant without a slot', () => {
  expect(pauseShare('c')).toEqual({ error: 'forbidden' });
});
