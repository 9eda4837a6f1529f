import { joinPhone, openSession } from '../testing/clients';
import { createStrokeBatch, OFFER } from '../testing/samples';
import { setUpServer } from '../testing/TestServer';

const { server } = setUpServer();

describe('relay', () => {
  let display;
  let phone;
  beforeEach(async () => {
    ({ display, phone } = await openSession(server));
  });

  async function listSignals(client) {
    await client.flushPushes();
    return client.listPayloads('signal');
  }

  test.each([
    ['offer', OFFER],
    ['ice', { connectionId: 'c1', closed: true }],
    ['stroke', createStrokeBatch()],
    ['control', { type: 'down', x: 0.5, y: 0.5, t: 1 }],
  ])('delivers %s with the true sender', async (type, payload) => {
    await phone.call('signal', { type, from: 'display', to: 'display', payload });
    expect(await listSignals(display)).toEqual([
      { type, from: phone.deviceId, to: 'display', payload },
    ]);
  });

  test('delivers an answer to its addressee only', async () => {
    const otherPhone = await joinPhone(server, display);
    await display.sendSignal('answer', { connectionId: 'c1', sdp: 'v=0' }, phone.deviceId);
    expect(await listSignals(phone)).toMatchObject([{ type: 'answer', from: 'display' }]);
    expect(await listSignals(otherPhone)).toEqual([]);
  });

  test('refuses a signal from one phone to another', async () => {
    const otherPhone = await joinPhone(server, display);
    expect(await phone.sendSignal('offer', OFFER, otherPhone.deviceId)).toEqual({
      error: 'forbidden',
    });
    expect(await listSignals(otherPhone)).toEqual([]);
  });

  test('sends nothing to another session', async () => {
    const other = await openSession(server);
    await display.flushPushes();
    display.pushes = [];
    phone.pushes = [];
    await other.display.sendSignal('ice', { connectionId: 'c1', closed: true }, phone.deviceId);
    await other.phone.sendSignal('offer', OFFER);
    await other.phone.startBroadcast();
    await other.display.call('remove-participant', { deviceId: phone.deviceId });
    await other.display.call('end');
    await Promise.all([display.flushPushes(), phone.flushPushes()]);
    expect([...display.pushes, ...phone.pushes]).toEqual([]);
  });

  test('pushes the state ahead of the related notice', async () => {
    await phone.sendSignal('request', { action: 'create' });
    expect(phone.pushes.slice(-2)).toMatchObject([
      { event: 'participants', payload: [{ slot: 1 }] },
      { event: 'signal', payload: { type: 'decision', from: 'display', payload: { slot: 1 } } },
    ]);
  });
});

/** Returns a session with a sender that holds the control grant, and a request that is pending. */
async function openGroupSession(callerRole) {
  const { display, phone: sender } = await openSession(server);
  const [caller, requester] = await Promise.all([
    joinPhone(server, display),
    joinPhone(server, display),
  ]);
  const { deviceId } = sender;
  await sender.startBroadcast();
  await display.call('set-controller', { deviceId });
  await display.call('set-role', { deviceId: caller.deviceId, role: callerRole });
  await display.sendSignal('decision', { action: 'set-approval', approvalRequired: true });
  await requester.sendSignal('request', { action: 'create' });
  await Promise.all([display.flushPushes(), caller.flushPushes()]);
  const targets = { deviceId, requestId: display.state.requests[0].id };
  display.pushes = [];
  caller.pushes = [];
  return { display, caller, targets };
}

const matchParticipant = fields => ({
  participants: expect.arrayContaining([expect.objectContaining(fields)]),
});

describe.each([
  ['approve', 'decision', {}, matchParticipant({ slot: 2 })],
  ['deny', 'decision', {}, { state: { requests: [] } }],
  ['set-approval', 'decision', { approvalRequired: false }, { state: { approvalRequired: false } }],
  ['revoke-control', 'decision', {}, { state: { controllerId: null } }],
  ['assign', 'slot', { slot: 3 }, matchParticipant({ slot: 3 })],
  ['set-slot-count', 'slot', { slotCount: 2 }, { state: { slotCount: 2 } }],
  ['end', 'end', {}, matchParticipant({ displayName: 'Pupil', slot: 0 })],
])('moderator action %s', (action, type, fields, expectedPushes) => {
  const sendAction = (client, targets) =>
    client.sendSignal(type, { action, ...targets, ...fields });
  const getPushes = ({ participants, state }) => ({ participants, state });

  test('is refused for a presenter', async () => {
    const { caller, targets } = await openGroupSession('presenter');
    expect(await sendAction(caller, targets)).toEqual({ error: 'forbidden' });
    expect(caller.pushes).toEqual([]);
  });

  test('changes nothing when the display declines', async () => {
    const { display, caller, targets } = await openGroupSession('moderator');
    display.confirmation = { confirmed: false };
    expect(await sendAction(caller, targets)).toEqual({ error: 'forbidden' });
    expect(caller.pushes).toEqual([]);
  });

  test('takes effect when the display confirms', async () => {
    const { display, caller, targets } = await openGroupSession('moderator');
    expect(await sendAction(caller, targets)).toEqual({});
    expect(display.listPayloads('confirm-action')).toEqual([{ action, deviceId: caller.deviceId }]);
    expect(getPushes(caller)).toMatchObject(expectedPushes);
  });

  test('takes effect when the display sends it', async () => {
    const { display, targets } = await openGroupSession('presenter');
    expect(await sendAction(display, targets)).toEqual({});
    expect(getPushes(display)).toMatchObject(expectedPushes);
  });
});

test('changes nothing when the display does not answer a confirmation', async () => {
  const { display, caller, targets } = await openGroupSession('moderator');
  display.confirmation = null;
  expect(await caller.sendSignal('end', targets)).toEqual({ error: 'display_offline' });
  expect(caller.pushes).toEqual([]);
});

test('refuses a moderator who loses the role during the confirmation', async () => {
  const { display, caller, targets } = await openGroupSession('moderator');
  display.confirmation = null;
  display.socket.on('confirm-action', async ({ deviceId }, acknowledge) => {
    await display.call('set-role', { deviceId, role: 'presenter' });
    acknowledge({ confirmed: true });
  });
  expect(await caller.sendSignal('end', targets)).toEqual({ error: 'forbidden' });
});
