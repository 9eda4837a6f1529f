import { SessionConnection } from './SessionConnection';
import { SignalingClient, UNREACHABLE } from './SignalingClient';

jest.mock('./SignalingClient', () => ({
  ...jest.requireActual('./SignalingClient'),
  SignalingClient: jest.fn(),
}));

const MEMBERSHIP = { sessionId: 'session', resumeToken: 'token' };

let clients;
let session;
let statuses;

function startJoin() {
  void session.join('http://127.0.0.1', { deviceId: 'device' });
}

function answerClient(client, response) {
  client.resolveEntry(response);
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  clients = [];
  SignalingClient.mockImplementation((_serverUrl, _deviceId, callbacks) => {
    const client = {
      ...callbacks,
      enableConnectRetry: jest.fn(),
      enterSession: jest.fn(() => new Promise(resolve => (client.resolveEntry = resolve))),
      sendSignal: jest.fn(),
      close: jest.fn(),
    };
    clients.push(client);
    return client;
  });
  session = new SessionConnection();
  statuses = [];
  session.on('status', status => statuses.push(status));
});

test('keeps a session when an earlier join times out afterwards', async () => {
  startJoin();
  startJoin();
  await answerClient(clients[1], MEMBERSHIP);
  await answerClient(clients[0], UNREACHABLE);
  expect(statuses).toEqual(['connecting', 'joined']);
});

describe('after a disconnection', () => {
  beforeEach(async () => {
    startJoin();
    await answerClient(clients[0], MEMBERSHIP);
    statuses.length = 0;
    clients[0].onDisconnect();
    await jest.advanceTimersByTimeAsync(1000);
  });

  test('resumes with the token', async () => {
    await answerClient(clients[1], MEMBERSHIP);
    await jest.runAllTimersAsync();
    expect(clients[1].enterSession).toHaveBeenCalledWith('resume', MEMBERSHIP);
    expect(statuses).toEqual(['disconnected', 'reconnecting', 'joined']);
  });

  test('fails with every socket closed when no attempt is answered', async () => {
    await jest.runAllTimersAsync();
    expect(statuses).toEqual(['disconnected', 'reconnecting', 'failed']);
    clients.forEach(client => expect(client.close).toHaveBeenCalled());
  });

  test('ignores the late answer to an abandoned attempt', async () => {
    await jest.advanceTimersByTimeAsync(2000);
    await answerClient(clients[1], MEMBERSHIP);
    expect(statuses.at(-1)).toBe('reconnecting');
  });

  test('keeps trying while the server is unavailable', async () => {
    await answerClient(clients[1], { error: 'unavailable' });
    await jest.advanceTimersByTimeAsync(2000);
    expect(clients).toHaveLength(3);
  });

  test('stops trying when the session has ended', async () => {
    await answerClient(clients[1], { error: 'session_ended' });
    await jest.runAllTimersAsync();
    expect(statuses.at(-1)).toBe('ended');
  });

  test('starts an attempt at once when the network changes', async () => {
    session.handleNetworkChange();
    await jest.advanceTimersByTimeAsync(0);
    expect(clients).toHaveLength(3);
  });

  test('drops a relayed signal instead of queueing it', async () => {
    session.relaySignal({ type: 'control', payload: {} });
    await answerClient(clients[1], MEMBERSHIP);
    expect(clients[1].sendSignal).not.toHaveBeenCalled();
  });
});

test('reports a changed media path only for a new receiver page', () => {
  const listener = jest.fn();
  startJoin();
  clients[0].onSessionState({ displayConnected: true, receiverId: 'first' });
  session.on('mediaPathChanged', listener);

  clients[0].onSessionState({ displayConnected: false, receiverId: 'first' });
  clients[0].onSessionState({ displayConnected: true, receiverId: 'first' });
  clients[0].onSessionState({ displayConnected: true, receiverId: 'second' });

  expect(listener).toHaveBeenCalledTimes(1);
});
