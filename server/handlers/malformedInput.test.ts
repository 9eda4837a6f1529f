import fc from 'fast-check';

import { displayCallSchemas, phoneCallSchemas } from '../../common/protocol/calls';
import { openSession, TestClient, TestPhone } from '../testing/clients';
import { createStrokeBatch, OFFER } from '../testing/samples';
import { setUpServer } from '../testing/TestServer';

const { server } = setUpServer();

/** Below the limit per second, so that every sample reaches its handler. */
const SAMPLING = { seed: 1, numRuns: 150 };
const LONG_ARGUMENT_LIST = ',0'.repeat(65_000);
const DEEP_ARRAY = '['.repeat(60_000) + ']'.repeat(60_000);

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    '\0',
    '\ud800',
    '__proto__',
    'display',
    'x'.repeat(5000),
    -1,
    1e308,
    Buffer.from('binary'),
    { toString: 1 },
  ),
);

/** Generates copies of `value` in which one part, at any depth, is replaced. */
function mutateValue(value) {
  if (typeof value !== 'object') {
    return anyValue;
  }
  const mutations = Object.keys(value).map(key =>
    mutateValue(value[key]).map(part =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part }),
    ),
  );
  return fc.oneof(anyValue, ...mutations);
}

function listValidPayloads(event, schema, { display, phone }) {
  const { deviceId, sessionId, resumeToken } = phone;
  if (event !== 'signal') {
    const { code, password, displayToken } = display;
    const fields = {
      code,
      password,
      displayToken,
      deviceId,
      sessionId,
      resumeToken,
      role: 'viewer',
    };
    return [
      Object.fromEntries(Object.keys(schema.entries).map(key => [key, fields[key] ?? 'text'])),
    ];
  }
  return [
    ['offer', OFFER],
    ['answer', { connectionId: 'c1', sdp: 'v=0' }],
    ['ice', { connectionId: 'c1', candidate: { candidate: '', sdpMid: '0' } }],
    ['stroke', createStrokeBatch()],
    ['control', { type: 'scroll', x: 0, y: 0, t: 0, deltaX: 0, deltaY: 0 }],
    ['request', { action: 'create' }],
    ['decision', { action: 'approve', requestId: deviceId }],
    ['slot', { action: 'assign', deviceId, slot: 1 }],
    ['end', { deviceId }],
  ].map(([type, payload]) => ({ type, from: deviceId, to: 'display', payload }));
}

let otherSession;
beforeEach(async () => {
  otherSession = await openSession(server);
});

async function expectServerUndisturbed() {
  expect(await otherSession.phone.startBroadcast()).toEqual({});
  expect(server.output.match(/.*Call failed.*/)?.[0]).toBeUndefined();
}

test.each([
  ...Object.entries(phoneCallSchemas).map(entry => ['phone', ...entry]),
  ...Object.entries(displayCallSchemas).map(entry => ['display', ...entry]),
])('answers every argument list that a %s sends to %s', async (clientName, event, schema) => {
  const session = await openSession(server);
  const payload = fc.oneof(...listValidPayloads(event, schema, session).map(mutateValue));
  const argumentList = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(payload) },
    fc.array(anyValue, { maxLength: 4 }),
  );
  const { socket } = session[clientName];

  for (const [args, isAcknowledged] of fc.sample(fc.tuple(argumentList, fc.boolean()), SAMPLING)) {
    if (isAcknowledged) {
      expect(await socket.emitWithAck(event, ...args)).not.toEqual({ error: 'unavailable' });
    } else {
      socket.emit(event, ...args);
    }
  }
  await expectServerUndisturbed();
});

test.each(['unknown', 'error', 'constructor', '__proto__', 7])(
  'refuses the event name %s',
  async event => {
    expect(await new TestPhone(server).call(event)).toEqual({ error: 'not_found' });
  },
);

test.each([{}, { deviceId: 'display' }, { deviceId: [] }])(
  'refuses the handshake %j',
  async auth => {
    const { socket } = new TestClient(server.url, { auth });
    const error = await new Promise(resolve => socket.on('connect_error', resolve));
    expect(error.message).toBe('invalid_payload');
  },
);

test.each([
  ['65,000 arguments', `2["signal"${LONG_ARGUMENT_LIST}]`],
  ['65,000 arguments to the error event', `2["error"${LONG_ARGUMENT_LIST}]`],
  [
    'a payload nested 60,000 deep',
    `2["signal",{"type":"ice","to":"display","payload":${DEEP_ARRAY}}]`,
  ],
  ['an event without data', '2'],
  ['an unrequested acknowledgement', '399[]'],
  ['a reserved event name', '2["disconnecting"]'],
  ['invalid JSON', '2["signal",{'],
  ['an invalid attachment count', '5999999-["signal"]'],
])('survives a packet with %s', async (_name, packet) => {
  const { phone } = await openSession(server);
  phone.socket.io.engine.write(packet);
  await Promise.allSettled([phone.flushPushes()]);
  await expectServerUndisturbed();
});

test.each([
  ['no argument', '[]'],
  ['null', '[null]'],
  ['a string', '[{"confirmed":"true"}]'],
])('treats a confirmation with %s as declined', async (_name, data) => {
  const { display } = await openSession(server);
  display.setRawConfirmation(data);
  expect(await new TestPhone(server).join(display)).toEqual({ error: 'forbidden' });
});
