import { Canvas, Path, type PathProps } from '@shopify/react-native-skia';
import { memo, type ReactNode, useEffect } from 'react';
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

interface StrokeCanvasProps {
  size: Size;
  liveStroke: LiveStroke;
  /** Omitted when the finished strokes are part of the video underneath. */
  strokes?: StrokeList;
}

/** A transparent layer of strokes. The live stroke is redrawn without a React render. */
export function StrokeCanvas({ size, liveStroke, strokes }: StrokeCanvasProps): ReactNode {
  const { brush, points, visibility, isDrawing } = liveStroke;
  const { opacity, ...livePaint } = getPaintProps(brush, size);
  const livePath = useDerivedValue(() => createStrokePath(points.get(), size));
  const liveOpacity = useDerivedValue(() => opacity * visibility.get());

  // Once `strokes` holds the lifted stroke, its live copy would draw it twice.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isDrawing.get()) {
        visibility.set(0);
      }
    });
  }, [strokes, brush, isDrawing, visibility]);

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      {strokes?.map(stroke => (
        <FinishedStroke key={stroke.id} stroke={stroke} size={size} />
      ))}
      <Path path={livePath} opacity={liveOpacity} {...livePaint} />
    </Canvas>
  );
}
