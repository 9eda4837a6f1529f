import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

/** A position in an image, with both coordinates from 0 to 1. */
export interface NormalizedPoint {
  x: number;
  y: number;
}

export const CENTER: NormalizedPoint = { x: 0.5, y: 0.5 };

/** Screen contents that stay distinct from each other and from the receiver after compression. */
export const COLORS = {
  red: '#e02020',
  green: '#20c040',
  blue: '#2040e0',
  yellow: '#e0e020',
  magenta: '#e020e0',
};

/** The largest difference in a color channel that video compression explains. */
const COLOR_TOLERANCE = 32;

export async function captureImage(target: Locator | Page): Promise<PNG> {
  return PNG.sync.read(await target.screenshot({ scale: 'css', caret: 'initial' }));
}

function getColorAtIndex(image: PNG, pixelIndex: number): string {
  return `#${image.data.toString('hex', pixelIndex * 4, pixelIndex * 4 + 3)}`;
}

/** Returns the color at `point` as `#rrggbb`. */
export function getColor(image: PNG, point: NormalizedPoint = CENTER): string {
  const column = Math.min(Math.floor(point.x * image.width), image.width - 1);
  const row = Math.min(Math.floor(point.y * image.height), image.height - 1);
  return getColorAtIndex(image, row * image.width + column);
}

function parseColor(color: string): Buffer {
  return Buffer.from(color.slice(1), 'hex');
}

function getChannelDistance(channels: Buffer, data: Buffer, offset = 0): number {
  return channels.reduce(
    (distance, value, index) => Math.max(distance, Math.abs(value - (data[offset + index] ?? 0))),
    0,
  );
}

/** Returns the largest difference between the channels of two `#rrggbb` colors. */
export function getColorDistance(first: string, second: string): number {
  return getChannelDistance(parseColor(first), parseColor(second));
}

export function isSimilarColor(first: string, second: string): boolean {
  return getColorDistance(first, second) <= COLOR_TOLERANCE;
}

/** Returns the center of every pixel of `image` that is similar to `color`. */
export function findPixels(image: PNG, color: string): NormalizedPoint[] {
  const channels = parseColor(color);
  const points: NormalizedPoint[] = [];
  for (let pixelIndex = 0; pixelIndex < image.width * image.height; pixelIndex++) {
    if (getChannelDistance(channels, image.data, pixelIndex * 4) <= COLOR_TOLERANCE) {
      points.push({
        x: ((pixelIndex % image.width) + 0.5) / image.width,
        y: (Math.floor(pixelIndex / image.width) + 0.5) / image.height,
      });
    }
  }
  return points;
}

/** Returns the share of a 100 by 100 grid at which two images of any size have similar colors. */
export function getImageSimilarity(first: PNG, second: PNG): number {
  const coordinates = Array.from({ length: 100 }, (_, index) => (index + 0.5) / 100);
  const points = coordinates.flatMap(x => coordinates.map(y => ({ x, y })));
  const similarPoints = points.filter(point =>
    isSimilarColor(getColor(first, point), getColor(second, point)),
  );
  return similarPoints.length / points.length;
}

export async function readColor(target: Locator | Page, point = CENTER): Promise<string> {
  return getColor(await captureImage(target), point);
}

/** Waits until `target` shows `expectedColor` at `point`. */
export async function expectColor(
  target: Locator | Page,
  expectedColor: string,
  { point = CENTER, timeout }: { point?: NormalizedPoint; timeout?: number } = {},
): Promise<void> {
  const readRoundedColor = async (): Promise<string> => {
    const color = await readColor(target, point);
    return isSimilarColor(color, expectedColor) ? expectedColor : color;
  };
  await expect.poll(readRoundedColor, { timeout }).toBe(expectedColor);
}
