import type { Rectangle, Size } from '../../../common/annotation/coordinates';
import type { Point } from '../../../common/protocol/strokes';

const MAX_SCALE = 6;

/** `x` and `y` are the offset of the content's center from the viewport's center. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export interface ZoomBounds {
  viewport: Size;
  /** The size of the content at scale 1. */
  content: Size;
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(Math.max(offset, -limit), limit);
}

/** Moves the content by `change`, no further than to its edges. */
export function translateZoom(zoom: Zoom, change: Point, { viewport, content }: ZoomBounds): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + change.x, content.width * zoom.scale, viewport.width),
    y: clampOffset(zoom.y + change.y, content.height * zoom.scale, viewport.height),
  };
}

/** Scales the content by `factor` around `focalPoint`, which is in viewport coordinates. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const shift = 1 - scale / zoom.scale;
  const change = {
    x: (focalPoint.x - bounds.viewport.width / 2 - zoom.x) * shift,
    y: (focalPoint.y - bounds.viewport.height / 2 - zoom.y) * shift,
  };
  return translateZoom({ scale, x: zoom.x, y: zoom.y }, change, bounds);
}

/** Returns where the content is in the viewport. */
export function getZoomedRectangle(zoom: Zoom, { viewport, content }: ZoomBounds): Rectangle {
  'worklet';
  const width = content.width * zoom.scale;
  const height = content.height * zoom.scale;
  return {
    x: (viewport.width - width) / 2 + zoom.x,
    y: (viewport.height - height) / 2 + zoom.y,
    width,
    height,
  };
}
