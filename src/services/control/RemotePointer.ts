import type { Size } from '../../../common/annotation/coordinates';
import type { ControlEvent } from '../../../common/protocol/control';
import type { Point } from '../../../common/protocol/strokes';

import { ControlThrottle } from './ControlThrottle';

/** How far a tapping finger may drift. The larger display would turn that drift into a drag. */
const TOUCH_SLOP_POINTS = 8;

/** The first finger of a scroll can move before the second lands, which must not start a drag. */
const SECOND_FINGER_TIMEOUT_MS = 120;

/** A touch that may still become a tap, a drag or a two-finger gesture. */
interface PendingTouch {
  phase: 'pending';
  origin: Point;
  position: Point;
  contentSize: Size;
  startedAt: number;
}

type PointerState = { phase: 'idle' } | PendingTouch | { phase: 'pressed'; position: Point };

function exceedsTouchSlop({ origin, position, contentSize }: PendingTouch): boolean {
  const distanceX = (position.x - origin.x) * contentSize.width;
  const distanceY = (position.y - origin.y) * contentSize.height;
  return Math.hypot(distanceX, distanceY) > TOUCH_SLOP_POINTS;
}

/** Turns the touches in Viewer into control events. Points are normalized to the content. */
export class RemotePointer {
  private readonly throttle: ControlThrottle;
  private state: PointerState = { phase: 'idle' };

  constructor(sendEvent: (event: ControlEvent) => void) {
    this.throttle = new ControlThrottle(sendEvent);
  }

  /** `contentSize` is in screen points, after zooming. */
  beginTouch(origin: Point, contentSize: Size): void {
    this.cancelTouch();
    this.state = { phase: 'pending', origin, position: origin, contentSize, startedAt: Date.now() };
  }

  moveTouch(point: Point): void {
    const { state } = this;
    if (state.phase === 'idle') {
      return;
    }
    state.position = point;
    if (state.phase === 'pressed') {
      this.pushEvent('move', point);
    } else if (
      exceedsTouchSlop(state) &&
      Date.now() - state.startedAt >= SECOND_FINGER_TIMEOUT_MS
    ) {
      this.pressButton(state);
    }
  }

  endTouch(): void {
    if (this.state.phase === 'pending') {
      this.pressButton(this.state);
    }
    this.cancelTouch();
  }

  /** Releases a pressed button, and discards a touch that has not pressed it yet. */
  cancelTouch(): void {
    if (this.state.phase === 'pressed') {
      this.pushEvent('up', this.state.position);
    }
    this.state = { phase: 'idle' };
  }

  /** The content follows the fingers, so the scroll is the opposite of `translation`. */
  scrollContent(point: Point, translation: Point): void {
    const deltas = { deltaX: -translation.x, deltaY: -translation.y };
    this.throttle.pushEvent({ type: 'scroll', ...point, ...deltas, t: Date.now() });
  }

  private pressButton(touch: PendingTouch): void {
    this.state = { phase: 'pressed', position: touch.origin };
    this.pushEvent('down', touch.origin);
    if (exceedsTouchSlop(touch)) {
      this.moveTouch(touch.position);
    }
  }

  private pushEvent(type: 'down' | 'move' | 'up', point: Point): void {
    this.throttle.pushEvent({ type, ...point, t: Date.now() });
  }
}
