import { MAX_POINTS_PER_BATCH } from '../protocol/limits';
import type { StrokeAppend, StrokeEdit, StrokeSync } from '../protocol/strokes';

import type { StrokeList, SurfaceStroke } from './strokeList';

/** Splits the points of `stroke` from `startIndex` onward into batches of the permitted size. */
export function createAppendEdits(
  { backgroundId, ...stroke }: SurfaceStroke,
  startIndex: number,
): StrokeAppend[] {
  const edits: StrokeAppend[] = [];
  for (let index = startIndex; index < stroke.points.length; index += MAX_POINTS_PER_BATCH) {
    const points = stroke.points.slice(index, index + MAX_POINTS_PER_BATCH);
    edits.push({
      action: 'append',
      stroke: { ...stroke, points },
      startIndex: index,
      backgroundId,
    });
  }
  return edits;
}

/** Describes the receiver's copy of one author's strokes. */
export function createStrokeSync(strokes: StrokeList): StrokeSync {
  return {
    action: 'sync',
    strokeIds: strokes.map(({ id }) => id),
    pointCounts: strokes.map(({ points }) => points.length),
  };
}

/**
 * Returns the `strokes` that the author keeps after `sync`, and the `edits` that make the
 * receiver's copy equal to them.
 */
export function reconcileStrokes(
  authorStrokes: StrokeList,
  sync: StrokeSync,
): { strokes: StrokeList; edits: StrokeEdit[] } {
  const strokesById = new Map(authorStrokes.map(stroke => [stroke.id, stroke]));
  const strokes = sync.strokeIds.flatMap(strokeId => strokesById.get(strokeId) ?? []);
  const edits = sync.strokeIds.flatMap((strokeId, index): StrokeEdit[] => {
    const stroke = strokesById.get(strokeId);
    return stroke
      ? createAppendEdits(stroke, sync.pointCounts?.[index] ?? 0)
      : [{ action: 'undo', strokeId }];
  });
  return { strokes, edits };
}
