import type { Size } from '../../../common/annotation/coordinates';
import type { Point } from '../../../common/protocol/strokes';

const COLUMN_COUNT = 2;

/** Returns the slot under the center of the tile of `slot` after `translation`, if there is one. */
export function findDropSlot(
  slot: number,
  translation: Point,
  cell: Size,
  slotCount: number,
): number | null {
  const column = ((slot - 1) % COLUMN_COUNT) + Math.round(translation.x / cell.width);
  const row = Math.floor((slot - 1) / COLUMN_COUNT) + Math.round(translation.y / cell.height);
  const dropSlot = row * COLUMN_COUNT + column + 1;
  const isInGrid = column >= 0 && column < COLUMN_COUNT && row >= 0 && dropSlot <= slotCount;
  return isInGrid ? dropSlot : null;
}
