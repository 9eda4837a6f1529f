import type { Locator, Page } from '@playwright/test';

import type { Size } from '../../../common/annotation/coordinates';
import { test as base } from '../../support/fixtures';
import { routeIceOverLoopback } from '../../support/pages';
import { DEFAULT_SCREEN_SIZE } from '../../support/Phone';
import { expectColor } from '../../support/pixels';

import { MediaPeer } from './MediaPeer';
import { ProtocolClient } from './ProtocolClient';

export const { expect } = base;

interface ReceiverFixtures {
  /** A blank page that holds the peer connections of the clients. */
  peerPage: Page;
  createClient(name?: string, deviceId?: string): ProtocolClient;
  joinClient(name?: string): Promise<ProtocolClient>;
  /** Joins, takes a slot, and waits until the display shows `color` in it. */
  startSender(name: string, color: string, size?: Size): Promise<MediaPeer>;
  /** Joins, and returns the video element that shows the display. */
  startViewer(): Promise<Locator>;
}

export const test = base.extend<ReceiverFixtures>({
  peerPage: async ({ page }, provide) => {
    await routeIceOverLoopback(page);
    await page.reload();
    await provide(page);
  },
  createClient: async ({ server }, provide) => {
    const clients: ProtocolClient[] = [];
    await provide((name = `Pupil ${clients.length + 1}`, deviceId) => {
      const client = new ProtocolClient(server.url, name, deviceId);
      clients.push(client);
      return client;
    });
    clients.forEach(client => client.socket.close());
  },
  joinClient: ({ createClient, display }, provide) =>
    provide(async name => {
      const client = createClient(name);
      expect(await client.joinSession(await display.readCredentials())).not.toHaveProperty('error');
      return client;
    }),
  startSender: ({ joinClient, display, peerPage }, provide) =>
    provide(async (name, color, size = DEFAULT_SCREEN_SIZE) => {
      const client = await joinClient(name);
      await client.sendSignal('request', { action: 'create' });
      const peer = await MediaPeer.connect(client, peerPage, { ...size, color });
      await client.sendSignal('slot', { action: 'set-state', state: 'live' });
      await expectColor(display.getSlot(name), color);
      return peer;
    }),
  startViewer: ({ joinClient, peerPage }, provide) =>
    provide(async () => {
      await MediaPeer.connect(await joinClient(), peerPage);
      const videos = peerPage.locator('video');
      return videos.nth((await videos.count()) - 1);
    }),
});
