import { io, type Socket } from 'socket.io-client';
import { v4 as createUuid } from 'uuid';

import {
  DISPLAY_NAMESPACE,
  type DisplayCall,
  type DisplayCallPayload,
  type DisplayCallResponse,
} from '../../common/protocol/calls';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../common/protocol/limits';
import type { DisplayPushes } from '../../common/protocol/pushes';
import type { RelayedSignal } from '../../common/protocol/signals';

const FIRST_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 3000;

/** The typed socket of the `/display` namespace. It reconnects until `disconnect` is called. */
export class DisplayClient {
  private readonly socket = io(DISPLAY_NAMESPACE, {
    transports: ['websocket'],
    timeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
    reconnectionDelay: FIRST_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });

  readonly events: Pick<Socket<DisplayPushes>, 'on'> = this.socket;

  /** Differs for each page load, which tells the phones to offer again. */
  readonly receiverId = createUuid();

  constructor() {
    this.socket.on('disconnect', reason => {
      // Socket.IO reconnects by itself after a transport failure, but not after this reason.
      if (reason === 'io server disconnect') {
        this.socket.connect();
      }
    });
  }

  /** Answers `unavailable` while disconnected, so that no action is buffered and applied late. */
  async sendCall<Call extends DisplayCall>(
    call: Call,
    payload: DisplayCallPayload<Call>,
  ): Promise<DisplayCallResponse<Call>> {
    if (!this.socket.connected) {
      return { error: 'unavailable' };
    }
    return this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck<string>(call, payload)
      .catch(() => ({ error: 'unavailable' }));
  }

  /** Drops `signal` while disconnected: phones offer and sync again after a reconnection. */
  relaySignal(signal: RelayedSignal): void {
    if (this.socket.connected) {
      this.socket.emit('signal', signal);
    }
  }

  disconnect(): void {
    this.socket.disconnect();
  }
}
