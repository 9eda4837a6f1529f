import { darkPalette } from '../../common/theme/palettes';
import {
  captureImage,
  COLORS,
  expectColor,
  findPixels,
  getImageSimilarity,
} from '../support/pixels';

import { expect, test } from './testing/fixtures';

function readVideoProperty(video, name) {
  return video.evaluate((element, key) => element[key], name);
}

test('sends viewers the slots and strokes of the stage', async ({
  display,
  startSender,
  startViewer,
}) => {
  const { client } = await startSender('Teacher', COLORS.blue);
  await startSender('Pupil', COLORS.green, { width: 320, height: 180 });
  const video = await startViewer();
  await client.drawStroke();
  await expectColor(video, COLORS.red);
  const images = [await captureImage(video), await captureImage(display.stage)];
  expect(getImageSimilarity(...images)).toBeGreaterThan(0.97);
});

test('leaves the password and the QR code out of the picture', async ({ startViewer }) => {
  const video = await startViewer();
  await expectColor(video, darkPalette.background, { point: { x: 0.05, y: 0.05 } });
  const image = await captureImage(video);
  const brightPixels = [darkPalette.text, darkPalette.accent].flatMap(color =>
    findPixels(image, color),
  );
  expect(brightPixels.filter(({ y }) => y < 0.35 || y > 0.6)).toHaveLength(0);
});

test('keeps sending frames of a static display', async ({ startViewer }) => {
  const video = await startViewer();
  await expect.poll(() => readVideoProperty(video, 'videoWidth')).toBeGreaterThan(0);
  // The burst that follows the connection has about 15 frames.
  const countFrames = () =>
    video.evaluate(element => element.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(countFrames).toBeGreaterThan(20);
});

test('lowers the resolution for a third viewer', async ({ display, startViewer }) => {
  await display.page.setViewportSize({ width: 1920, height: 1080 });
  const video = await startViewer();
  await expect.poll(() => readVideoProperty(video, 'videoWidth')).toBe(1920);
  await startViewer();
  await startViewer();
  await expect.poll(() => readVideoProperty(video, 'videoWidth')).toBe(1280);
});

test('runs no worker once senders and viewers are gone', async ({
  display,
  startSender,
  startViewer,
}) => {
  await startSender('Teacher', COLORS.blue);
  await startViewer();
  await expect.poll(() => display.page.workers().length).toBe(2);
  await display.endSession();
  await expect.poll(() => display.page.workers().length).toBe(0);
});
