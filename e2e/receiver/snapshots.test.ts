import { WHITEBOARD_BACKGROUND_ID, WHITEBOARD_COLOR } from '../../common/protocol/dataChannels';
import { darkPalette } from '../../common/theme/palettes';
import { INSECURE_HOST_NAME } from '../support/chromium';
import { DEFAULT_SCREEN_SIZE } from '../support/Phone';
import { COLORS, expectColor } from '../support/pixels';

import { expect, test } from './testing/fixtures';
import { MediaPeer } from './testing/MediaPeer';

// Sampling must need no API of secure contexts.
test.use({
  display: async ({ openDisplay }, provide) =>
    provide(await openDisplay({ hostName: INSECURE_HOST_NAME })),
});

async function waitForSnapshots(sender, count) {
  const listSnapshots = () => sender.requestJson({ action: 'list-snapshots' });
  await expect.poll(listSnapshots).toHaveLength(count);
  return listSnapshots();
}

test('sends a snapshot as a JPEG of the full size', async ({ startSender }) => {
  const sender = await startSender('Teacher', COLORS.blue);
  const [{ backgroundId }] = await waitForSnapshots(sender, 1);
  await sender.sendMessage({ action: 'get-snapshot', backgroundId });
  const jpeg = await sender.page.waitForFunction(({ replies }) => replies[1], sender.handle);
  const size = await jpeg.evaluate(async bytes => {
    const { width, height } = await createImageBitmap(new Blob([bytes]));
    return { width, height };
  });
  expect(size).toEqual(DEFAULT_SCREEN_SIZE);
});

test('shows a snapshot from before the connection was replaced', async ({
  display,
  startSender,
}) => {
  const first = await startSender('Teacher', COLORS.blue);
  await waitForSnapshots(first, 1);
  const source = { ...DEFAULT_SCREEN_SIZE, color: COLORS.green };
  const second = await MediaPeer.connect(first.client, first.page, source);
  const [{ backgroundId }] = await waitForSnapshots(second, 2);
  await second.sendMessage({ action: 'show-background', backgroundId });
  await expectColor(display.getSlot('Teacher'), COLORS.blue);
});

test('shows a stroke that arrives ahead of its background', async ({ display, startSender }) => {
  const sender = await startSender('Teacher', COLORS.blue);
  await sender.client.drawStroke({ target: 'sender' }, { backgroundId: WHITEBOARD_BACKGROUND_ID });
  await sender.client.requestSync();
  await sender.sendMessage({ action: 'show-background', backgroundId: WHITEBOARD_BACKGROUND_ID });
  await expectColor(display.getSlot('Teacher'), COLORS.red);
});

test('hides a background when its sender pauses', async ({ display, startSender }) => {
  const sender = await startSender('Teacher', COLORS.blue);
  await sender.sendMessage({ action: 'show-background', backgroundId: WHITEBOARD_BACKGROUND_ID });
  await expectColor(display.getSlot('Teacher'), WHITEBOARD_COLOR);
  await sender.client.sendSignal('slot', { action: 'set-state', state: 'paused' });
  await expectColor(display.getSlot('Teacher'), darkPalette.surface, { point: { x: 0.1, y: 0.1 } });
});

test('returns to video without the strokes', async ({ display, startSender }) => {
  const sender = await startSender('Teacher', COLORS.blue);
  await sender.sendMessage({ action: 'show-background', backgroundId: WHITEBOARD_BACKGROUND_ID });
  await sender.client.drawStroke({ target: 'sender' }, { backgroundId: WHITEBOARD_BACKGROUND_ID });
  await expectColor(display.getSlot('Teacher'), COLORS.red);
  await sender.sendMessage({ action: 'show-background', backgroundId: null });
  await expectColor(display.getSlot('Teacher'), COLORS.blue);
});
