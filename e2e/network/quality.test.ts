import { setTimeout as delay } from 'node:timers/promises';

import { recordFrames } from '../support/frameRecorder';
import type { Phone } from '../support/Phone';

import { expect, test } from './testing/fixtures';
import { setPhoneBandwidth } from './testing/linkShaping';

/** Paints random squares, which need more than 500 kbit/s even on the small test screen. */
function startMovingContent(phone: Phone): Promise<void> {
  return phone.page.evaluate(() => {
    setInterval(() => {
      window.phoneSimulator.drawScreen((context, { width, height }) => {
        for (let squareIndex = 0; squareIndex < 30; squareIndex++) {
          context.fillStyle = `hsl(${Math.random() * 360} 80% 50%)`;
          context.fillRect(Math.random() * width, Math.random() * height, 12, 12);
        }
      });
    }, 1000 / 30);
  });
}

/** The policy's own delays are pinned by its unit tests, so a busy machine may take longer here. */
function waitForQuality(phone: Phone, quality: string): Promise<void> {
  return expect(phone.getText(quality)).toBeVisible({ timeout: 60_000 });
}

test('quality follows the bandwidth down to 500 kbit/s and back, and video keeps moving', async ({
  network,
  display,
  sender,
}) => {
  const readFrames = await recordFrames(display.getSlot(sender.name));
  const waitForNewFrames = async (frameCount: number) => {
    const expectedCount = (await readFrames()).length + frameCount;
    await expect
      .poll(async () => (await readFrames()).length, { timeout: 30_000 })
      .toBeGreaterThan(expectedCount);
  };
  await sender.getText(/ · Local network$/).tap();
  await startMovingContent(sender);
  await waitForNewFrames(60);
  await waitForQuality(sender, 'High');

  setPhoneBandwidth(network, 500);
  await waitForQuality(sender, 'Low');
  await waitForNewFrames(15);

  setPhoneBandwidth(network, null);
  await waitForQuality(sender, 'High');
});

test('a static screen keeps its quality at 500 kbit/s', async ({ network, sender }) => {
  await sender.getText(/ · Local network$/).tap();
  await expect(sender.getText(/^[0-4] fps$/)).toBeVisible();

  setPhoneBandwidth(network, 500);
  // Longer than the interval at which libwebrtc probes an idle link, plus the policy's delay.
  await delay(8000);

  await expect(sender.getText('Good · Local network')).toBeVisible();
  expect(await sender.getText('High').isVisible()).toBe(true);
});
