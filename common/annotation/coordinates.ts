import type { Point } from '../protocol/strokes';

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Returns the largest rectangle with the aspect ratio of `content`, centered in `container`. */
export function fitContent(content: Size, container: Size): Rectangle {
  'worklet';
  const scale = Math.min(container.width / content.width, container.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

export function containsPoint(rectangle: Rectangle, { x, y }: Point): boolean {
  'worklet';
  return (
    x >= rectangle.x &&
    x <= rectangle.x + rectangle.width &&
    y >= rectangle.y &&
    y <= rectangle.y + rectangle.height
  );
}

/** Clamps to 0..1 and rounds to 4 decimals, which is below half a pixel on a 4K display. */
function toCoordinate(fraction: number): number {
  'worklet';
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 10_000) / 10_000;
}

export function normalizePoint({ x, y }: Point, content: Rectangle): Point {
  'worklet';
  return {
    x: toCoordinate((x - content.x) / content.width),
    y: toCoordinate((y - content.y) / content.height),
  };
}
