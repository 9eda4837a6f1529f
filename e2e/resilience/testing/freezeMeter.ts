import { expect, type Page } from '@playwright/test';

import type { Display } from '../../support/Display';
import { recordFrames } from '../../support/frameRecorder';
import type { Phone } from '../../support/Phone';

export const MAX_FREEZE_MS = 500;

const TICK_INTERVAL_MS = 50;
/** The frames that have to arrive before and after the action, so that the recording encloses it. */
const MARGIN_FRAME_COUNT = 15;

/** Returns the function that lists the epoch times at which a timer of `page` has run. */
async function recordTicks(page: Page): Promise<() => Promise<number[]>> {
  const handle = await page.evaluateHandle(intervalMs => {
    const times: number[] = [];
    setInterval(() => times.push(Date.now()), intervalMs);
    return times;
  }, TICK_INTERVAL_MS);
  return () => handle.jsonValue();
}

/**
 * Scrolls the sender's screen during `action`, and returns the longest gap between two frames on
 * the display. A gap counts only for as long as both pages ran their timers, because a starved
 * machine neither produces frames nor records them.
 */
export async function measureLongestFreezeMs(
  sender: Phone,
  display: Display,
  action: () => Promise<void>,
): Promise<number> {
  await sender.page.evaluate(intervalMs => {
    const { drawScreen, painters } = window.phoneSimulator;
    let offsetPixels = 0;
    setInterval(
      () => drawScreen((context, size) => painters.paintList(context, size, offsetPixels++)),
      intervalMs,
    );
  }, TICK_INTERVAL_MS);
  const readFrames = await recordFrames(display.getSlot(sender.name));
  const tickReaders = await Promise.all([sender.page, display.page].map(recordTicks));
  const countFrames = async () => (await readFrames()).length;
  const waitForFrames = async () =>
    expect.poll(countFrames).toBeGreaterThan((await countFrames()) + MARGIN_FRAME_COUNT);

  await waitForFrames();
  const firstFrameIndex = (await countFrames()) - 1;
  await action();
  await waitForFrames();

  const timeOriginMs = await display.page.evaluate(() => Date.now() - performance.now());
  const frames = (await readFrames()).slice(firstFrameIndex);
  const frameTimes = frames.map(({ timeMs }) => timeOriginMs + timeMs);
  const tickLists = await Promise.all(tickReaders.map(readTicks => readTicks()));
  const gapTickCounts = frameTimes.map((endMs, index) => {
    const startMs = frameTimes[index - 1] ?? endMs;
    const isInGap = (timeMs: number) => timeMs > startMs && timeMs <= endMs;
    return Math.min(...tickLists.map(times => times.filter(isInGap).length));
  });
  return Math.max(...gapTickCounts) * TICK_INTERVAL_MS;
}
