import type { Brush } from '../strokeGeometry';
import type { Surface, SurfaceStroke } from '../strokeList';

export const PEN: Brush = { tool: 'pen', color: '#f0263c', width: 4 };
export const DISPLAY: Surface = { target: 'display' };
export const WHITEBOARD: Surface = { target: 'sender', backgroundId: 'whiteboard' };
export const SNAPSHOT: Surface = { target: 'sender', backgroundId: 'snapshot' };

/** Returns a point that differs for each `index` up to 20,000. */
export function createPoint(index: number) {
  return { x: index / 20_000, y: 0.5 };
}

export function createPoints(count: number) {
  return Array.from({ length: count }, (_, index) => createPoint(index));
}

export function createStroke(id: string, pointCount = 1, surface = DISPLAY): SurfaceStroke {
  return { id, ...PEN, ...surface, points: createPoints(pointCount) };
}
