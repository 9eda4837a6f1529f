import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Brush } from '../../../common/annotation/strokeGeometry';
import type { Surface } from '../../../common/annotation/strokeList';
import type { Point } from '../../../common/protocol/strokes';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useStore';
import { StrokeGesture } from '../../services/annotation/StrokeGesture';
import { selectIsDisplayReachable } from '../../store/sessionSelectors';
import type { TouchHandlers } from '../canvas/useSurfaceGestures';

// Long enough for a stroke on the display to come back in its video.
const FADE_DELAY_MS = 600;

/** The stroke under the finger, which lives on the UI thread. */
export interface LiveStroke {
  brush: Brush;
  points: SharedValue<Point[]>;
  /** 1 while drawing. It fades to 0 after the lift. */
  visibility: SharedValue<number>;
  isDrawing: SharedValue<boolean>;
}

interface StrokeInput {
  liveStroke: LiveStroke;
  /** Null while drawing is not possible. */
  touchHandlers: TouchHandlers | null;
}

/**
 * Turns touches into strokes on `surface`. Null disables drawing. Pass `showSurface` while the
 * display does not show `surface`.
 */
export function useStrokeInput(surface: Surface | null, showSurface?: () => void): StrokeInput {
  const { strokeAuthor } = useServices();
  const [gesture] = useState(() => new StrokeGesture(strokeAuthor));
  const brush = useAppSelector(state => state.settings.brush);
  const isEnabled = useAppSelector(selectIsDisplayReachable) && surface !== null;
  const points = useSharedValue<Point[]>([]);
  const visibility = useSharedValue(0);
  const isDrawing = useSharedValue(false);
  const liveStroke = { brush, points, visibility, isDrawing };

  // Ends a stroke whose lift will not be reported.
  useEffect(
    () => () => {
      gesture.cancelTouch();
      isDrawing.set(false);
      visibility.set(0);
    },
    [isEnabled, surface?.backgroundId, gesture, isDrawing, visibility],
  );

  if (!isEnabled) {
    return { liveStroke, touchHandlers: null };
  }

  const beginTouch = (point: Point): void =>
    gesture.beginTouch(point, { brush, surface, showSurface });
  const moveTouch = (point: Point): void => gesture.moveTouch(point);
  const endTouch = (): void => gesture.endTouch();
  const cancelTouch = (): void => gesture.cancelTouch();

  const touchHandlers: TouchHandlers = {
    onBegin: point => {
      'worklet';
      points.set([point]);
      visibility.set(1);
      isDrawing.set(true);
      scheduleOnRN(beginTouch, point);
    },
    onMove: point => {
      'worklet';
      points.set(points.get().concat(point));
      scheduleOnRN(moveTouch, point);
    },
    onEnd: () => {
      'worklet';
      isDrawing.set(false);
      visibility.set(withDelay(FADE_DELAY_MS, withTiming(0)));
      scheduleOnRN(endTouch);
    },
    onCancel: () => {
      'worklet';
      isDrawing.set(false);
      visibility.set(0);
      scheduleOnRN(cancelTouch);
    },
  };
  return { liveStroke, touchHandlers };
}
