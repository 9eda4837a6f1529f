import { INSECURE_HOST_NAME } from '../support/chromium';
import { captureImage, COLORS, expectColor, getImageSimilarity } from '../support/pixels';

import { expect, test } from './fixtures';

/** Below 1 because scaling and compression change the pixels at the edges of text. */
const MIN_SIMILARITY = 0.96;

async function expectMirroredScreen(display, phone) {
  const source = await phone.device.readScreen();
  await expect
    .poll(async () => getImageSimilarity(await captureImage(display.getSlot(phone.name)), source))
    .toBeGreaterThan(MIN_SIMILARITY);
}

function readSentCodec(phone) {
  return phone.page.evaluate(async () => {
    const report = await window.phoneSimulator.getPeerConnections()[0].getStats();
    const outbound = [...report.values()].find(({ type }) => type === 'outbound-rtp');
    return report.get(outbound?.codecId)?.mimeType;
  });
}

test('acceptance check 6: after the picker, the broadcast is live and the display shows the screen', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone({ name: 'Teacher', screenSize: { width: 360, height: 640 } });
  await phone.page.evaluate(() => {
    const { drawScreen, painters } = window.phoneSimulator;
    drawScreen((context, size) => painters.paintSlide(context, size, 0));
  });

  await phone.getButton('Start broadcast').tap();
  await phone.device.confirmPicker();

  await expect(phone.getText('Live')).toBeVisible();
  await expectMirroredScreen(display, phone);
});

test('a receiver that is not a secure context shows the broadcast', async ({
  openDisplay,
  phone,
}) => {
  const display = await openDisplay({ hostName: INSECURE_HOST_NAME });
  expect(await display.page.evaluate(() => isSecureContext)).toBe(false);
  await phone.joinDisplay(display);

  await phone.startBroadcast(COLORS.green);

  await expectColor(display.getSlot(phone.name), COLORS.green);
});

test('an iPhone broadcasts with AV1', async ({ display, joinPhone }) => {
  const phone = await joinPhone({ launchOptions: { platform: 'ios' } });

  await phone.startBroadcast(COLORS.blue);

  await expect.poll(() => readSentCodec(phone)).toBe('video/AV1');
  await expectColor(display.getSlot(phone.name), COLORS.blue);
});

test('the display follows the screen while another app is in front', async ({
  display,
  sender,
}) => {
  await sender.device.runCommand('showSlide', 1);

  await expectMirroredScreen(display, sender);
  await sender.device.expectState({
    foregroundApp: 'slides',
    isBackgroundTaskRunning: true,
    isWakeLockEnabled: true,
  });
});

test('rotating the phone keeps the aspect ratio and the resolution', async ({
  display,
  sender,
}) => {
  const readSlotAspectRatio = async () => {
    const { width, height } = await display.getSlot(sender.name).boundingBox();
    return width / height;
  };

  await sender.device.rotate();

  await expect.poll(() => display.readVideoSize(sender.name)).toEqual({ width: 320, height: 180 });
  await expect.poll(readSlotAspectRatio).toBeCloseTo(320 / 180);
});

test('low quality scales the shorter side down to 720 pixels', async ({ display, joinPhone }) => {
  const phone = await joinPhone({
    settings: { quality: 'low' },
    screenSize: { width: 1080, height: 1440 },
  });

  await phone.startBroadcast(COLORS.red);

  await expect.poll(() => display.readVideoSize(phone.name)).toEqual({ width: 720, height: 960 });
});

test("the display shows the sender's name with the video", async ({ display, sender }) => {
  await expect(display.slots).toHaveText([sender.name]);
});

test('Broadcasting shows a lone sender as full screen', async ({ sender }) => {
  await expect(sender.getText('Full screen')).toBeVisible();
});

test('Broadcasting shows a route over loopback as local', async ({ sender }) => {
  await expect(sender.getText(/Local network/)).toBeVisible();
});

test('the elapsed time advances', async ({ sender }) => {
  const clock = sender.page.getByRole('timer');
  await expect(clock).not.toHaveText(await clock.innerText());
});
