import { applyCommand } from '../session/applyCommand';
import { derivePairingToken, derivePassword } from '../session/credentials';
import { createSession } from '../session/state';
import { toParticipants, toSessionState } from '../session/views';

const SECRET = 'secret';

/** Drives the pure rules on a manual clock. A device's socket ID and token hash are its device ID. */
export class SessionDriver {
  now = 0;
  requestCount = 0;
  /** The events of the last command. */
  events = [];
  state = {
    ...createSession('session', '123456789', 0),
    joinFailures: { devices: [], failureTimes: [] },
  };

  constructor(deviceIds = []) {
    this.register();
    deviceIds.forEach(deviceId => this.join(deviceId));
  }

  get password() {
    return derivePassword(SECRET, this.state.id, this.state.passwordCounter);
  }

  get pairingToken() {
    return derivePairingToken(SECRET, this.state.id, this.state.passwordCounter);
  }

  get participants() {
    return toParticipants(this.state);
  }

  get sessionState() {
    return toSessionState(this.state);
  }

  /** Maps the device ID of each holder to its slot. */
  get slots() {
    const holders = this.participants.filter(({ slot }) => slot > 0);
    return Object.fromEntries(holders.map(({ deviceId, slot }) => [deviceId, slot]));
  }

  get requests() {
    return this.state.requests.map(({ deviceId, status }) => `${deviceId} ${status}`);
  }

  get notices() {
    const signals = this.events.flatMap(event => event.signal ?? []);
    return signals.map(({ type, to, payload }) => ({ type, to, ...payload }));
  }

  apply(command) {
    const { state, events, refusal } = applyCommand(this.state, command, this.now, SECRET);
    Object.assign(this, { state, events });
    return refusal;
  }

  register() {
    const socket = { instanceId: 'instance', socketId: 'display' };
    return this.apply({ type: 'register', socket, name: 'Room 12', receiverId: null });
  }

  join(deviceId, overrides = {}) {
    const attempt = { deviceId, displayName: deviceId, password: this.password, ...overrides };
    const socket = { instanceId: 'instance', socketId: deviceId };
    return this.apply({ type: 'join', socket, attempt, resumeTokenHash: deviceId });
  }

  resume(deviceId) {
    const socket = { instanceId: 'instance', socketId: deviceId };
    return this.apply({ type: 'resume', socket, deviceId, resumeTokenHash: deviceId });
  }

  sendAction(address, action) {
    const type = address === 'display' ? 'display-action' : 'phone-action';
    return this.apply({ type, socketId: address, action });
  }

  sendSignal(address, type, payload) {
    this.requestCount += 1;
    const signal = { type, to: 'display', payload };
    return this.sendAction(address, { type: 'signal', signal, requestId: `r${this.requestCount}` });
  }

  requestShares(...deviceIds) {
    deviceIds.forEach(deviceId => this.sendSignal(deviceId, 'request', { action: 'create' }));
  }

  startBroadcast(deviceId) {
    this.requestShares(deviceId);
    this.sendSignal(deviceId, 'slot', { action: 'set-state', state: 'live' });
  }

  decideRequest(deviceId, action, sender = 'display') {
    const requestId = this.state.requests.find(request => request.deviceId === deviceId)?.id;
    return this.sendSignal(sender, 'decision', { action, requestId });
  }

  setApproval(approvalRequired, sender = 'display') {
    return this.sendSignal(sender, 'decision', { action: 'set-approval', approvalRequired });
  }

  setSlotCount(slotCount, sender = 'display') {
    return this.sendSignal(sender, 'slot', { action: 'set-slot-count', slotCount });
  }

  setRole(deviceId, role) {
    return this.sendAction('display', { type: 'set-role', deviceId, role });
  }

  disconnect(lostAddress) {
    this.apply({ type: 'check-connections', isConnected: address => address !== lostAddress });
  }

  advanceTime(durationMs) {
    this.now += durationMs;
    this.apply({ type: 'check-connections', isConnected: () => true });
  }
}
