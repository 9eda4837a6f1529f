import { expect, type Locator } from '@playwright/test';

import { BRUSH_COLORS } from '../../../src/services/annotation/brushes';
import {
  captureImage,
  findPixels,
  getColor,
  isSimilarColor,
  type NormalizedPoint,
} from '../../support/pixels';
import { getPagePoint } from '../../support/touch';

export const INK = Object.fromEntries(BRUSH_COLORS.map(({ name, value }) => [name, value]));

const MAX_POSITION_ERROR = 0.005;

/** Returns a horizontal stroke at `y`, across most of the content. */
export function createLine(y: number): NormalizedPoint[] {
  return [
    { x: 0.1, y },
    { x: 0.9, y },
  ];
}

/** `expectedColors` maps a `y` on the vertical center line to its color on each of `targets`. */
export async function expectRows(targets: Locator[], expectedColors: Record<number, string>) {
  const readColors = async (target: Locator) => {
    const image = await captureImage(target);
    const entries = Object.entries(expectedColors).map(([y, expectedColor]) => {
      const color = getColor(image, { x: 0.5, y: Number(y) });
      return [y, isSimilarColor(color, expectedColor) ? expectedColor : color];
    });
    return Object.fromEntries(entries);
  };
  await Promise.all(
    targets.map(target =>
      expect.poll(() => readColors(target), `${target}`).toEqual(expectedColors),
    ),
  );
}

export async function countPixels(target: Locator, color: string): Promise<number> {
  return findPixels(await captureImage(target), color).length;
}

/**
 * Waits until the pixels of `color` that are visible in `viewport` are centered within 0.5% of
 * `point` of `content`.
 */
export async function expectInkAt(
  point: NormalizedPoint,
  content: Locator,
  { viewport = content, color = INK.red } = {},
) {
  const measureError = async () => {
    const pixels = findPixels(await captureImage(viewport), color);
    const actual = await getPagePoint(viewport, {
      x: pixels.reduce((sum, { x }) => sum + x, 0) / pixels.length,
      y: pixels.reduce((sum, { y }) => sum + y, 0) / pixels.length,
    });
    const { x, y, width, height } = await content.boundingBox();
    return Math.max(
      Math.abs((actual.x - x) / width - point.x),
      Math.abs((actual.y - y) / height - point.y),
    );
  };
  await expect.poll(measureError, `${content}`).toBeLessThan(MAX_POSITION_ERROR);
}
