import { expect, type JSHandle, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  DECODER_STATS_CHANNEL_LABEL,
  SNAPSHOT_CHANNEL_LABEL,
} from '../../../common/protocol/dataChannels';
import type { AnswerPayload, IcePayload } from '../../../common/protocol/negotiation';

import { createPagePeer, type PagePeerOptions } from './createPagePeer';
import type { ProtocolClient } from './ProtocolClient';

/** One real peer connection of a `ProtocolClient`. */
export class MediaPeer {
  private readonly connectionId = randomUUID();

  private constructor(
    readonly client: ProtocolClient,
    readonly page: Page,
    readonly handle: JSHandle<ReturnType<typeof createPagePeer>>,
  ) {}

  /** Opens a broadcast of `source`, or a viewer without one. */
  static async connect(client: ProtocolClient, page: Page, source?: PagePeerOptions['source']) {
    const channelLabels = source ? [SNAPSHOT_CHANNEL_LABEL, DECODER_STATS_CHANNEL_LABEL] : [];
    const handle = await page.evaluateHandle(createPagePeer, { source, channelLabels });
    const peer = new MediaPeer(client, page, handle);
    await peer.negotiate(source ? 'broadcast' : 'viewer');
    return peer;
  }

  /** Returns the answer and the ICE messages that the receiver has sent for this connection. */
  getPayloads(): (AnswerPayload | IcePayload)[] {
    return this.client.signals
      .flatMap(({ type, payload }) => (type === 'answer' || type === 'ice' ? payload : []))
      .filter(({ connectionId }) => connectionId === this.connectionId);
  }

  /** A null `color` stops the frames. */
  setColor(color: string | null): Promise<void> {
    return this.handle.evaluate((peer, value) => peer.setColor(value), color);
  }

  sendMessage(message: object, label = SNAPSHOT_CHANNEL_LABEL): Promise<void> {
    return this.handle.evaluate((peer, args) => peer.sendMessage(...args), [
      label,
      message,
    ] as const);
  }

  async requestJson<Reply>(message: object, label?: string): Promise<Reply> {
    await this.sendMessage(message, label);
    const reply = await this.page.waitForFunction(peer => peer.replies[0], this.handle);
    return JSON.parse(String(await reply.jsonValue()));
  }

  /** Sends no candidate: the receiver learns this peer's address from its connectivity checks. */
  private async negotiate(connectionType: string): Promise<void> {
    const sdp = await this.handle.evaluate(async ({ connection }) => {
      const offer = await connection.createOffer();
      await connection.setLocalDescription(offer);
      return offer.sdp;
    });
    await this.client.sendSignal('offer', { connectionId: this.connectionId, connectionType, sdp });
    await expect.poll(() => this.getPayloads().some(payload => !('sdp' in payload))).toBe(true);
    await this.handle.evaluate(async ({ connection }, payloads) => {
      for (const payload of payloads) {
        if ('sdp' in payload) {
          await connection.setRemoteDescription({ type: 'answer', sdp: payload.sdp });
        } else if ('candidate' in payload) {
          await connection.addIceCandidate(payload.candidate);
        }
      }
    }, this.getPayloads());
  }
}
