import { useEffect } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../../common/annotation/coordinates';
import type { Point } from '../../../common/protocol/strokes';
import { useServices } from '../../contexts/ServicesContext';
import type { TouchHandlers } from '../canvas/useSurfaceGestures';

/** Returns the handlers that send touches to the display, or null unless `isEnabled`. */
export function useRemoteControl(isEnabled: boolean): TouchHandlers | null {
  const { remotePointer } = useServices();
  useEffect(() => () => remotePointer.cancelTouch(), [remotePointer, isEnabled]);
  if (!isEnabled) {
    return null;
  }

  const beginTouch = (point: Point, contentSize: Size): void =>
    remotePointer.beginTouch(point, contentSize);
  const moveTouch = (point: Point): void => remotePointer.moveTouch(point);
  const endTouch = (): void => remotePointer.endTouch();
  const cancelTouch = (): void => remotePointer.cancelTouch();
  const scrollContent = (point: Point, translation: Point): void =>
    remotePointer.scrollContent(point, translation);

  return {
    onBegin: (point, contentSize) => {
      'worklet';
      scheduleOnRN(beginTouch, point, contentSize);
    },
    onMove: point => {
      'worklet';
      scheduleOnRN(moveTouch, point);
    },
    onEnd: () => {
      'worklet';
      scheduleOnRN(endTouch);
    },
    onCancel: () => {
      'worklet';
      scheduleOnRN(cancelTouch);
    },
    onScroll: (point, translation) => {
      'worklet';
      scheduleOnRN(scrollContent, point, translation);
    },
  };
}
