import { createStroke } from '../testing/factories';

import { TILE_SIZE, TileIndex } from './TileIndex';

const SIZE = { width: 20 * TILE_SIZE, height: 20 * TILE_SIZE };
const LINE = Array.from({ length: 200 }, (_, index) => ({ x: index / 200, y: 0.525 }));

test('a new point changes only the tiles around it', () => {
  const index = new TileIndex(SIZE);
  index.putStroke(createStroke('line', { points: LINE.slice(0, 105) }));
  const tiles = index.putStroke(createStroke('line', { points: LINE.slice(0, 106) }));
  expect([...tiles]).toMatchObject([{ x: 10 * TILE_SIZE, y: 10 * TILE_SIZE }]);
});

test('a tile yields only the nearby points of the strokes that cross it', () => {
  const index = new TileIndex(SIZE);
  index.putStroke(createStroke('line', { points: LINE }));
  index.putStroke(createStroke('distant', { points: [{ x: 0.1, y: 0.1 }] }));
  const [tile] = index.putStroke(createStroke('dot', { points: [LINE[105]] }));
  const strokes = index.getTileStrokes(tile);
  expect(strokes.map(({ id }) => id)).toEqual(['line', 'dot']);
  expect(strokes[0].points.length).toBeLessThan(20);
});

test('a long diagonal segment covers the tiles along it, not its bounding box', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ];
  const tiles = [...new TileIndex(SIZE).putStroke(createStroke('diagonal', { points }))];
  expect(tiles.filter(({ x, y }) => x === y).length).toBeGreaterThanOrEqual(20);
  expect(tiles.filter(({ x, y }) => Math.abs(x - y) > TILE_SIZE)).toEqual([]);
});

test('removing a stroke empties its tiles', () => {
  const index = new TileIndex(SIZE);
  const stroke = createStroke('line', { points: LINE });
  const tiles = [...index.putStroke(stroke)];
  index.removeStroke(stroke);
  expect(tiles.flatMap(tile => index.getTileStrokes(tile))).toEqual([]);
});
