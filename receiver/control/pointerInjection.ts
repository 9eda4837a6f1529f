import type { ControlEvent } from '../../common/protocol/control';

import type { SendKioskCommand } from './kioskBinding';

// How long the operating system may take to deliver an injected event to the page.
const DELIVERY_TIMEOUT_MS = 1000;

/**
 * Returns a function that injects an event into the operating system.
 *
 * An injected click is indistinguishable from a real one, and could press this page's own
 * controls. The page therefore ignores the mouse around each injected press and release. Touch and
 * keyboard keep working, so a person at the display can always take control back.
 */
export function createPointerInjector(
  sendKioskCommand: SendKioskCommand,
): (event: ControlEvent) => Promise<void> {
  let pendingCount = 0;
  let blockedUntil = 0;

  function blockInjectedEvent(event: PointerEvent): void {
    if (event.pointerType === 'mouse' && (pendingCount > 0 || event.timeStamp < blockedUntil)) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  }
  window.addEventListener('pointerdown', blockInjectedEvent, { capture: true });
  window.addEventListener('click', blockInjectedEvent, { capture: true });

  return async event => {
    const injection = sendKioskCommand({ action: 'inject-pointer', event });
    if (event.type === 'down' || event.type === 'up') {
      pendingCount += 1;
      await Promise.allSettled([injection]);
      pendingCount -= 1;
      blockedUntil = performance.now() + DELIVERY_TIMEOUT_MS;
    }
  };
}
