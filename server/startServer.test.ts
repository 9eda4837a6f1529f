import { openSession } from './testing/clients';
import { TcpProxy } from './testing/TcpProxy';
import { setUpDatabase, TestServer } from './testing/TestServer';

const database = setUpDatabase();

const servers = [];
afterEach(() => Promise.all(servers.splice(0).map(server => server.stop())));

async function startTestServer(environment = {}) {
  const server = new TestServer({ DATABASE_URL: database.url, ...environment });
  servers.push(server);
  await server.start();
  return server;
}

async function startProxy(targetAddress) {
  const proxy = new TcpProxy();
  servers.push(proxy);
  await proxy.start(targetAddress);
  return proxy;
}

describe('start', () => {
  test('migrates once when two instances start together', async () => {
    await Promise.all([startTestServer(), startTestServer()]);
    expect(
      await database.query("SELECT FROM migrations WHERE name LIKE '%create-tables'"),
    ).toHaveLength(1);
  });

  test('stops with the name of an invalid setting', async () => {
    await expect(startTestServer({ SERVER_SECRET: 'short' })).rejects.toThrow(
      'Exit code 1: SERVER_SECRET must',
    );
  });

  test.each([
    ['DATABASE_URL', 'postgres://user:hidden@127.0.0.1'],
    ['REDIS_URL', 'redis://:hidden@127.0.0.1'],
  ])('names an unreachable %s without its password', async (name, baseUrl) => {
    const proxy = await startProxy(database.getAddress());
    proxy.setMode('refuse');
    const { message } = await startTestServer({ [name]: `${baseUrl}:${proxy.port}` }).catch(
      error => error,
    );
    expect(message).toMatch(new RegExp(`^Exit code 1: .*${name}`, 's'));
    expect(message).not.toContain('hidden');
  });

  test('names PORT when it is in use', async () => {
    const { url } = await startTestServer();
    await expect(startTestServer({ PORT: new URL(url).port })).rejects.toThrow('HOST and PORT');
  });
});

describe('shutdown', () => {
  test('closes sockets so that clients reconnect', async () => {
    const server = await startTestServer();
    const { display } = await openSession(server);
    const disconnection = new Promise(resolve => display.socket.on('disconnect', resolve));
    await server.stop('SIGTERM');
    expect(await disconnection).toBe('transport close');
  });

  test('keeps the session', async () => {
    const server = await startTestServer();
    const { display } = await openSession(server);
    await server.stop('SIGTERM');
    expect(
      await database.query('SELECT FROM sessions WHERE id = $1', [display.sessionId]),
    ).toHaveLength(1);
  });

  test('exits cleanly', async () => {
    const server = await startTestServer();
    await openSession(server);
    expect(await server.stop('SIGTERM')).toBe(0);
    expect(server.output).not.toMatch(/"level":[456]0/);
  });

  test('does not wait for a client that has stopped answering', async () => {
    const server = await startTestServer();
    const proxy = await startProxy({ host: '127.0.0.1', port: new URL(server.url).port });
    await openSession({ url: `http://127.0.0.1:${proxy.port}` });
    proxy.setMode('discard');
    expect(await server.stop('SIGTERM')).toBe(0);
  }, 20_000);
});

describe('HTTP', () => {
  test('serves both receiver pages', async () => {
    const { url } = await startTestServer();
    const pages = await Promise.all(
      ['/', '/join'].map(async path => (await fetch(url + path)).text()),
    );
    expect(pages).toEqual(['index page', 'join page']);
  });

  test('restricts an http: receiver to its own origin without requiring HTTPS', async () => {
    const { headers } = await fetch((await startTestServer()).url);
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self';connect-src 'self' ws://192.168.1.20:3000;");
    expect(policy).not.toMatch(/upgrade-insecure-requests|unsafe|https:|\*/);
    expect(headers.has('strict-transport-security')).toBe(false);
  });

  test('sends HSTS when PUBLIC_URL is https:', async () => {
    const { headers } = await fetch(
      (await startTestServer({ PUBLIC_URL: 'https://cast.test' })).url,
    );
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=\d+$/);
  });

  test('answers /healthz to any origin', async () => {
    const response = await fetch(`${(await startTestServer()).url}/healthz`);
    expect(await response.json()).toEqual({ service: 'chalkbeam', status: 'ok' });
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });
});
