import { openSession, TestDisplay, TestPhone } from '../testing/clients';
import { createStrokeBatch } from '../testing/samples';
import { TcpProxy } from '../testing/TcpProxy';
import { setUpDatabase, TestServer } from '../testing/TestServer';
import { waitUntil } from '../testing/waitUntil';

const database = setUpDatabase();

let proxy;
let server;
let display;
let phone;
beforeEach(async () => {
  proxy = new TcpProxy();
  await proxy.start(database.getAddress());
  server = new TestServer({
    DATABASE_URL: database.getProxiedUrl(proxy),
  });
  await server.start();
  ({ display, phone } = await openSession(server));
});
afterEach(async () => {
  await server.stop();
  proxy.stop();
});

test('relays strokes during an outage', async () => {
  proxy.setMode('refuse');
  expect(await phone.sendSignal('stroke', createStrokeBatch())).toEqual({});
  await waitUntil(() => expect(display.listPayloads('signal')).toHaveLength(1));
});

test.each(['refuse', 'discard'])(
  'reports unavailable while the network is set to %s',
  async mode => {
    proxy.setMode(mode);
    const [health, ...responses] = await Promise.all([
      fetch(`${server.url}/healthz`),
      phone.sendSignal('request', { action: 'create' }),
      new TestPhone(server).join(display),
      new TestDisplay(server).register(),
    ]);
    expect(responses.map(({ error }) => error)).toEqual([
      'unavailable',
      'unavailable',
      'unavailable',
    ]);
    expect([health.status, await health.json()]).toEqual([
      503,
      { service: 'chalkbeam', status: 'unavailable' },
    ]);
  },
);

test('recovers from a connection lost in a transaction', async () => {
  proxy.setMode('discard');
  const response = phone.call('set-name', { displayName: 'Teacher' });
  await phone.flushPushes();
  proxy.setMode('forward');
  await response;
  await waitUntil(async () => expect(await phone.startBroadcast()).toEqual({}));
});

test('records a disconnection that happened during the outage', async () => {
  proxy.setMode('refuse');
  phone.socket.close();
  await waitUntil(() => expect(server.output).toContain('Session refresh failed'));
  proxy.setMode('forward');
  await waitUntil(() => expect(display.participants).toMatchObject([{ connected: false }]));
});

test('shuts down during an outage', async () => {
  proxy.setMode('refuse');
  expect(await server.stop('SIGTERM')).toBe(0);
});
