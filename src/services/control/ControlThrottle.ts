import type { ControlEvent } from '../../../common/protocol/control';
import { MAX_CONTROL_EVENTS_PER_SECOND } from '../../../common/protocol/limits';

const INTERVAL_MS = Math.ceil(1000 / MAX_CONTROL_EVENTS_PER_SECOND);

function mergeEvents(pending: ControlEvent | null, next: ControlEvent): ControlEvent {
  return pending?.type === 'scroll' && next.type === 'scroll'
    ? { ...next, deltaX: pending.deltaX + next.deltaX, deltaY: pending.deltaY + next.deltaY }
    : next;
}

/** Keeps the latest `move` and the sum of the scrolls per interval. `down` and `up` never wait. */
export class ControlThrottle {
  private pendingEvent: ControlEvent | null = null;
  private intervalTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onEvent: (event: ControlEvent) => void) {}

  pushEvent(event: ControlEvent): void {
    if (event.type === 'down' || event.type === 'up' || this.intervalTimer === undefined) {
      this.flushPendingEvent();
      this.emitEvent(event);
    } else {
      this.pendingEvent = mergeEvents(this.pendingEvent, event);
    }
  }

  private flushPendingEvent(): void {
    if (this.pendingEvent) {
      this.emitEvent(this.pendingEvent);
      this.pendingEvent = null;
    }
  }

  private emitEvent(event: ControlEvent): void {
    this.onEvent(event);
    clearTimeout(this.intervalTimer);
    this.intervalTimer = setTimeout(() => {
      this.intervalTimer = undefined;
      this.flushPendingEvent();
    }, INTERVAL_MS);
  }
}
