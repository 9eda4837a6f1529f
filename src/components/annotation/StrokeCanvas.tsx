import { Canvas, Group, Path, type PathProps } from '@shopify/react-native-skia';
import { memo, type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Size } from '../../../common/annotation/coordinates';
import {
  type Brush,
  createStrokePath,
  getStrokeStyle,
} from '../../../common/annotation/strokeGeometry';
import type { StrokeList } from '../../../common/annotation/strokeList';
import type { Stroke } from '../../../common/protocol/strokes';
import type { ContentView } from '../canvas/ZoomableSurface';
import { getZoomedRectangle } from '../canvas/zoomGeometry';

import type { LiveStroke } from './useStrokeInput';

type PaintProps = Pick<
  PathProps,
  'blendMode' | 'color' | 'strokeCap' | 'strokeJoin' | 'strokeWidth' | 'style'
> & { opacity: number };

function getPaintProps(brush: Brush, size: Size): PaintProps {
  const { lineWidth, opacity } = getStrokeStyle(brush, size);
  return {
    blendMode: brush.tool === 'eraser' ? 'dstOut' : 'srcOver',
    color: brush.color,
    opacity,
    strokeCap: 'round',
    strokeJoin: 'round',
    strokeWidth: lineWidth,
    style: 'stroke',
  };
}

const FinishedStroke = memo(({ stroke, size }: { stroke: Stroke; size: Size }) => (
  <Path path={createStrokePath(stroke.points, size)} {...getPaintProps(stroke, size)} />
));

interface StrokeProps {
  liveStroke: LiveStroke;
  /** Omitted when the finished strokes are part of the video underneath. */
  strokes?: StrokeList;
}

function StrokeLayer({ size, liveStroke, strokes }: StrokeProps & { size: Size }): ReactNode {
  const { brush, points, visibility, isDrawing } = liveStroke;
  const { opacity, ...livePaint } = getPaintProps(brush, size);
  const livePath = useDerivedValue(() => createStrokePath(points.get(), size));
  const liveOpacity = useDerivedValue(() => opacity * visibility.get());

  // Once `strokes` holds the lifted stroke, its live copy would draw it twice. Skia commits after
  // the app does, so outside the canvas this effect would hide the copy too early.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isDrawing.get()) {
        visibility.set(0);
      }
    });
  }, [strokes, brush, isDrawing, visibility]);

  // `layer` keeps the eraser away from the background.
  return (
    <Group layer clip={{ x: 0, y: 0, width: size.width, height: size.height }}>
      {strokes?.map(stroke => (
        <FinishedStroke key={stroke.id} stroke={stroke} size={size} />
      ))}
      <Path path={livePath} opacity={liveOpacity} {...livePaint} />
    </Group>
  );
}

interface StrokeCanvasProps extends StrokeProps, PropsWithChildren {
  view: ContentView;
}

/**
 * Draws strokes over `children`, which are Skia elements. Skia applies the zoom, since a scaled
 * view would be blurred. Neither zooming nor the live stroke causes a React render.
 */
export function StrokeCanvas({ view, children, ...strokeProps }: StrokeCanvasProps): ReactNode {
  const { zoom, bounds } = view;
  const transform = useDerivedValue(() => {
    const { x, y } = getZoomedRectangle(zoom.get(), bounds);
    return [{ translateX: x }, { translateY: y }, { scale: zoom.get().scale }];
  });
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={transform}>
        {children}
        <StrokeLayer size={bounds.content} {...strokeProps} />
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
