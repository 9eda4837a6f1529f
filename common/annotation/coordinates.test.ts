import { containsPoint, fitContent, normalizePoint } from './coordinates';

const CONTENT = { x: 100, y: 50, width: 300, height: 200 };

test('letterboxes wide content above and below', () => {
  const rectangle = fitContent({ width: 16, height: 9 }, { width: 320, height: 500 });
  expect(rectangle).toEqual({ x: 0, y: 160, width: 320, height: 180 });
});

test('letterboxes tall content left and right', () => {
  const rectangle = fitContent({ width: 1000, height: 2000 }, { width: 800, height: 400 });
  expect(rectangle).toEqual({ x: 300, y: 0, width: 200, height: 400 });
});

test.each([
  [{ x: 100, y: 50 }, true],
  [{ x: 400, y: 250 }, true],
  [{ x: 99, y: 100 }, false],
  [{ x: 200, y: 251 }, false],
])('containsPoint of %j is %s', (point, expected) => {
  expect(containsPoint(CONTENT, point)).toBe(expected);
});

test('normalizes a point to the content, to four decimals', () => {
  expect(normalizePoint({ x: 200, y: 100 }, CONTENT)).toEqual({ x: 0.3333, y: 0.25 });
});

test('clamps a point in the letterbox to the edge of the content', () => {
  expect(normalizePoint({ x: 0, y: 900 }, CONTENT)).toEqual({ x: 0, y: 1 });
});
