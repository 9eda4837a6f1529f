import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';

import { DISPLAY_ADDRESS, type SignalMessage } from '../../../common/protocol/signals';
import type { Stroke, StrokeAppend, StrokeSync } from '../../../common/protocol/strokes';
import type { Credentials } from '../../support/Display';
import { COLORS } from '../../support/pixels';

const HORIZONTAL_LINE = [
  { x: 0.1, y: 0.5 },
  { x: 0.9, y: 0.5 },
];

/** A participant without the phone app, which can also send what the app never would. */
export class ProtocolClient {
  readonly socket: Socket;
  readonly signals: SignalMessage[] = [];

  constructor(
    serverUrl: string,
    readonly name: string,
    readonly deviceId: string = randomUUID(),
  ) {
    const auth = { deviceId: this.deviceId };
    this.socket = io(serverUrl, { transports: ['websocket'], forceNew: true, auth });
    this.socket.on('signal', signal => this.signals.push(signal));
  }

  joinSession(credentials: Credentials): Promise<{ error?: string }> {
    const { deviceId, name: displayName } = this;
    return this.socket.emitWithAck('join', { ...credentials, deviceId, displayName });
  }

  async sendSignal(type: string, payload: object): Promise<void> {
    const signal = { type, to: DISPLAY_ADDRESS, payload };
    expect(await this.socket.emitWithAck('signal', signal)).toEqual({});
  }

  /** Draws, by default, a finished red line through the display's center. Returns its ID. */
  async drawStroke(changes: Partial<Stroke> = {}, batch: Partial<StrokeAppend> = {}) {
    const stroke = {
      id: randomUUID(),
      tool: 'pen',
      color: COLORS.red,
      width: 8,
      target: 'display',
      points: HORIZONTAL_LINE,
      ...changes,
    };
    await this.sendSignal('stroke', {
      action: 'append',
      stroke,
      startIndex: 0,
      finished: true,
      ...batch,
    });
    return stroke.id;
  }

  getSyncs(): StrokeSync[] {
    return this.signals.flatMap(({ type, payload }) =>
      type === 'stroke' && payload.action === 'sync' ? payload : [],
    );
  }

  /** The reply also shows that the receiver has handled every earlier signal. */
  async requestSync(): Promise<StrokeSync | undefined> {
    const syncCount = this.getSyncs().length;
    await this.sendSignal('stroke', { action: 'request-sync' });
    await expect.poll(() => this.getSyncs().length).toBeGreaterThan(syncCount);
    return this.getSyncs().at(-1);
  }
}
