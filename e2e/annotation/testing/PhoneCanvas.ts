import { expect, type Locator } from '@playwright/test';

import type { Phone } from '../../support/Phone';
import type { NormalizedPoint } from '../../support/pixels';
import {
  type ActiveTouch,
  dragFinger,
  getPagePoint,
  holdPoint,
  type PagePoint,
  pinchFingers,
  tapPoint,
} from '../../support/touch';

// Longer than the app waits for the second finger of a pinch.
const STROKE_HOLD_MS = 250;

/** The zoomable content of Annotate or Viewer. Every point is normalized to that content. */
export class PhoneCanvas {
  /** Its box is the content rectangle, after letterboxing and zoom. */
  readonly content: Locator;
  /** The area in which the content is letterboxed. */
  readonly viewport: Locator;

  constructor(readonly phone: Phone) {
    this.content = phone.page.getByRole('img', { name: /^(Drawing area|The display.s screen)$/ });
    this.viewport = this.content.locator('..');
  }

  /** Goes from Session to Viewer, and waits for the picture. */
  async openViewer() {
    await this.phone.getButton('View display').tap();
    await this.waitForLayout();
  }

  /** Works from Broadcasting and from Viewer. */
  async openAnnotation() {
    await this.phone.getButton('Annotate').tap();
    await this.phone.page.getByRole('toolbar').waitFor();
    await this.waitForLayout();
  }

  /** Annotate opens on the whiteboard when the receiver has no snapshot yet. */
  async selectWhiteboard() {
    await this.phone.page.getByRole('switch', { name: 'Whiteboard' }).check();
    await this.waitForLayout();
  }

  /** Under CPU load an older picture can stay long enough to be the one that Annotate opens on. */
  async selectNewestSnapshot() {
    const nextButton = this.phone.getButton('Next snapshot');
    while (await nextButton.isEnabled()) {
      await nextButton.tap();
      await this.waitForLayout();
    }
  }

  getOption(name: string): Locator {
    return this.phone.page.getByRole('radio', { name });
  }

  async drawStroke(points: NormalizedPoint[]) {
    const path = await Promise.all(points.map(point => this.locatePoint(point)));
    await dragFinger(this.phone.page, path, 3);
  }

  /** Draws from `start` to `end`, and leaves the finger down. */
  async beginStroke(start: NormalizedPoint, end: NormalizedPoint): Promise<ActiveTouch> {
    const touch = await holdPoint(this.phone.page, await this.locatePoint(start), STROKE_HOLD_MS);
    await touch.moveFingers([await this.locatePoint(end)], 3);
    return touch;
  }

  async drawDot(point: NormalizedPoint) {
    await tapPoint(this.phone.page, await this.locatePoint(point));
  }

  /** Pinches around `point` until the content is at least 3 times as large. */
  async zoomIn(point?: NormalizedPoint) {
    const { width } = await this.readBox();
    const center = await this.locatePoint(point);
    await pinchFingers(this.phone.page, center, 40, 240);
    await pinchFingers(this.phone.page, center, 80, 240);
    await expect.poll(async () => (await this.readBox()).width).toBeGreaterThanOrEqual(3 * width);
  }

  async rotateToLandscape() {
    await this.phone.device.rotate();
    const hasControlsBeside = () =>
      this.viewport.evaluate(element => element.clientWidth < innerWidth);
    await expect.poll(hasControlsBeside).toBe(true);
    await this.waitForLayout();
  }

  locatePoint(point?: NormalizedPoint): Promise<PagePoint> {
    return getPagePoint(this.content, point);
  }

  readBox(): Promise<DOMRect> {
    return this.content.evaluate(element => element.getBoundingClientRect().toJSON());
  }

  /** Waits until the content is centered in its viewport, which it follows one render later. */
  private async waitForLayout() {
    const measureCenterOffset = () =>
      this.content.evaluate((element: HTMLElement) => {
        const viewport = element.parentElement as HTMLElement;
        return Math.hypot(
          element.offsetLeft + (element.offsetWidth - viewport.clientWidth) / 2,
          element.offsetTop + (element.offsetHeight - viewport.clientHeight) / 2,
        );
      });
    await expect.poll(measureCenterOffset).toBeLessThan(2);
  }
}
