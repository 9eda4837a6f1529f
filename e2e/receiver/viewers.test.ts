import { MAX_VIEWER_CONNECTIONS } from '../../common/protocol/limits';
import { darkPalette } from '../../common/theme/palettes';
import { FRAME_REPEAT_SCHEDULE } from '../../common/webrtc/mediaTuning';
import {
  captureImage,
  COLORS,
  expectColor,
  findPixels,
  getImageSimilarity,
} from '../support/pixels';

import { expect, test } from './testing/fixtures';

function readVideoWidth(video) {
  return video.evaluate(element => element.videoWidth);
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
  const readSimilarity = async () =>
    getImageSimilarity(await captureImage(video), await captureImage(display.stage));
  await expect.poll(readSimilarity).toBeGreaterThan(0.97);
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
  const waitForFrame = () =>
    video.evaluate(element => new Promise(resolve => element.requestVideoFrameCallback(resolve)));
  const firstFrameTime = await waitForFrame();
  await expect
    .poll(waitForFrame)
    .toBeGreaterThan(firstFrameTime + 2 * FRAME_REPEAT_SCHEDULE.burstDurationMs);
});

test('answers the viewer above the limit with viewer_limit', async ({
  display,
  createClient,
  peerPage,
}) => {
  const credentials = await display.readCredentials();
  const sdp = await peerPage.evaluate(async () => {
    const offer = await new RTCPeerConnection().createOffer({ offerToReceiveVideo: true });
    return offer.sdp;
  });
  const clients = Array.from({ length: MAX_VIEWER_CONNECTIONS + 1 }, () => createClient());
  for (const client of clients) {
    await client.joinSession(credentials);
    await client.sendSignal('offer', { connectionId: 'first', connectionType: 'viewer', sdp });
  }
  const listErrors = () => clients.map(({ signals }) => signals[0]?.payload.error);
  await expect
    .poll(listErrors)
    .toEqual([...Array(MAX_VIEWER_CONNECTIONS).fill(undefined), 'viewer_limit']);
});

test('lowers the resolution for a third viewer', async ({ display, startViewer }) => {
  await display.page.setViewportSize({ width: 1920, height: 1080 });
  const video = await startViewer();
  await expect.poll(() => readVideoWidth(video)).toBe(1920);
  await startViewer();
  await startViewer();
  await expect.poll(() => readVideoWidth(video)).toBe(1280);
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
