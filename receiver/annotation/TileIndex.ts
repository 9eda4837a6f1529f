import type { Size } from '../../common/annotation/coordinates';
import { getStrokeStyle } from '../../common/annotation/strokeGeometry';
import type { Point } from '../../common/protocol/strokes';

import { type AuthoredStroke, getStrokeKey } from './authoredStroke';

export const TILE_SIZE = 64;
const SAMPLE_SPACING = 16;

export interface Tile extends Point {
  /** For each stroke that crosses the tile, the range of its points that does. */
  ranges: Map<Entry, { firstIndex: number; lastIndex: number }>;
}

interface Entry {
  stroke: AuthoredStroke;
  order: number;
  tiles: Set<Tile>;
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/**
 * Returns positions along the part of a stroke's path that belongs to `point`. That part is a
 * curve in the middle of a path and a straight line at its ends, so both shapes are sampled.
 */
function sampleSegment(previous: Point, point: Point, next: Point): Point[] {
  const start = interpolatePoint(previous, point, 0.5);
  const end = interpolatePoint(point, next, 0.5);
  const maxDistance = Math.max(getDistance(previous, point), getDistance(point, next));
  const stepCount = Math.ceil(maxDistance / SAMPLE_SPACING);
  if (stepCount <= 1) {
    return [point];
  }
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const fraction = step / stepCount;
    const before = interpolatePoint(start, point, fraction);
    const after = interpolatePoint(point, end, fraction);
    return [before, after, interpolatePoint(before, after, fraction)];
  }).flat();
}

/** A spatial index of the strokes on a canvas of `size` pixels. */
export class TileIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly tiles = new Map<string, Tile>();
  private nextOrder = 0;

  constructor(readonly size: Size) {}

  get strokeCount(): number {
    return this.entries.size;
  }

  hasStroke(stroke: AuthoredStroke): boolean {
    return this.entries.has(getStrokeKey(stroke));
  }

  getStrokes(): AuthoredStroke[] {
    return Array.from(this.entries.values(), ({ stroke }) => stroke);
  }

  /** Returns the parts of the strokes that cross `tile`, in drawing order. */
  getTileStrokes(tile: Tile): AuthoredStroke[] {
    return [...tile.ranges]
      .sort(([first], [second]) => first.order - second.order)
      .map(([{ stroke }, { firstIndex, lastIndex }]) => ({
        ...stroke,
        // The neighbors of a point shape its curve.
        points: stroke.points.slice(Math.max(firstIndex - 1, 0), lastIndex + 2),
      }));
  }

  /** Adds `stroke`, or the new points of a known stroke. Returns the tiles that change. */
  putStroke(stroke: AuthoredStroke): Set<Tile> {
    const existingEntry = this.entries.get(getStrokeKey(stroke));
    const startIndex = existingEntry ? existingEntry.stroke.points.length - 1 : 0;
    const entry = existingEntry ?? { stroke, order: this.nextOrder++, tiles: new Set<Tile>() };
    entry.stroke = stroke;
    this.entries.set(getStrokeKey(stroke), entry);

    const changedTiles = new Set<Tile>();
    for (let index = startIndex; index < stroke.points.length; index++) {
      for (const tile of this.findSegmentTiles(stroke, index)) {
        const firstIndex = tile.ranges.get(entry)?.firstIndex ?? index;
        tile.ranges.set(entry, { firstIndex, lastIndex: index });
        entry.tiles.add(tile);
        changedTiles.add(tile);
      }
    }
    return changedTiles;
  }

  /** Returns the tiles that change. */
  removeStroke(stroke: AuthoredStroke): Set<Tile> {
    const entry = this.entries.get(getStrokeKey(stroke));
    this.entries.delete(getStrokeKey(stroke));
    entry?.tiles.forEach(tile => tile.ranges.delete(entry));
    return entry?.tiles ?? new Set();
  }

  private findSegmentTiles(stroke: AuthoredStroke, index: number): Set<Tile> {
    const [previous, point, next] = [index - 1, index, index + 1]
      .map(pointIndex => stroke.points[pointIndex])
      .map(
        neighbor =>
          neighbor && { x: neighbor.x * this.size.width, y: neighbor.y * this.size.height },
      );
    const positions = point ? sampleSegment(previous ?? point, point, next ?? point) : [];
    // The extra pixel covers antialiasing.
    const radius = (getStrokeStyle(stroke, this.size).lineWidth + SAMPLE_SPACING) / 2 + 1;
    return new Set(positions.flatMap(position => this.findTilesAround(position, radius)));
  }

  private findTilesAround(center: Point, radius: number): Tile[] {
    const left = Math.floor((center.x - radius) / TILE_SIZE) * TILE_SIZE;
    const top = Math.floor((center.y - radius) / TILE_SIZE) * TILE_SIZE;
    const tiles: Tile[] = [];
    for (let x = left; x <= center.x + radius; x += TILE_SIZE) {
      for (let y = top; y <= center.y + radius; y += TILE_SIZE) {
        const key = `${x},${y}`;
        const tile = this.tiles.get(key) ?? { x, y, ranges: new Map() };
        this.tiles.set(key, tile);
        tiles.push(tile);
      }
    }
    return tiles;
  }
}
