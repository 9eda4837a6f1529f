import { setTimeout as delay } from 'node:timers/promises';

/** Repeats `assertion` until it stops throwing. */
export async function waitUntil(assertion, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await delay(10);
    }
  }
}
