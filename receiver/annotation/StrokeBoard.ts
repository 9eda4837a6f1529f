import { applyStrokeEdit, type StrokeList } from '../../common/annotation/strokeList';
import { createStrokeSync } from '../../common/annotation/strokeSync';
import {
  MAX_POINTS_PER_DISPLAY,
  MAX_POINTS_PER_STROKE,
  MAX_STROKES_PER_AUTHOR,
} from '../../common/protocol/limits';
import type {
  StrokeAppend,
  StrokePayload,
  StrokeRefusal,
  StrokeSync,
  StrokeTarget,
} from '../../common/protocol/strokes';

import type { AuthoredStroke } from './authoredStroke';

export interface StrokeBoardCallbacks {
  isModerator(authorId: string): boolean;
  /** Returns why `authorId` may not draw `edit`, apart from the size limits. */
  findRefusal(authorId: string, edit: StrokeAppend): StrokeRefusal | null;
  sendSync(authorId: string, sync: StrokeSync): void;
  onAppend(stroke: AuthoredStroke, isFinished: boolean): void;
  onRemove(strokes: AuthoredStroke[]): void;
}

/** The display's copy of every author's strokes, which is the authoritative one. */
export class StrokeBoard {
  private readonly strokesByAuthor = new Map<string, StrokeList>();
  private readonly refusedStrokeIds = new Map<string, string>();
  private pointCount = 0;

  constructor(private readonly callbacks: StrokeBoardCallbacks) {}

  getAuthorStrokes(authorId: string): AuthoredStroke[] {
    return this.getList(authorId).map(stroke => ({ ...stroke, authorId }));
  }

  getDisplayStrokes(): AuthoredStroke[] {
    return [...this.strokesByAuthor.keys()]
      .flatMap(authorId => this.getAuthorStrokes(authorId))
      .filter(({ target }) => target === 'display');
  }

  restoreStrokes(strokes: AuthoredStroke[]): void {
    for (const stroke of strokes) {
      this.strokesByAuthor.set(stroke.authorId, [...this.getList(stroke.authorId), stroke]);
      this.pointCount += stroke.points.length;
      this.callbacks.onAppend(stroke, true);
    }
  }

  handlePayload(authorId: string, payload: StrokePayload): void {
    if (payload.action === 'append') {
      this.appendBatch(authorId, payload);
    } else if (payload.action === 'request-sync') {
      this.sendSync(authorId);
    } else if (payload.action !== 'sync') {
      this.retainStrokes(authorId, applyStrokeEdit(this.getList(authorId), payload));
      if (payload.action === 'clear' && this.callbacks.isModerator(authorId)) {
        this.removeStrokes(otherId => otherId !== authorId);
      }
    }
  }

  /** Removes the strokes that match `predicate`, and syncs each author who lost one. */
  removeStrokes(predicate: (authorId: string, target: StrokeTarget) => boolean): void {
    for (const [authorId, strokes] of this.strokesByAuthor) {
      const retained = strokes.filter(({ target }) => !predicate(authorId, target));
      if (retained.length < strokes.length) {
        this.retainStrokes(authorId, retained);
        this.sendSync(authorId);
      }
    }
  }

  /** Drops all state of the authors who match `predicate`, without a sync. */
  removeAuthors(predicate: (authorId: string) => boolean): void {
    const authorIds = [...this.strokesByAuthor.keys(), ...this.refusedStrokeIds.keys()];
    for (const authorId of authorIds.filter(predicate)) {
      this.retainStrokes(authorId, []);
      this.strokesByAuthor.delete(authorId);
      this.refusedStrokeIds.delete(authorId);
    }
  }

  private appendBatch(authorId: string, edit: StrokeAppend): void {
    const strokeId = edit.stroke.id;
    if (this.refusedStrokeIds.get(authorId) === strokeId) {
      return;
    }
    const strokes = this.getList(authorId);
    const existingPointCount = strokes.find(({ id }) => id === strokeId)?.points.length ?? 0;
    if (edit.startIndex > existingPointCount) {
      this.sendSync(authorId);
      return;
    }
    const updated = applyStrokeEdit(strokes, edit);
    const stroke = updated.find(({ id }) => id === strokeId);
    if (!stroke) {
      return;
    }
    const addedCount = stroke.points.length - existingPointCount;
    const exceedsLimit =
      stroke.points.length > MAX_POINTS_PER_STROKE ||
      updated.length > MAX_STROKES_PER_AUTHOR ||
      this.pointCount + addedCount > MAX_POINTS_PER_DISPLAY;
    const refusal = exceedsLimit ? 'limit_reached' : this.callbacks.findRefusal(authorId, edit);
    if (refusal && addedCount > 0) {
      this.refuseStroke(authorId, strokeId, refusal);
    } else if (addedCount > 0 || edit.finished) {
      this.strokesByAuthor.set(authorId, updated);
      this.pointCount += addedCount;
      this.callbacks.onAppend({ ...stroke, authorId }, edit.finished ?? false);
    }
  }

  /** Removes the accepted part too: after a sync that listed it, the author would keep the whole. */
  private refuseStroke(authorId: string, strokeId: string, refusal: StrokeRefusal): void {
    this.refusedStrokeIds.set(authorId, strokeId);
    this.handlePayload(authorId, { action: 'undo', strokeId });
    this.sendSync(authorId, refusal);
  }

  private retainStrokes(authorId: string, retained: StrokeList): void {
    const retainedIds = new Set(retained.map(({ id }) => id));
    const removed = this.getAuthorStrokes(authorId).filter(({ id }) => !retainedIds.has(id));
    this.strokesByAuthor.set(authorId, retained);
    this.pointCount -= removed.reduce((sum, { points }) => sum + points.length, 0);
    this.callbacks.onRemove(removed);
  }

  private sendSync(authorId: string, refusal?: StrokeRefusal): void {
    this.callbacks.sendSync(authorId, { ...createStrokeSync(this.getList(authorId)), refusal });
  }

  private getList(authorId: string): StrokeList {
    return this.strokesByAuthor.get(authorId) ?? [];
  }
}
