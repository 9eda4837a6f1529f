import { io, type Socket } from 'socket.io-client';

import type { PhoneCall, PhoneCallPayload, PhoneCallResults } from '../../../common/protocol/calls';
import type { Refusal } from '../../../common/protocol/errors';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../../common/protocol/limits';
import {
  ignoreStaleRevisions,
  type PhoneEndReason,
  type PhonePushes,
} from '../../../common/protocol/pushes';
import type { Participant, SessionState } from '../../../common/protocol/session';
import type { ClientSignal, SignalMessage } from '../../../common/protocol/signals';

const CONNECT_RETRY_DELAY_MS = 1000;

/** The server's refusal, or `unreachable` when no acknowledgement arrived. */
export type CallFailure = Refusal | { error: 'unreachable' };
export type CallResponse<Call extends PhoneCall> = PhoneCallResults[Call] | CallFailure;

export const UNREACHABLE: CallFailure = { error: 'unreachable' };

export function isCallFailure(response: object): response is CallFailure {
  return 'error' in response;
}

interface SignalingCallbacks {
  onParticipants(participants: Participant[]): void;
  onSessionState(state: SessionState): void;
  onSignal(message: SignalMessage): void;
  onEnd(reason: PhoneEndReason): void;
  onDisconnect(): void;
}

/** One socket to the server. A reconnection uses a new instance. */
export class SignalingClient {
  private readonly socket: Socket;

  constructor(serverUrl: string, deviceId: string, callbacks: SignalingCallbacks) {
    this.socket = io(serverUrl, {
      auth: { deviceId },
      forceNew: true,
      reconnection: false,
      transports: ['websocket'],
    });
    const listeners: PhonePushes = {
      participants: ignoreStaleRevisions(callbacks.onParticipants),
      'session-state': ignoreStaleRevisions(callbacks.onSessionState),
      signal: callbacks.onSignal,
      end: ({ reason }) => callbacks.onEnd(reason),
    };
    Object.entries(listeners).forEach(([event, listener]) => this.socket.on(event, listener));
    this.socket.on('disconnect', callbacks.onDisconnect);
  }

  /** Repeats a refused connection until `close` is called. */
  enableConnectRetry(): void {
    this.socket.on('connect_error', () => {
      setTimeout(() => this.socket.active && this.socket.connect(), CONNECT_RETRY_DELAY_MS);
    });
  }

  /** Calls `join` or `resume`, and resolves after both state pushes have been delivered. */
  async enterSession<Call extends 'join' | 'resume'>(
    call: Call,
    payload: PhoneCallPayload<Call>,
  ): Promise<CallResponse<Call>> {
    const stateOrDisconnect = Promise.race([
      Promise.all([this.waitForEvent('participants'), this.waitForEvent('session-state')]),
      this.waitForEvent('disconnect'),
    ]);
    const response = await this.sendCall(call, payload);
    if (isCallFailure(response)) {
      return response;
    }
    await stateOrDisconnect;
    return this.socket.connected ? response : UNREACHABLE;
  }

  sendCall<Call extends PhoneCall>(
    call: Call,
    payload: PhoneCallPayload<Call>,
  ): Promise<CallResponse<Call>> {
    return this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck<string>(call, payload)
      .catch(() => UNREACHABLE);
  }

  sendSignal(signal: ClientSignal): void {
    this.socket.emit('signal', signal);
  }

  /** No callback runs after this call. */
  close(): void {
    this.socket.off();
    // A call made after the heartbeat expired is buffered, and would fail only at its timeout.
    this.socket.sendBuffer = [];
    this.socket.disconnect();
  }

  private waitForEvent(event: string): Promise<unknown> {
    return new Promise(resolve => this.socket.once(event, resolve));
  }
}
