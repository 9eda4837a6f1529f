import { test as base } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { COLORS, expectColor } from '../support/pixels';

export { expect } from '../support/fixtures';

/** The device state of a phone that holds nothing for a broadcast. */
export const RELEASED_STATE = {
  captureCount: 0,
  peerConnectionCount: 0,
  notification: null,
  isBackgroundTaskRunning: false,
  isWakeLockEnabled: false,
};

export const test = base.extend<{ sender: Phone }>({
  /** A phone named "Teacher", whose red screen is on the display. */
  sender: async ({ display, joinPhone }, provide) => {
    const sender = await joinPhone({ name: 'Teacher' });
    await sender.startBroadcast(COLORS.red);
    await expectColor(display.getSlot(sender.name), COLORS.red);
    await provide(sender);
  },
});
