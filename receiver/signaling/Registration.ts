import type { PasswordResult, RegisterResult } from '../../common/protocol/calls';
import { isRefusal, type Refusal } from '../../common/protocol/errors';
import { PASSWORD_ROTATION_INTERVAL_MS } from '../../common/protocol/limits';
import type { DisplayEndReason } from '../../common/protocol/pushes';
import type { KeyValueStorage } from '../storage/jsonStorage';
import { loadDisplay, saveDisplay, type StoredDisplay } from '../storage/storedDisplay';
import { setCredentials, setName, setStatus } from '../store/displaySlice';
import { resetSession } from '../store/sessionSlice';
import type { ReceiverStore } from '../store/store';

import type { DisplayClient } from './DisplayClient';

const REGISTER_RETRY_DELAY_MS = 2000;
// Polling the deadline, unlike one long timeout, stays correct when the computer sleeps.
const ROTATION_POLL_INTERVAL_MS = 1000;

/** Keeps the display registered with the server, and its password rotating. */
export class Registration {
  private stored: StoredDisplay;
  private registrationKey: string | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: DisplayClient,
    private readonly store: ReceiverStore,
    private readonly storage: KeyValueStorage,
    defaultName: string,
  ) {
    this.stored = loadDisplay(storage);
    store.dispatch(setName(this.stored.name ?? defaultName));
    client.events.on('connect', () => this.register());
    client.events.on('connect_error', () => store.dispatch(setStatus('reconnecting')));
    client.events.on('disconnect', () => store.dispatch(setStatus('reconnecting')));
    client.events.on('end', ({ reason }) => this.handleEnd(reason));
    void this.pollRotation();
  }

  submitKey(registrationKey: string): Promise<void> {
    this.registrationKey = registrationKey;
    return this.register();
  }

  /** Registers under `name`, which renames a display that is registered already. */
  async registerName(name: string): Promise<RegisterResult | Refusal> {
    const response = await this.client.sendCall('register', {
      name,
      displayToken: this.stored.displayToken,
      receiverId: this.client.receiverId,
      registrationKey: this.registrationKey,
    });
    if (!isRefusal(response)) {
      this.updateStored({ name });
      this.store.dispatch(setName(name));
      this.applyRegistration(response);
    }
    return response;
  }

  applyRegistration({ displayToken, sessionId, ...credentials }: RegisterResult): void {
    const { rotation } = this.stored;
    const storedDeadline = rotation?.sessionId === sessionId ? rotation.rotatesAt : Infinity;
    const rotatesAt = Math.min(storedDeadline, Date.now() + PASSWORD_ROTATION_INTERVAL_MS);
    this.updateStored({ displayToken, rotation: { sessionId, rotatesAt } });
    this.store.dispatch(setCredentials({ ...credentials, rotatesAt }));
    this.store.dispatch(setStatus('online'));
  }

  applyPassword(result: PasswordResult): void {
    const { credentials } = this.store.getState().display;
    const { rotation } = this.stored;
    if (credentials && rotation) {
      const rotatesAt = Date.now() + PASSWORD_ROTATION_INTERVAL_MS;
      this.updateStored({ rotation: { ...rotation, rotatesAt } });
      this.store.dispatch(setCredentials({ ...credentials, ...result, rotatesAt }));
    }
  }

  private async register(): Promise<void> {
    clearTimeout(this.retryTimer);
    const response = await this.registerName(this.store.getState().display.name);
    if (!isRefusal(response) || this.store.getState().display.status === 'replaced') {
      return;
    }
    if (response.error === 'forbidden' || response.error === 'invalid_payload') {
      this.store.dispatch(setStatus(this.registrationKey ? 'key_refused' : 'key_required'));
      return;
    }
    this.store.dispatch(setStatus('reconnecting'));
    this.retryTimer = setTimeout(() => this.register(), REGISTER_RETRY_DELAY_MS);
  }

  private handleEnd(reason: DisplayEndReason): void {
    if (reason === 'replaced') {
      this.client.disconnect();
      this.store.dispatch(setStatus('replaced'));
    } else {
      void this.register();
    }
    this.store.dispatch(resetSession());
  }

  private async pollRotation(): Promise<void> {
    const { status, credentials } = this.store.getState().display;
    if (status === 'online' && credentials && Date.now() >= credentials.rotatesAt) {
      // Only a person at the display may lift the lock on typed joins.
      const response = await this.client.sendCall('rotate-password', { resetFailureCount: false });
      if (!isRefusal(response)) {
        this.applyPassword(response);
      }
    }
    setTimeout(() => this.pollRotation(), ROTATION_POLL_INTERVAL_MS);
  }

  private updateStored(changes: StoredDisplay): void {
    this.stored = { ...this.stored, ...changes };
    saveDisplay(this.storage, this.stored);
  }
}
