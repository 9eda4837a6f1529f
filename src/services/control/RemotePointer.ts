import type { ControlEvent } from '../../../common/protocol/control';
import type { Point } from '../../../common/protocol/strokes';

import { ControlThrottle } from './ControlThrottle';

/** Two fingers never land at the same time. Without this delay every scroll would also click. */
const SECOND_FINGER_TIMEOUT_MS = 120;

type PointerState =
  | { phase: 'up' }
  | { phase: 'pending'; origin: Point; position: Point; timer: ReturnType<typeof setTimeout> }
  | { phase: 'down'; position: Point };

/** Turns the touches in Viewer into control events. */
export class RemotePointer {
  private readonly throttle: ControlThrottle;
  private state: PointerState = { phase: 'up' };

  constructor(sendEvent: (event: ControlEvent) => void) {
    this.throttle = new ControlThrottle(sendEvent);
  }

  beginTouch(point: Point): void {
    this.cancelTouch();
    const timer = setTimeout(() => this.pressButton(), SECOND_FINGER_TIMEOUT_MS);
    this.state = { phase: 'pending', origin: point, position: point, timer };
  }

  moveTouch(point: Point): void {
    if (this.state.phase !== 'up') {
      this.state.position = point;
    }
    if (this.state.phase === 'down') {
      this.pushEvent('move', point);
    }
  }

  endTouch(): void {
    this.pressButton();
    this.cancelTouch();
  }

  /** Releases a pressed button, and discards a touch that has not pressed it yet. */
  cancelTouch(): void {
    if (this.state.phase === 'pending') {
      clearTimeout(this.state.timer);
    } else if (this.state.phase === 'down') {
      this.pushEvent('up', this.state.position);
    }
    this.state = { phase: 'up' };
  }

  /** The content follows the fingers, so the scroll is the opposite of `translation`. */
  scrollContent(point: Point, translation: Point): void {
    const deltas = { deltaX: -translation.x, deltaY: -translation.y };
    this.throttle.pushEvent({ type: 'scroll', ...point, ...deltas, t: Date.now() });
  }

  private pressButton(): void {
    if (this.state.phase === 'pending') {
      const { origin, position, timer } = this.state;
      clearTimeout(timer);
      this.state = { phase: 'down', position };
      this.pushEvent('down', origin);
      if (position !== origin) {
        this.pushEvent('move', position);
      }
    }
  }

  private pushEvent(type: 'down' | 'move' | 'up', point: Point): void {
    this.throttle.pushEvent({ type, ...point, t: Date.now() });
  }
}
