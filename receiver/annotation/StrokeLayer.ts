import type { Size } from '../../common/annotation/coordinates';
import { createCanvasContext, resizeCanvas, scaleToLongerSide } from '../stage/mediaElements';

import type { AuthoredStroke } from './authoredStroke';
import { drawStroke } from './drawStroke';
import { StrokeCache } from './StrokeCache';

// CSS scales the canvases, so a slot that moves or resizes needs no redraw.
const CANVAS_LONGER_SIDE = 1920;

// Finishes a stroke whose last batch was lost with its author's connection.
const STROKE_IDLE_TIMEOUT_MS = 3000;

interface ActiveStroke {
  stroke: AuthoredStroke;
  label: HTMLElement;
  idleTimer: ReturnType<typeof setTimeout>;
}

/** Renders the strokes of one surface on two canvases, whatever the number of authors. */
export class StrokeLayer {
  readonly element = document.createElement('div');
  /** Increases with each change of the picture. */
  revision = 0;

  private readonly cache = new StrokeCache();
  private readonly activeContext = createCanvasContext();
  /** The stroke in progress of each author. */
  private readonly activeStrokes = new Map<string, ActiveStroke>();
  private size: Size = { width: 0, height: 0 };
  private isDirty = false;

  constructor() {
    this.element.className = 'stroke-layer';
    this.element.append(this.cache.context.canvas, this.activeContext.canvas);
    this.scheduleRender();
  }

  setAspectRatio(content: Size): void {
    this.size = scaleToLongerSide(content, CANVAS_LONGER_SIDE);
    resizeCanvas(this.activeContext, this.size);
    this.cache.reset(this.size);
    this.scheduleRender();
  }

  replaceStrokes(strokes: AuthoredStroke[]): void {
    this.activeStrokes.forEach((_, authorId) => this.finishStroke(authorId));
    this.cache.reset(this.size, strokes);
    this.scheduleRender();
  }

  /** Shows `stroke` as in progress, labelled with `authorName`. */
  updateStroke(stroke: AuthoredStroke, authorName: string): void {
    const { authorId } = stroke;
    if (this.activeStrokes.get(authorId)?.stroke.id !== stroke.id) {
      this.finishStroke(authorId);
    }
    const active = this.activeStrokes.get(authorId);
    clearTimeout(active?.idleTimer);
    this.activeStrokes.set(authorId, {
      stroke,
      label: active?.label ?? this.addLabel(authorName),
      idleTimer: setTimeout(() => this.finishStroke(authorId), STROKE_IDLE_TIMEOUT_MS),
    });
    if (stroke.tool === 'eraser' || this.cache.hasStroke(stroke)) {
      this.cache.putStroke(stroke);
    }
    this.scheduleRender();
  }

  finishStroke(authorId: string): void {
    const active = this.activeStrokes.get(authorId);
    if (active) {
      this.activeStrokes.delete(authorId);
      clearTimeout(active.idleTimer);
      active.label.remove();
      this.cache.putStroke(active.stroke);
      this.scheduleRender();
    }
  }

  removeStroke(stroke: AuthoredStroke): void {
    this.finishStroke(stroke.authorId);
    this.cache.removeStroke(stroke);
    this.scheduleRender();
  }

  /** Returns the canvases to draw, up to date also in a hidden tab, which has no animation frames. */
  getRenderedCanvases(): HTMLCanvasElement[] {
    this.render();
    return [this.cache.context.canvas, this.activeContext.canvas].filter(({ hidden }) => !hidden);
  }

  private addLabel(authorName: string): HTMLElement {
    const label = document.createElement('bdi');
    label.className = 'name-label';
    label.textContent = authorName;
    return this.element.appendChild(label);
  }

  private scheduleRender(): void {
    this.revision += 1;
    if (!this.isDirty) {
      this.isDirty = true;
      requestAnimationFrame(() => this.render());
    }
  }

  private render(): void {
    if (!this.isDirty) {
      return;
    }
    this.isDirty = false;
    // Even an empty canvas would be blended over each video frame.
    this.cache.context.canvas.hidden = this.cache.isEmpty;
    this.activeContext.canvas.hidden = this.activeStrokes.size === 0;
    this.cache.repaintDirtyTiles();
    if (this.activeStrokes.size > 0) {
      this.drawActiveStrokes();
    }
  }

  private drawActiveStrokes(): void {
    this.activeContext.clearRect(0, 0, this.size.width, this.size.height);
    for (const { stroke, label } of this.activeStrokes.values()) {
      if (!this.cache.hasStroke(stroke)) {
        drawStroke(this.activeContext, stroke, this.size);
      }
      const lastPoint = stroke.points.at(-1);
      label.style.setProperty('--x', String(lastPoint?.x));
      label.style.setProperty('--y', String(lastPoint?.y));
    }
  }
}
