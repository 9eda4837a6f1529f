import type { Size } from '../../common/annotation/coordinates';
import { createCanvasContext, resizeCanvas } from '../stage/mediaElements';

import type { AuthoredStroke } from './authoredStroke';
import { drawStroke } from './drawStroke';
import { type Tile, TILE_SIZE, TileIndex } from './TileIndex';

/**
 * Splits `strokes` into groups that are drawn in isolation: consecutive ink of one author, followed
 * by every later eraser of that author.
 */
function groupStrokes(strokes: AuthoredStroke[]): AuthoredStroke[][] {
  const groups: AuthoredStroke[][] = [];
  for (const stroke of strokes) {
    const isOwnGroup = (group: AuthoredStroke[]): boolean => group[0]?.authorId === stroke.authorId;
    const lastGroup = groups.at(-1);
    if (stroke.tool === 'eraser') {
      groups.filter(isOwnGroup).forEach(group => group.push(stroke));
    } else if (lastGroup && isOwnGroup(lastGroup)) {
      lastGroup.push(stroke);
    } else {
      groups.push([stroke]);
    }
  }
  return groups;
}

function clipToTile(context: CanvasRenderingContext2D, { x, y }: Tile): void {
  context.beginPath();
  context.rect(x, y, TILE_SIZE, TILE_SIZE);
  context.clip();
}

/**
 * The finished strokes and the erasers of all authors, on one canvas. New ink is drawn on top.
 * An eraser or an undo repaints at most the tiles that it touches.
 */
export class StrokeCache {
  readonly context = createCanvasContext();

  private readonly scratch = createCanvasContext();
  private readonly dirtyTiles = new Set<Tile>();
  private index = new TileIndex({ width: 0, height: 0 });

  constructor() {
    resizeCanvas(this.scratch, { width: TILE_SIZE, height: TILE_SIZE });
  }

  get isEmpty(): boolean {
    return this.index.strokeCount === 0;
  }

  hasStroke(stroke: AuthoredStroke): boolean {
    return this.index.hasStroke(stroke);
  }

  /** Redraws the whole canvas, by default with the strokes that it holds. */
  reset(size: Size, strokes = this.index.getStrokes()): void {
    resizeCanvas(this.context, size);
    this.index = new TileIndex(size);
    this.dirtyTiles.clear();
    strokes.forEach(stroke => this.putStroke(stroke));
  }

  putStroke(stroke: AuthoredStroke): void {
    const isNew = !this.hasStroke(stroke);
    const changedTiles = this.index.putStroke(stroke);
    if (stroke.tool === 'eraser') {
      changedTiles.forEach(tile => this.eraseInTile(tile, stroke));
    } else if (isNew) {
      drawStroke(this.context, stroke, this.index.size);
    } else {
      changedTiles.forEach(tile => this.dirtyTiles.add(tile));
    }
  }

  removeStroke(stroke: AuthoredStroke): void {
    this.index.removeStroke(stroke).forEach(tile => this.dirtyTiles.add(tile));
  }

  repaintDirtyTiles(): void {
    this.dirtyTiles.forEach(tile => this.repaintTile(tile));
    this.dirtyTiles.clear();
  }

  /** Needs a repaint only where the author's ink shares `tile` with that of others. */
  private eraseInTile(tile: Tile, eraser: AuthoredStroke): void {
    const strokes = this.index.getTileStrokes(tile);
    const inkAuthorIds = new Set(
      strokes.filter(({ tool }) => tool !== 'eraser').map(({ authorId }) => authorId),
    );
    if (!inkAuthorIds.has(eraser.authorId)) {
      return;
    }
    const topStroke = strokes.at(-1);
    if (inkAuthorIds.size === 1 && topStroke?.id === eraser.id) {
      this.context.save();
      clipToTile(this.context, tile);
      drawStroke(this.context, topStroke, this.index.size);
      this.context.restore();
    } else {
      this.dirtyTiles.add(tile);
    }
  }

  private repaintTile(tile: Tile): void {
    const { context, scratch } = this;
    context.save();
    clipToTile(context, tile);
    context.clearRect(tile.x, tile.y, TILE_SIZE, TILE_SIZE);
    scratch.setTransform(1, 0, 0, 1, -tile.x, -tile.y);
    for (const group of groupStrokes(this.index.getTileStrokes(tile))) {
      if (group.some(({ tool }) => tool === 'eraser')) {
        scratch.clearRect(tile.x, tile.y, TILE_SIZE, TILE_SIZE);
        group.forEach(stroke => drawStroke(scratch, stroke, this.index.size));
        context.drawImage(scratch.canvas, tile.x, tile.y);
      } else {
        group.forEach(stroke => drawStroke(context, stroke, this.index.size));
      }
    }
    context.restore();
  }
}
