import { useEffect } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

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

  const beginTouch = (point: Point): void => remotePointer.beginTouch(point);
  const moveTouch = (point: Point): void => remotePointer.moveTouch(point);
  const endTouch = (): void => remotePointer.endTouch();
  const cancelTouch = (): void => remotePointer.cancelTouch();
  const scrollContent = (point: Point, translation: Point): void =>
    remotePointer.scrollContent(point, translation);

  return {
    onBegin: point => {
      'worklet';
      scheduleOnRN(beginTouch, point);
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
