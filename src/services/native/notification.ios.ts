import type { BroadcastNotification } from '../DeviceServices';

/**
 * Posts nothing. iOS has no ongoing notifications, and its own recording indicator stays on screen
 * for the whole broadcast and offers Stop.
 */
export function createBroadcastNotification(): BroadcastNotification {
  return { show() {}, hide() {}, subscribe: () => () => {} };
}
