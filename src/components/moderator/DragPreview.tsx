import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Rectangle } from '../../../common/annotation/coordinates';
import type { Point } from '../../../common/protocol/strokes';

const DRAG_SCALE = 1.05;

interface DragPreviewProps extends PropsWithChildren {
  /** Where the drag started, relative to the parent. */
  origin: Rectangle;
  translation: SharedValue<Point>;
}

/**
 * A copy of the dragged view that follows the finger. The view itself cannot be raised: a change of
 * `zIndex` removes and reinserts the native view, which cancels its gesture.
 */
export function DragPreview({ origin, translation, children }: DragPreviewProps): ReactNode {
  const { x: left, y: top, width, height } = origin;
  const dragStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: DRAG_SCALE }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.preview, { left, top, width, height }, dragStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', pointerEvents: 'none' },
});
