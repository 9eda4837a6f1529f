import { normalizePoint } from '../../../common/annotation/coordinates';

import { getZoomedRectangle, NO_ZOOM, scaleZoom, translateZoom } from './zoomGeometry';

const BOUNDS = { viewport: { width: 400, height: 600 }, content: { width: 400, height: 200 } };
const CENTER = { x: 200, y: 300 };

test('centers unzoomed content in the viewport', () => {
  expect(getZoomedRectangle(NO_ZOOM, BOUNDS)).toEqual({ x: 0, y: 200, width: 400, height: 200 });
});

test('keeps the content under the focal point while scaling', () => {
  const focalPoint = { x: 100, y: 250 };
  const before = { scale: 4, x: 50, y: -20 };
  const after = scaleZoom(before, 1.25, focalPoint, BOUNDS);
  expect(after.scale).toBe(5);
  expect(normalizePoint(focalPoint, getZoomedRectangle(after, BOUNDS))).toEqual(
    normalizePoint(focalPoint, getZoomedRectangle(before, BOUNDS)),
  );
});

test('scales up to 6 times', () => {
  expect(scaleZoom(NO_ZOOM, 100, CENTER, BOUNDS).scale).toBe(6);
});

test('returns to the letterboxed position when scaled all the way down', () => {
  const zoom = scaleZoom({ scale: 4, x: 300, y: 80 }, 0.01, { x: 10, y: 10 }, BOUNDS);
  expect(getZoomedRectangle(zoom, BOUNDS)).toEqual(getZoomedRectangle(NO_ZOOM, BOUNDS));
});

test('pans no further than the edge of the content', () => {
  const zoom = translateZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: 0 }, BOUNDS);
  expect(getZoomedRectangle(zoom, BOUNDS).x).toBe(0);
});

test('does not pan along an axis on which the content fits', () => {
  const zoom = translateZoom({ scale: 2, x: 0, y: 0 }, { x: 30, y: 30 }, BOUNDS);
  expect(zoom).toEqual({ scale: 2, x: 30, y: 0 });
});
