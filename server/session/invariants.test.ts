import fc from 'fast-check';

import { SessionDriver } from '../testing/SessionDriver';

const DEVICE_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

const device = fc.constantFrom(...DEVICE_IDS);
const sender = fc.oneof(device, fc.constant('display'));

/** A step is the name of a `SessionDriver` method, followed by its arguments. */
const createStep = (method, ...args) => fc.tuple(fc.constant(method), ...args);
const createSignalStep = (type, payload) =>
  createStep('sendSignal', sender, fc.constant(type), fc.record(payload));

const step = fc.oneof(
  { weight: 8, arbitrary: createStep('requestShares', device) },
  { weight: 4, arbitrary: createStep('decideRequest', device, fc.constant('approve'), sender) },
  { weight: 3, arbitrary: createSignalStep('end', { deviceId: device }) },
  createStep('decideRequest', device, fc.constant('deny'), sender),
  createStep('startBroadcast', device),
  createStep('join', device),
  createStep('resume', device),
  createStep('disconnect', device),
  createStep('sendAction', device, fc.constant({ type: 'leave' })),
  createStep(
    'sendAction',
    fc.constant('display'),
    fc.record({ type: fc.constant('set-controller'), deviceId: device }),
  ),
  createStep('setRole', device, fc.constantFrom('presenter', 'viewer', 'moderator')),
  createStep('setApproval', fc.boolean(), sender),
  createStep('setSlotCount', fc.constantFrom(1, 2, 4), sender),
  createStep('advanceTime', fc.integer({ min: 0, max: 70_000 })),
  createSignalStep('request', { action: fc.constant('cancel') }),
  createSignalStep('slot', {
    action: fc.constant('assign'),
    deviceId: device,
    slot: fc.integer({ min: 1, max: 4 }),
  }),
);

function takeSnapshot({ participants, sessionState, slots }) {
  const queue = sessionState.requests
    .filter(({ status }) => status === 'approved')
    .map(({ deviceId }) => deviceId);
  const roles = Object.fromEntries(participants.map(({ deviceId, role }) => [deviceId, role]));
  return { ...sessionState, participants, slots, queue, roles };
}

function expectOneHolderPerSlot({ slots, slotCount }) {
  const heldSlots = Object.values(slots);
  expect(new Set(heldSlots).size).toBe(heldSlots.length);
  expect(Math.max(0, ...heldSlots)).toBeLessThanOrEqual(slotCount);
}

function expectNoFreeSlotWithQueue({ slots, slotCount, queue }) {
  expect(queue.length === 0 || Object.keys(slots).length === slotCount).toBe(true);
}

function expectOneSlotOrRequestPerSender({ slots, requests, roles }) {
  const deviceIds = [...Object.keys(slots), ...requests.map(({ deviceId }) => deviceId)];
  expect(new Set(deviceIds).size).toBe(deviceIds.length);
  expect(deviceIds.every(id => ['presenter', 'moderator'].includes(roles[id]))).toBe(true);
}

function expectControllerConnected({ controllerId, participants }) {
  const controller = participants.find(({ deviceId }) => deviceId === controllerId);
  expect(controllerId === null || controller.connected).toBe(true);
}

/** Only a moderator may overtake a queued request. */
function expectQueueOrderKept(before, after) {
  const newHolders = Object.keys(after.slots)
    .filter(id => !before.slots[id])
    .sort((first, second) => after.slots[first] - after.slots[second]);
  const previousIndexes = [...newHolders, ...after.queue]
    .filter(id => after.roles[id] !== 'moderator')
    .map(id => (before.queue.includes(id) ? before.queue.indexOf(id) : before.queue.length));
  expect(previousIndexes).toEqual([...previousIndexes].sort());
}

function expectNoAdmissionWithoutApproval(before, after, [method, deviceId, action, approver]) {
  const isApproval =
    method === 'decideRequest' &&
    action === 'approve' &&
    (approver === 'display' || before.roles[approver] === 'moderator');
  const unapprovedIds = [...Object.keys(after.slots), ...after.queue]
    .filter(id => !before.slots[id] && !(before.approvalRequired && before.queue.includes(id)))
    .filter(id => after.roles[id] !== 'moderator' && !(isApproval && id === deviceId));
  expect(after.approvalRequired ? unapprovedIds : []).toEqual([]);
}

test('holds the invariants after every command of a random sequence', () => {
  const stepList = fc.array(step, { maxLength: 80, size: 'max' });
  const property = fc.property(fc.constantFrom(1, 2, 4), stepList, (slotCount, steps) => {
    const session = new SessionDriver(DEVICE_IDS);
    session.setSlotCount(slotCount);
    for (const [method, ...args] of steps) {
      const before = takeSnapshot(session);
      session[method](...args);
      const after = takeSnapshot(session);
      expectOneHolderPerSlot(after);
      expectNoFreeSlotWithQueue(after);
      expectOneSlotOrRequestPerSender(after);
      expectControllerConnected(after);
      expectQueueOrderKept(before, after);
      expectNoAdmissionWithoutApproval(before, after, [method, ...args]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});
