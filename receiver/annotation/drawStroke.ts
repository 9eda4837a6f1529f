import type { Size } from '../../common/annotation/coordinates';
import { createStrokePath, getStrokeStyle } from '../../common/annotation/strokeGeometry';
import type { Stroke } from '../../common/protocol/strokes';

/** An eraser removes every pixel of `context` under it. */
export function drawStroke(context: CanvasRenderingContext2D, stroke: Stroke, content: Size): void {
  const { lineWidth, opacity } = getStrokeStyle(stroke, content);
  context.save();
  context.globalCompositeOperation = stroke.tool === 'eraser' ? 'destination-out' : 'source-over';
  context.globalAlpha = opacity;
  context.strokeStyle = stroke.color;
  context.lineWidth = lineWidth;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(createStrokePath(stroke.points, content)));
  context.restore();
}
