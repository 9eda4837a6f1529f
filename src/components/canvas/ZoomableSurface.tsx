import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { fitContent, type Size } from '../../../common/annotation/coordinates';

import { type TouchHandlers, useSurfaceGestures } from './useSurfaceGestures';
import { NO_ZOOM, translateZoom } from './zoomGeometry';

interface ZoomableSurfaceProps {
  label: string;
  aspectRatio: number;
  touchHandlers: TouchHandlers | null;
  /** `size` is that of the letterboxed content, before zooming. */
  renderContent(size: Size): ReactNode;
}

/** Letterboxes its content, lets the user zoom it, and maps touches onto it. */
export function ZoomableSurface({
  label,
  aspectRatio,
  touchHandlers,
  renderContent,
}: ZoomableSurfaceProps): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const bounds = useMemo(
    () => ({ viewport, content: fitContent({ width: aspectRatio, height: 1 }, viewport) }),
    [aspectRatio, viewport],
  );
  const zoom = useSharedValue(NO_ZOOM);
  const gesture = useSurfaceGestures(zoom, bounds, touchHandlers);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // Brings the content back within its edges after a rotation.
  useEffect(() => zoom.set(translateZoom(zoom.get(), { x: 0, y: 0 }, bounds)), [zoom, bounds]);

  const { x: left, y: top, width, height } = bounds.content;
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        {width > 0 && (
          <Animated.View
            accessible
            role="img"
            aria-label={label}
            style={[styles.content, { left, top, width, height }, zoomStyle]}
          >
            {renderContent(bounds.content)}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', pointerEvents: 'box-only' },
});
