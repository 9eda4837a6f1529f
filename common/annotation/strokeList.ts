import type { Stroke, StrokeAppend, StrokeEdit, StrokeTarget } from '../protocol/strokes';

/** What a stroke is drawn on: the display, or one background of its author's slot. */
export interface Surface {
  target: StrokeTarget;
  backgroundId?: string;
}

export type SurfaceStroke = Stroke & Surface;

/** The strokes of one author, oldest first. The phone and the receiver each hold a copy. */
export type StrokeList = readonly SurfaceStroke[];

export function isOnSurface(stroke: Surface, surface: Surface): boolean {
  return stroke.target === surface.target && stroke.backgroundId === surface.backgroundId;
}

function appendPoints(strokes: StrokeList, edit: StrokeAppend): StrokeList {
  const { stroke, startIndex, backgroundId } = edit;
  const existing = strokes.find(({ id }) => id === stroke.id);
  const pointCount = existing?.points.length ?? 0;
  const followsGap = startIndex > pointCount;
  const newPoints = followsGap ? [] : stroke.points.slice(pointCount - startIndex);
  if (newPoints.length === 0) {
    return strokes;
  }
  if (!existing) {
    return [...strokes, { ...stroke, backgroundId }];
  }
  const extended = { ...existing, points: [...existing.points, ...newPoints] };
  return strokes.map(candidate => (candidate === existing ? extended : candidate));
}

/** An `append` that is a duplicate, or that follows a lost batch, returns `strokes` itself. */
export function applyStrokeEdit(strokes: StrokeList, edit: StrokeEdit): StrokeList {
  switch (edit.action) {
    case 'append':
      return appendPoints(strokes, edit);
    case 'undo':
      return strokes.filter(({ id }) => id !== edit.strokeId);
    case 'clear':
      return strokes.filter(stroke => !isOnSurface(stroke, edit));
  }
}
