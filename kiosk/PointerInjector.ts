import type * as robotjs from '@jitsi/robotjs';

import type { ControlEvent } from '../common/protocol/control';

type Mouse = Pick<
  typeof robotjs,
  'getScreenSize' | 'moveMouse' | 'dragMouse' | 'mouseToggle' | 'scrollMouse'
>;

// robotjs scrolls by wheel clicks on X11, and by about one pixel a unit on Windows and macOS.
const X11_PIXELS_PER_SCROLL_UNIT = 120;

function clampScrollDelta(delta: number): number {
  return Math.min(Math.max(delta, -1), 1);
}

/** Turns control events into input of the operating system, on the primary screen. */
export class PointerInjector {
  private isPressed = false;
  /** The fractions of a scroll unit that are not injected yet. */
  private scrollRemainder = { x: 0, y: 0 };

  constructor(
    private readonly mouse: Mouse,
    private readonly platform: typeof process.platform,
  ) {}

  injectEvent(event: ControlEvent): void {
    const { width, height } = this.mouse.getScreenSize();
    const x = Math.round(event.x * (width - 1));
    const y = Math.round(event.y * (height - 1));
    if (this.isPressed) {
      this.mouse.dragMouse(x, y);
    } else {
      this.mouse.moveMouse(x, y);
    }

    if (event.type === 'scroll') {
      this.scrollByPixels(
        clampScrollDelta(event.deltaX) * width,
        clampScrollDelta(event.deltaY) * height,
      );
    } else if (event.type !== 'move') {
      this.setPressed(event.type === 'down');
    }
  }

  releaseButton(): void {
    this.setPressed(false);
  }

  private setPressed(isPressed: boolean): void {
    if (isPressed !== this.isPressed) {
      this.isPressed = isPressed;
      this.mouse.mouseToggle(isPressed ? 'down' : 'up');
    }
  }

  private scrollByPixels(right: number, down: number): void {
    const pixelsPerUnit = this.platform === 'linux' ? X11_PIXELS_PER_SCROLL_UNIT : 1;
    // For robotjs, positive values scroll left and up.
    const x = this.scrollRemainder.x - right / pixelsPerUnit;
    const y = this.scrollRemainder.y - down / pixelsPerUnit;
    this.mouse.scrollMouse(Math.trunc(x), Math.trunc(y));
    this.scrollRemainder = { x: x % 1, y: y % 1 };
  }
}
