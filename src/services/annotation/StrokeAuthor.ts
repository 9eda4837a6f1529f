import { EventEmitter } from 'eventemitter3';
import { v4 as createUuid } from 'uuid';

import type { Brush } from '../../../common/annotation/strokeGeometry';
import {
  applyStrokeEdit,
  isOnSurface,
  type StrokeList,
  type Surface,
  type SurfaceStroke,
} from '../../../common/annotation/strokeList';
import { createAppendEdit, reconcileStrokes } from '../../../common/annotation/strokeSync';
import {
  MAX_POINTS_PER_BATCH,
  MAX_POINTS_PER_STROKE,
  STROKE_BATCH_INTERVAL_MS,
} from '../../../common/protocol/limits';
import type {
  Point,
  StrokeEdit,
  StrokePayload,
  StrokeRefusal,
  StrokeSync,
} from '../../../common/protocol/strokes';

// Keeps a large repair below the server's limit on messages per second.
const MAX_EDITS_PER_SYNC = 100;
const REPEAT_SYNC_DELAY_MS = 1000;

interface StrokeAuthorEvents {
  /** The finished strokes changed. */
  change: () => void;
  refusal: (refusal: StrokeRefusal) => void;
}

/** The stroke in progress. */
interface Draft {
  stroke: SurfaceStroke;
  sentPointCount: number;
  batchTimer: ReturnType<typeof setInterval>;
}

/** Holds this phone's strokes, and keeps the receiver's copy equal to them. */
export class StrokeAuthor extends EventEmitter<StrokeAuthorEvents> {
  private strokes: StrokeList = [];
  private draft: Draft | null = null;
  private syncTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sendPayload: (payload: StrokePayload) => void) {
    super();
  }

  /** Returns the finished strokes. */
  getStrokes(): StrokeList {
    return this.strokes;
  }

  beginStroke(brush: Brush, surface: Surface, point: Point): void {
    this.finishStroke();
    const draft: Draft = {
      stroke: { id: createUuid(), ...brush, ...surface, points: [point] },
      sentPointCount: 0,
      batchTimer: setInterval(() => this.sendBatch(draft), STROKE_BATCH_INTERVAL_MS),
    };
    this.draft = draft;
    this.sendBatch(draft);
  }

  extendStroke(point: Point): void {
    const { draft } = this;
    if (!draft) {
      return;
    }
    const pointCount = draft.stroke.points.push(point);
    if (pointCount === MAX_POINTS_PER_STROKE) {
      const { tool, color, width, target, backgroundId } = draft.stroke;
      this.beginStroke({ tool, color, width }, { target, backgroundId }, point);
    } else if (pointCount - draft.sentPointCount === MAX_POINTS_PER_BATCH) {
      this.sendBatch(draft);
    }
  }

  finishStroke(): void {
    const draft = this.takeDraft();
    if (draft) {
      this.sendPayload({ ...createAppendEdit(draft.stroke, draft.sentPointCount), finished: true });
      this.setStrokes([...this.strokes, draft.stroke]);
    }
  }

  cancelStroke(): void {
    const draft = this.takeDraft();
    if (draft) {
      this.sendPayload({ action: 'undo', strokeId: draft.stroke.id });
    }
  }

  undoStroke(surface: Surface): void {
    const lastStroke = this.strokes.filter(stroke => isOnSurface(stroke, surface)).at(-1);
    if (lastStroke) {
      this.publishEdit({ action: 'undo', strokeId: lastStroke.id });
    }
  }

  clearSurface(surface: Surface): void {
    this.finishStroke();
    this.publishEdit({ action: 'clear', ...surface });
  }

  requestSync(): void {
    this.sendPayload({ action: 'request-sync' });
  }

  handleSync(sync: StrokeSync): void {
    const draftStroke = this.draft?.stroke;
    const localStrokes = draftStroke ? [...this.strokes, draftStroke] : this.strokes;
    const { strokes, edits } = reconcileStrokes(localStrokes, sync);
    if (draftStroke && !strokes.includes(draftStroke)) {
      this.takeDraft();
    }
    this.setStrokes(strokes.filter(stroke => stroke !== this.draft?.stroke));
    edits.slice(0, MAX_EDITS_PER_SYNC).forEach(edit => this.sendPayload(edit));

    // A dropped stroke may have been in flight, so the copies are compared until they agree.
    // A sync that agrees may be as old as that stroke, so it does not cancel the next comparison.
    if (edits.length > 0 || strokes.length < localStrokes.length) {
      clearTimeout(this.syncTimer);
      this.syncTimer = setTimeout(() => this.requestSync(), REPEAT_SYNC_DELAY_MS);
    }
    if (sync.refusal) {
      this.emit('refusal', sync.refusal);
    }
  }

  /** Drops the local strokes of `target`, which the receiver drops when a share or session ends. */
  discardStrokes(target: Surface['target']): void {
    if (this.draft?.stroke.target === target) {
      this.takeDraft();
    }
    this.setStrokes(this.strokes.filter(stroke => stroke.target !== target));
  }

  private sendBatch(draft: Draft): void {
    if (draft.sentPointCount < draft.stroke.points.length) {
      this.sendPayload(createAppendEdit(draft.stroke, draft.sentPointCount));
      draft.sentPointCount = draft.stroke.points.length;
    }
  }

  private takeDraft(): Draft | null {
    const { draft } = this;
    clearInterval(draft?.batchTimer);
    this.draft = null;
    return draft;
  }

  private publishEdit(edit: StrokeEdit): void {
    this.sendPayload(edit);
    this.setStrokes(applyStrokeEdit(this.strokes, edit));
  }

  private setStrokes(strokes: StrokeList): void {
    this.strokes = strokes;
    this.emit('change');
  }
}
