import { createStrokePath, getStrokeStyle } from './strokeGeometry';
import { PEN } from './testing/strokes';

const CONTENT = { width: 200, height: 100 };

test.each([
  ['pen', { lineWidth: 4, opacity: 1 }],
  ['highlighter', { lineWidth: 16, opacity: 0.35 }],
  ['eraser', { lineWidth: 24, opacity: 1 }],
])('styles the %s', (tool, expected) => {
  expect(getStrokeStyle({ ...PEN, tool }, { width: 400, height: 400 })).toEqual(expected);
});

test.each([
  { width: 800, height: 2000 },
  { width: 2000, height: 800 },
])('scales the width with the shorter side of %j', content => {
  expect(getStrokeStyle(PEN, content).lineWidth).toBe(8);
});

test('curves through the midpoints and ends on the last point', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 0.5, y: 1 },
    { x: 1, y: 0 },
  ];
  expect(createStrokePath(points, CONTENT)).toBe('M0 0Q0 0 50 50Q100 100 150 50L200.01 0');
});

test('gives a single point a length, so that its caps make a dot', () => {
  expect(createStrokePath([{ x: 0.5, y: 0.5 }], CONTENT)).toBe('M100 50L100.01 50');
});

test('returns a valid path that draws nothing for no points', () => {
  expect(createStrokePath([], CONTENT)).toBe('M0 0');
});
