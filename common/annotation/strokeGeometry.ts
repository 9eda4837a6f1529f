import type { Point, Stroke } from '../protocol/strokes';

import type { Size } from './coordinates';

const WIDTH_UNITS_PER_SHORTER_SIDE = 400;

// Canvas 2D may skip a segment of length 0, which would make a tap invisible.
const DOT_LENGTH = 0.01;

const TOOL_STYLES = {
  pen: { widthFactor: 1, opacity: 1 },
  highlighter: { widthFactor: 4, opacity: 0.35 },
  eraser: { widthFactor: 6, opacity: 1 },
};

export type Brush = Pick<Stroke, 'tool' | 'color' | 'width'>;

/** `lineWidth` is in the unit of `content`. Strokes have round caps and joins. */
export function getStrokeStyle(
  { tool, width }: Brush,
  content: Size,
): { lineWidth: number; opacity: number } {
  const { widthFactor, opacity } = TOOL_STYLES[tool];
  const unit = Math.min(content.width, content.height) / WIDTH_UNITS_PER_SHORTER_SIDE;
  return { lineWidth: width * widthFactor * unit, opacity };
}

/**
 * Returns SVG path data, which both Skia and `Path2D` accept: quadratic curves through the
 * midpoints of consecutive `points`, scaled to `content`.
 */
export function createStrokePath(points: readonly Point[], content: Size): string {
  'worklet';
  let path = '';
  let previous: Point | null = null;
  for (const point of points) {
    const x = point.x * content.width;
    const y = point.y * content.height;
    path += previous
      ? `Q${previous.x} ${previous.y} ${(previous.x + x) / 2} ${(previous.y + y) / 2}`
      : `M${x} ${y}`;
    previous = { x, y };
  }
  return previous ? `${path}L${previous.x + DOT_LENGTH} ${previous.y}` : 'M0 0';
}
