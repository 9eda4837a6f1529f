import type { Display } from '../../support/Display';
import { expectColor } from '../../support/pixels';

/** Waits until the receiver has taken `count` more samples of its only sender. */
export async function waitForSamples(display: Display, count: number) {
  const worker = display.page.workers().find(candidate => candidate.url().includes('sample'));
  await worker.evaluate(async sampleCount => {
    for (let index = 0; index < sampleCount; index++) {
      await new Promise(resolve => addEventListener('message', resolve, { once: true }));
    }
  }, count);
}

/** Waits until the receiver holds a snapshot whose center has `color`. */
export async function waitForSnapshot(display: Display, color: string) {
  await expectColor(display.slots, color);
  // The second sample starts only after the first has been stored.
  await waitForSamples(display, 2);
}
