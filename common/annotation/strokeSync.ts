import { MAX_POINTS_PER_BATCH } from '../protocol/limits';
import type { StrokeAppend, StrokeEdit, StrokeSync } from '../protocol/strokes';

import type { StrokeList, SurfaceStroke } from './strokeList';

/** Returns the batch of `stroke` that starts at `startIndex`. */
export function createAppendEdit(
  { backgroundId, ...stroke }: SurfaceStroke,
  startIndex: number,
): StrokeAppend {
  const points = stroke.points.slice(startIndex, startIndex + MAX_POINTS_PER_BATCH);
  return { action: 'append', stroke: { ...stroke, points }, startIndex, backgroundId };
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
  const strokes: SurfaceStroke[] = [];
  const edits: StrokeEdit[] = [];
  sync.strokeIds.forEach((strokeId, strokeIndex) => {
    const stroke = strokesById.get(strokeId);
    const pointCount = sync.pointCounts?.[strokeIndex] ?? 0;
    if (!stroke) {
      edits.push({ action: 'undo', strokeId });
    } else {
      strokes.push(stroke);
      for (let index = pointCount; index < stroke.points.length; index += MAX_POINTS_PER_BATCH) {
        edits.push(createAppendEdit(stroke, index));
      }
    }
  });
  return { strokes, edits };
}
