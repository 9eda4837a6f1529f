import { expect } from '@playwright/test';

import type { Display } from '../../support/Display';
import type { Phone } from '../../support/Phone';

import { MAX_FREEZE_MS, measureLongestFreezeMs } from './freezeMeter';

/** The phone's last attempt starts 15 s after the loss. */
const RESUME_TIMEOUT_MS = 30_000;

/**
 * Runs `interruptServer` during a broadcast, and expects that the picture keeps moving until the
 * session has resumed, with the same password and without a second join.
 */
export async function expectSeamlessResume(
  sender: Phone,
  display: Display,
  interruptServer: () => Promise<void>,
): Promise<void> {
  const credentials = await display.readCredentials();
  let hasResumed = false;
  for (const { page } of [sender, display]) {
    page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => {
        hasResumed ||= payload.includes('"displayConnected":true');
      }),
    );
  }

  const freezeMs = await measureLongestFreezeMs(sender, display, async () => {
    await interruptServer();
    await expect.poll(() => hasResumed, { timeout: RESUME_TIMEOUT_MS }).toBe(true);
    await expect(sender.getAlert(/Connection lost|display is offline/)).toBeHidden({
      timeout: RESUME_TIMEOUT_MS,
    });
  });

  expect(freezeMs).toBeLessThanOrEqual(MAX_FREEZE_MS);
  expect(sender.getSentCalls('join')).toHaveLength(1);
  expect(await display.readCredentials()).toEqual(credentials);
  // A pause reaches the display through the server.
  await sender.getButton('Pause').tap();
  await expect(display.getSlot(sender.name)).toContainText('Paused');
}
