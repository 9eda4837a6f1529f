import { findDropSlot } from './slotGeometry';

const CELL = { width: 180, height: 80 };

test.each([
  ['right', 1, { x: 180, y: 0 }, 2],
  ['left', 4, { x: -180, y: 0 }, 3],
  ['down', 2, { x: 0, y: 80 }, 4],
  ['up', 3, { x: 0, y: -80 }, 1],
  ['diagonally', 3, { x: 150, y: -100 }, 2],
])('finds the neighbor of a tile that is dragged %s', (_, slot, translation, expectedSlot) => {
  expect(findDropSlot(slot, translation, CELL, 4)).toBe(expectedSlot);
});

test("changes the slot once the tile's center crosses the edge of its cell", () => {
  expect(findDropSlot(1, { x: 89, y: 39 }, CELL, 4)).toBe(1);
  expect(findDropSlot(1, { x: 91, y: 41 }, CELL, 4)).toBe(4);
});

test.each([
  ['left of', 3, { x: -100, y: 0 }],
  ['right of', 2, { x: 100, y: 0 }],
  ['above', 2, { x: 0, y: -50 }],
  ['below', 3, { x: 0, y: 50 }],
])('finds no slot %s the grid', (_, slot, translation) => {
  expect(findDropSlot(slot, translation, CELL, 4)).toBeNull();
});

test.each([
  [1, { x: 180, y: 0 }],
  [2, { x: 0, y: 80 }],
])('finds no slot beyond a slot count of %i', (slotCount, translation) => {
  expect(findDropSlot(1, translation, CELL, slotCount)).toBeNull();
});
