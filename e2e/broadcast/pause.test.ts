import { FRAME_REPEAT_SCHEDULE } from '../../common/webrtc/mediaTuning';
import { recordFrames } from '../support/frameRecorder';
import { COLORS, expectColor, isSimilarColor, readColor } from '../support/pixels';

import { expect, test } from './fixtures';

test('Pause replaces the picture with a placeholder', async ({ display, sender }) => {
  const slot = display.getSlot(sender.name);

  await sender.getButton('Pause').tap();

  await expect(slot).toContainText('Paused');
  await expect(sender.getText('Paused')).toBeVisible();
  expect(isSimilarColor(await readColor(slot, { x: 0.5, y: 0.1 }), COLORS.red)).toBe(false);
});

test('nothing that the screen shows during Pause reaches the display', async ({
  display,
  sender,
}) => {
  const slot = display.getSlot(sender.name);
  const readFrames = await recordFrames(slot);
  const hasReceivedColor = async expectedColor =>
    (await readFrames()).some(({ color }) => isSimilarColor(color, expectedColor));
  await sender.getButton('Pause').tap();
  await expect(slot).toContainText('Paused');

  await sender.device.fillScreen(COLORS.magenta);
  await sender.page.waitForTimeout(FRAME_REPEAT_SCHEDULE.burstDurationMs);
  await sender.device.fillScreen(COLORS.green);
  await sender.getButton('Resume').tap();

  await expect.poll(() => hasReceivedColor(COLORS.green)).toBe(true);
  expect(await hasReceivedColor(COLORS.magenta)).toBe(false);
});

test('Resume brings back a screen that has not changed', async ({ display, sender }) => {
  const slot = display.getSlot(sender.name);
  await sender.getButton('Pause').tap();
  await expect(slot).toContainText('Paused');

  await sender.getButton('Resume').tap();

  await expectColor(slot, COLORS.red);
});
