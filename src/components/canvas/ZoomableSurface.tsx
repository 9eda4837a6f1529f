import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { fitContent, type Size } from '../../../common/annotation/coordinates';

import { type TouchHandlers, useSurfaceGestures } from './useSurfaceGestures';
import { NO_ZOOM, translateZoom, type Zoom, type ZoomBounds } from './zoomGeometry';

/** Where the content is in the viewport. */
export interface ContentView {
  zoom: SharedValue<Zoom>;
  bounds: ZoomBounds;
}

interface ZoomableSurfaceProps extends PropsWithChildren {
  label: string;
  aspectRatio: number;
  touchHandlers: TouchHandlers | null;
  letterboxColor?: string;
  /** Returns a canvas that covers the viewport and applies the zoom itself. */
  renderCanvas(view: ContentView): ReactNode;
}

/** Letterboxes its content, lets the user zoom it, and maps touches onto it. */
export function ZoomableSurface({
  label,
  aspectRatio,
  touchHandlers,
  letterboxColor,
  renderCanvas,
  children,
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
        style={[styles.viewport, { backgroundColor: letterboxColor }]}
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
            {children}
          </Animated.View>
        )}
        {width > 0 && renderCanvas({ zoom, bounds })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', pointerEvents: 'box-only' },
});
