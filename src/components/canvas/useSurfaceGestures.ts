import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { containsPoint, normalizePoint, type Size } from '../../../common/annotation/coordinates';
import type { Point } from '../../../common/protocol/strokes';

import {
  getZoomedRectangle,
  NO_ZOOM,
  scaleZoom,
  translateZoom,
  type Zoom,
  type ZoomBounds,
} from './zoomGeometry';

/** Two scrolling fingers drift apart or together by less than this fraction. */
const SCROLL_PINCH_TOLERANCE = 0.2;
const MAX_DOUBLE_TAP_DISTANCE = 30;

/** Worklets that receive one finger's touch, normalized to the content. */
export interface TouchHandlers {
  /** `contentSize` is the size of the zoomed content, in the screen's points. */
  onBegin(point: Point, contentSize: Size): void;
  onMove(point: Point): void;
  onEnd(): void;
  /** A second finger landed, or the system took the touch. */
  onCancel(): void;
  /** When present, two fingers scroll until they pinch. */
  onScroll?(point: Point, translation: Point): void;
}

/** Two fingers zoom and pan. One finger goes to `handlers` or, without them, pans. */
export function useSurfaceGestures(
  zoom: SharedValue<Zoom>,
  bounds: ZoomBounds,
  handlers: TouchHandlers | null,
): ComposedGesture {
  const isTracking = useSharedValue(false);
  const isZooming = useSharedValue(false);

  const cancelTouch = (): void => {
    'worklet';
    if (isTracking.get()) {
      isTracking.set(false);
      handlers?.onCancel();
    }
  };

  const pan = usePanGesture({
    averageTouches: true,
    onTouchesDown: ({ numberOfTouches, changedTouches }) => {
      const touch = changedTouches[0];
      const content = getZoomedRectangle(zoom.get(), bounds);
      cancelTouch();
      if (handlers && touch && numberOfTouches === 1 && containsPoint(content, touch)) {
        isTracking.set(true);
        handlers.onBegin(normalizePoint(touch, content), content);
      }
    },
    onTouchesMove: ({ changedTouches }) => {
      const touch = changedTouches[0];
      if (touch && isTracking.get()) {
        handlers?.onMove(normalizePoint(touch, getZoomedRectangle(zoom.get(), bounds)));
      }
    },
    onTouchesUp: () => {
      if (isTracking.get()) {
        isTracking.set(false);
        handlers?.onEnd();
      }
    },
    onTouchesCancel: cancelTouch,
    onUpdate: event => {
      if (handlers && event.numberOfPointers < 2) {
        return;
      }
      if (handlers?.onScroll && !isZooming.get()) {
        const content = getZoomedRectangle(zoom.get(), bounds);
        const translation = { x: event.changeX / content.width, y: event.changeY / content.height };
        handlers.onScroll(normalizePoint(event, content), translation);
      } else {
        zoom.set(translateZoom(zoom.get(), { x: event.changeX, y: event.changeY }, bounds));
      }
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scale, scaleChange, focalX, focalY }) => {
      if (!handlers?.onScroll || Math.abs(scale - 1) > SCROLL_PINCH_TOLERANCE) {
        isZooming.set(true);
      }
      if (isZooming.get()) {
        zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
      }
    },
    onFinalize: () => isZooming.set(false),
  });

  const doubleTap = useTapGesture({
    enabled: !handlers,
    numberOfTaps: 2,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: () => zoom.set(NO_ZOOM),
  });

  // The midpoint of a pinch stays in place, so two quick pinches would also pass for a double tap.
  return useCompetingGestures(useSimultaneousGestures(pan, pinch), doubleTap);
}
