import type { Brush } from '../../../common/annotation/strokeGeometry';
import type { Surface } from '../../../common/annotation/strokeList';
import type { Point } from '../../../common/protocol/strokes';

import type { StrokeAuthor } from './StrokeAuthor';

// The second finger of a pinch lands before the first has exceeded both of these.
const CONFIRMATION_DELAY_MS = 150;
const CONFIRMATION_DISTANCE = 0.03;

export interface StrokeOptions {
  brush: Brush;
  surface: Surface;
  /** Present while `surface` is private. It is called before the first point is sent. */
  showSurface?(): void;
}

interface TentativeTouch extends StrokeOptions {
  phase: 'tentative';
  startedAt: number;
  origin: Point;
  laterPoints: Point[];
}

type GestureState = { phase: 'idle' | 'confirmed' } | TentativeTouch;

/**
 * Tells a stroke from the first finger of a pinch. A tentative touch is sent at once and undone if
 * it is cancelled. On a private surface it is held back, since showing that cannot be undone.
 */
export class StrokeGesture {
  private state: GestureState = { phase: 'idle' };

  constructor(private readonly author: StrokeAuthor) {}

  beginTouch(origin: Point, options: StrokeOptions): void {
    this.cancelTouch();
    this.state = { ...options, phase: 'tentative', startedAt: Date.now(), origin, laterPoints: [] };
    if (!options.showSurface) {
      this.author.beginStroke(options.brush, options.surface, origin);
    }
  }

  moveTouch(point: Point): void {
    this.author.extendStroke(point);
    if (this.state.phase === 'tentative') {
      const { startedAt, origin, laterPoints } = this.state;
      laterPoints.push(point);
      const distance = Math.hypot(point.x - origin.x, point.y - origin.y);
      if (distance >= CONFIRMATION_DISTANCE && Date.now() - startedAt >= CONFIRMATION_DELAY_MS) {
        this.confirmStroke();
      }
    }
  }

  endTouch(): void {
    this.confirmStroke();
    this.author.finishStroke();
    this.state = { phase: 'idle' };
  }

  /** Keeps a confirmed stroke, so that a palm on the screen does not delete it. */
  cancelTouch(): void {
    if (this.state.phase === 'tentative') {
      this.author.cancelStroke();
    } else if (this.state.phase === 'confirmed') {
      this.author.finishStroke();
    }
    this.state = { phase: 'idle' };
  }

  private confirmStroke(): void {
    if (this.state.phase === 'tentative' && this.state.showSurface) {
      const { brush, surface, origin, laterPoints } = this.state;
      this.state.showSurface();
      this.author.beginStroke(brush, surface, origin);
      laterPoints.forEach(point => this.author.extendStroke(point));
    }
    this.state = { phase: 'confirmed' };
  }
}
