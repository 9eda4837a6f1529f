import * as v from 'valibot';

import type { Point } from '../../common/protocol/strokes';
import type { AuthoredStroke } from '../annotation/authoredStroke';

import { type KeyValueStorage, readJson, writeJson } from './jsonStorage';

const STORAGE_KEY = 'chalkbeam.strokes';
const VERSION = 1;

// As flat integers, `MAX_POINTS_PER_DISPLAY` points take about 5 MB, which is the usual quota.
const COORDINATE_SCALE = 10_000;

const storedStrokesSchema = v.object({
  version: v.literal(VERSION),
  sessionId: v.string(),
  strokes: v.array(
    v.object({
      authorId: v.string(),
      id: v.string(),
      tool: v.picklist(['pen', 'highlighter', 'eraser']),
      color: v.string(),
      width: v.picklist([2, 4, 8]),
      coordinates: v.array(v.number()),
    }),
  ),
});

function encodePoints(points: Point[]): number[] {
  return points.flatMap(({ x, y }) => [x, y]).map(value => Math.round(value * COORDINATE_SCALE));
}

function decodePoints(coordinates: number[]): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => {
    const [x = 0, y = 0] = coordinates.slice(index * 2, index * 2 + 2);
    return { x: x / COORDINATE_SCALE, y: y / COORDINATE_SCALE };
  });
}

export function saveDisplayStrokes(
  storage: KeyValueStorage,
  sessionId: string,
  displayStrokes: AuthoredStroke[],
): void {
  const strokes = displayStrokes.map(({ authorId, id, tool, color, width, points }) => ({
    authorId,
    id,
    tool,
    color,
    width,
    coordinates: encodePoints(points),
  }));
  writeJson(storage, STORAGE_KEY, { version: VERSION, sessionId, strokes });
}

/** Removes the stored strokes, and returns them if they belong to `sessionId`. */
export function takeDisplayStrokes(storage: KeyValueStorage, sessionId: string): AuthoredStroke[] {
  const stored = readJson(storage, STORAGE_KEY, storedStrokesSchema);
  storage.removeItem(STORAGE_KEY);
  if (stored?.sessionId !== sessionId) {
    return [];
  }
  return stored.strokes.map(({ coordinates, ...stroke }) => ({
    ...stroke,
    target: 'display',
    points: decodePoints(coordinates),
  }));
}
