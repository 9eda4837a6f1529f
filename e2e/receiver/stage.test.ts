import { DECODER_STATS_CHANNEL_LABEL } from '../../common/protocol/dataChannels';
import { darkPalette } from '../../common/theme/palettes';
import { DEFAULT_SCREEN_SIZE } from '../support/Phone';
import { COLORS, expectColor } from '../support/pixels';

import { expect, test } from './testing/fixtures';
import { MediaPeer } from './testing/MediaPeer';

const GREEN_SOURCE = { ...DEFAULT_SCREEN_SIZE, color: COLORS.green };

test('refuses a broadcast without a slot', async ({ joinClient, peerPage }) => {
  const peer = await MediaPeer.connect(await joinClient(), peerPage, GREEN_SOURCE);
  expect(peer.getPayloads()).toMatchObject([{ error: 'forbidden' }]);
});

test('shows the first frame before the sender reports it', async ({
  display,
  joinClient,
  peerPage,
}) => {
  const client = await joinClient('Teacher');
  await client.sendSignal('request', { action: 'create' });
  await MediaPeer.connect(client, peerPage, GREEN_SOURCE);
  await expectColor(display.getSlot('Teacher'), COLORS.green);
});

test('gives a reserved slot no space', async ({ display, joinClient }) => {
  const client = await joinClient();
  await client.sendSignal('request', { action: 'create' });
  await client.requestSync();
  await expect(display.qrCode).toBeVisible();
  await expect(display.slots).toHaveCount(0);
});

test('stays "Paused" until a new frame arrives', async ({ display, startSender }) => {
  const sender = await startSender('Teacher', COLORS.red);
  const slot = display.getSlot('Teacher');
  await sender.setColor(null);
  await sender.client.sendSignal('slot', { action: 'set-state', state: 'paused' });
  await expectColor(slot, darkPalette.surface, { point: { x: 0.5, y: 0.1 } });
  await sender.client.sendSignal('slot', { action: 'set-state', state: 'live' });
  await sender.client.requestSync();
  await expect(slot).toContainText('Paused');
  await sender.setColor(COLORS.green);
  await expectColor(slot, COLORS.green);
});

test('marks the last picture until a replacement delivers', async ({
  display,
  startSender,
  peerPage,
}) => {
  const { client } = await startSender('Teacher', COLORS.red);
  const slot = display.getSlot('Teacher');
  const { connectionId } = client.signals.find(({ type }) => type === 'answer').payload;
  await client.sendSignal('ice', { connectionId, closed: true });
  await expect(slot).toContainText('Reconnecting');
  await expectColor(slot, COLORS.red, { point: { x: 0.5, y: 0.1 } });
  await MediaPeer.connect(client, peerPage, GREEN_SOURCE);
  await expectColor(slot, COLORS.green);
});

test('swaps two slots without interrupting a video', async ({ display, startSender }) => {
  await startSender('Teacher', COLORS.red);
  await startSender('Pupil', COLORS.green);
  const firstBox = await display.getSlot('Teacher').boundingBox();
  const removedNodes = await display.stage.evaluateHandle(stage => {
    const nodes = [];
    new MutationObserver(records =>
      nodes.push(...records.flatMap(record => [...record.removedNodes])),
    ).observe(stage, { childList: true, subtree: true });
    return nodes;
  });
  await display.openManagePanel();
  await display.getManageEntry('Sharing', 'Pupil').getByRole('radio', { name: '1' }).click();
  await expect.poll(() => display.getSlot('Pupil').boundingBox()).toEqual(firstBox);
  expect(await removedNodes.jsonValue()).toEqual([]);
});

test('closes the connection of a stopped share', async ({ display, startSender }) => {
  const sender = await startSender('Teacher', COLORS.red);
  await display.openManagePanel();
  await display.getButton('Stop share').click();
  await expect.poll(() => sender.getPayloads().at(-1)).toMatchObject({ closed: true });
  await expect(display.slots).toHaveCount(0);
});

test('replies with its decoder stats', async ({ startSender }) => {
  const sender = await startSender('Teacher', COLORS.red);
  const stats = await sender.requestJson({}, DECODER_STATS_CHANNEL_LABEL);
  expect(stats.framesDecoded).toBeGreaterThan(0);
});
