import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import { parsePairingUrl } from '../../common/protocol/pairingUrl';
import { ignoreStaleRevisions } from '../../common/protocol/pushes';

const openSockets = [];

export function closeAllClients() {
  openSockets.splice(0).forEach(socket => socket.close());
}

/** A real Socket.IO client that records what the server pushes. */
export class TestClient {
  pushes = [];

  constructor(url, options) {
    this.socket = io(url, {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      ...options,
    });
    this.socket.onAny((event, payload, ...rest) => this.pushes.push({ event, payload, rest }));
    openSockets.push(this.socket);
  }

  get participants() {
    return this.getLatestRevision('participants');
  }

  get state() {
    return this.getLatestRevision('session-state');
  }

  getLatestRevision(event) {
    let latestPayload;
    const listener = ignoreStaleRevisions(payload => (latestPayload = payload));
    this.pushes
      .filter(push => push.event === event)
      .forEach(push => listener(push.payload, ...push.rest));
    return latestPayload;
  }

  listPayloads(event) {
    return this.pushes.filter(push => push.event === event).map(push => push.payload);
  }

  call(event, payload = {}) {
    return this.socket.timeout(20_000).emitWithAck(event, payload);
  }

  sendSignal(type, payload, to = 'display') {
    return this.call('signal', { type, to, payload });
  }

  /** Resolves once everything that the server has sent so far has arrived. */
  async flushPushes() {
    await this.call('ice-config');
  }
}

export class TestDisplay extends TestClient {
  /** The reply to `confirm-action`, or null for no reply. */
  confirmation = { confirmed: true };

  constructor(server, extraHeaders?) {
    super(`${server.url}/display`, { extraHeaders });
    this.socket.on(
      'confirm-action',
      (_request, acknowledge) => this.confirmation && acknowledge(this.confirmation),
    );
  }

  get pairingToken() {
    return parsePairingUrl(this.pairingUrl).pairingToken;
  }

  /** Answers `confirm-action` with the text `data`, which the client could not encode itself. */
  setRawConfirmation(data) {
    this.confirmation = null;
    this.socket.io.on('packet', packet => {
      if (packet.data?.[0] === 'confirm-action') {
        this.socket.io.engine.write(`3/display,${packet.id}${data}`);
      }
    });
  }

  /** Keeps the fields of the result, such as `code` and `password`, as properties. */
  async register(overrides = {}) {
    const response = await this.call('register', { name: 'Room 12', ...overrides });
    Object.assign(this, response);
    await this.flushPushes();
    return response;
  }
}

export class TestPhone extends TestClient {
  constructor(server, deviceId = randomUUID(), extraHeaders?) {
    super(server.url, { auth: { deviceId }, extraHeaders });
    this.deviceId = deviceId;
  }

  async join({ code, password }, overrides = {}) {
    const { deviceId } = this;
    const response = await this.call('join', {
      code,
      password,
      deviceId,
      displayName: 'Pupil',
      ...overrides,
    });
    Object.assign(this, response);
    await this.flushPushes();
    return response;
  }

  async resume({ sessionId, resumeToken }) {
    const response = await this.call('resume', { sessionId, resumeToken });
    await this.flushPushes();
    return response;
  }

  async startBroadcast() {
    await this.sendSignal('request', { action: 'create' });
    return this.sendSignal('slot', { action: 'set-state', state: 'live' });
  }
}

export async function registerDisplay(server) {
  const display = new TestDisplay(server);
  expect(await display.register()).toHaveProperty('code');
  return display;
}

export async function joinPhone(server, display, overrides?) {
  const phone = new TestPhone(server);
  expect(await phone.join(display, overrides)).toHaveProperty('resumeToken');
  return phone;
}

/** Returns a new display and one phone that has joined it. */
export async function openSession(displayServer, phoneServer = displayServer) {
  const display = await registerDisplay(displayServer);
  return { display, phone: await joinPhone(phoneServer, display) };
}
