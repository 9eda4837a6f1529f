import { RELEASED_STATE } from '../broadcast/fixtures';
import type { Credentials } from '../support/Display';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

import { trackResources } from './testing/resourceTracker';

// This file sorts first, so that one worker runs it while the other runs the shorter tests.
const CYCLE_COUNT = 200;
/** A snapshot takes a second, so only some of the cycles wait for one. */
const SNAPSHOT_CYCLE_INTERVAL = 25;

/** Presses each button as soon as it is enabled. A tap would wait out the double-tap guard. */
function pressButtons(phone: Phone, labels: string[]): Promise<void> {
  return phone.page.evaluate(async buttonLabels => {
    const findButton = (label: string) =>
      [...document.querySelectorAll<HTMLElement>('button:enabled')].findLast(button =>
        (button.ariaLabel ?? button.textContent).endsWith(label),
      );
    for (const label of buttonLabels) {
      do {
        await new Promise(resolve => setTimeout(resolve, 5));
      } while (!findButton(label));
      findButton(label)?.click();
    }
  }, labels);
}

async function joinAndBroadcast(phone: Phone, credentials: Credentials): Promise<void> {
  await phone.enterCredentials(credentials);
  await pressButtons(phone, ['Next', 'Start broadcast', 'Share sample screen']);
}

test('200 cycles of join, broadcast and leave release every connection, track and snapshot', async ({
  openDisplay,
  openPhone,
}) => {
  test.setTimeout(900_000);
  const display = await openDisplay({
    contextOptions: { viewport: { width: 640, height: 360 }, reducedMotion: 'reduce' },
  });
  const phone = await openPhone({ name: 'Teacher', contextOptions: { reducedMotion: 'reduce' } });
  const credentials = await display.readCredentials();
  const readDisplayCounts = await trackResources(display.page);
  const readPhoneCounts = await trackResources(phone.page);
  const countSnapshots = async () => (await readDisplayCounts()).snapshots.created;

  for (let cycleNumber = 1; cycleNumber <= CYCLE_COUNT; cycleNumber++) {
    await joinAndBroadcast(phone, credentials);
    // The slot appears with its first decoded frame.
    await display.page.waitForFunction(() => document.querySelector('figure')?.hidden === false);
    if (cycleNumber % SNAPSHOT_CYCLE_INTERVAL === 0) {
      await expect.poll(countSnapshots).toBeGreaterThan(await countSnapshots());
    }
    await pressButtons(phone, ['Back', 'Leave', 'Leave']);
    await display.page.waitForFunction(() => !document.querySelector('figure'));
  }

  const released = { created: expect.any(Number), open: 0 };
  await phone.device.expectState(RELEASED_STATE);
  for (const readCounts of [readPhoneCounts, readDisplayCounts]) {
    await expect
      .poll(readCounts)
      .toEqual({ peerConnections: released, tracks: released, snapshots: released });
    const { peerConnections, tracks } = await readCounts();
    expect(Math.min(peerConnections.created, tracks.created)).toBeGreaterThanOrEqual(CYCLE_COUNT);
  }
});
