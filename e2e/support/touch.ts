import type { CDPSession, Locator, Page } from '@playwright/test';
import { setTimeout as delay } from 'node:timers/promises';

import { CENTER, type NormalizedPoint } from './pixels';

/** A position in the page's viewport, in CSS pixels. */
export interface PagePoint {
  x: number;
  y: number;
}

const DEFAULT_STEP_COUNT = 6;

// Fingers that lift while moving start a fling, and Chromium swallows the tap that ends a fling.
const REST_BEFORE_LIFT_MS = 100;

/** Returns where `point` of the box of `target` is on the page. The box includes any zoom. */
export async function getPagePoint(
  target: Locator,
  point: NormalizedPoint = CENTER,
): Promise<PagePoint> {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`${target} is not visible`);
  }
  return { x: box.x + point.x * box.width, y: box.y + point.y * box.height };
}

function interpolatePoint(start: PagePoint, end: PagePoint, fraction: number): PagePoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Fingers that stay on the screen until `lift` or `cancel`. */
export class ActiveTouch {
  private points: PagePoint[] = [];
  private hasMoved = false;

  constructor(private readonly session: CDPSession) {}

  async addFinger(point: PagePoint): Promise<void> {
    await this.dispatchEvent('touchStart', [...this.points, point]);
  }

  /** Moves each finger in a straight line to the element of `targets` at its index. */
  async moveFingers(targets: PagePoint[], stepCount = DEFAULT_STEP_COUNT): Promise<void> {
    const starts = this.points;
    this.hasMoved = true;
    for (let step = 1; step <= stepCount; step++) {
      const points = starts.map((start, index) =>
        interpolatePoint(start, targets[index] ?? start, step / stepCount),
      );
      await this.dispatchEvent('touchMove', points);
    }
  }

  async liftFingers(): Promise<void> {
    if (this.hasMoved) {
      await delay(REST_BEFORE_LIFT_MS);
    }
    await this.dispatchEvent('touchEnd', []);
  }

  /** Takes the touch from the app, as a system gesture does. */
  async cancel(): Promise<void> {
    await this.dispatchEvent('touchCancel', []);
  }

  private async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: PagePoint[],
  ): Promise<void> {
    this.points = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

/** Puts one finger on each of `points`, one after the other, and leaves them down. */
export async function startTouch(page: Page, ...points: PagePoint[]): Promise<ActiveTouch> {
  const touch = new ActiveTouch(await page.context().newCDPSession(page));
  for (const point of points) {
    await touch.addFinger(point);
  }
  return touch;
}

/** Queues all events at once, so that CPU load cannot stretch a tap or separate two taps. */
export async function tapPoint(page: Page, point: PagePoint, tapCount = 1): Promise<void> {
  const touch = await startTouch(page);
  const taps = Array.from({ length: tapCount }, () => [
    touch.addFinger(point),
    touch.liftFingers(),
  ]);
  await Promise.all(taps.flat());
}

/** Keeps a finger on `point` for `durationMs` of the page's own timers, and leaves it down. */
export async function holdPoint(
  page: Page,
  point: PagePoint,
  durationMs: number,
): Promise<ActiveTouch> {
  const touch = await startTouch(page, point);
  await page.evaluate(delayMs => new Promise(resolve => setTimeout(resolve, delayMs)), durationMs);
  return touch;
}

/** Drags one finger along `path`, in `stepCount` moves per segment. */
export async function dragFinger(page: Page, path: PagePoint[], stepCount?: number): Promise<void> {
  const touch = await startTouch(page, ...path.slice(0, 1));
  for (const point of path.slice(1)) {
    await touch.moveFingers([point], stepCount);
  }
  await touch.liftFingers();
}

function getFingerPair({ x, y }: PagePoint, distance: number): PagePoint[] {
  return [
    { x: x - distance / 2, y },
    { x: x + distance / 2, y },
  ];
}

/** Changes the distance between two fingers on a horizontal line through `center`. */
export async function pinchFingers(
  page: Page,
  center: PagePoint,
  startDistance: number,
  endDistance: number,
): Promise<void> {
  const touch = await startTouch(page, ...getFingerPair(center, startDistance));
  await touch.moveFingers(getFingerPair(center, endDistance), 2 * DEFAULT_STEP_COUNT);
  await touch.liftFingers();
}

/** Drags two fingers that stay `distance` apart. `start` and `end` are their midpoints. */
export async function dragTwoFingers(
  page: Page,
  start: PagePoint,
  end: PagePoint,
  distance = 100,
): Promise<void> {
  const touch = await startTouch(page, ...getFingerPair(start, distance));
  await touch.moveFingers(getFingerPair(end, distance), 2 * DEFAULT_STEP_COUNT);
  await touch.liftFingers();
}
