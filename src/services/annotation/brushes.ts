import type { Brush } from '../../../common/annotation/strokeGeometry';
import { brushSchema } from '../../../common/protocol/strokes';

export const BRUSH_TOOLS = brushSchema.entries.tool.options;

export const BRUSH_COLORS = [
  { name: 'red', value: '#f0263c' },
  { name: 'yellow', value: '#ffc400' },
  { name: 'green', value: '#12b35a' },
  { name: 'blue', value: '#1a73ff' },
] as const;

export const BRUSH_WIDTHS = [
  { name: 'thin', value: 2 },
  { name: 'medium', value: 4 },
  { name: 'thick', value: 8 },
] as const;

export const DEFAULT_BRUSH: Brush = { tool: 'pen', color: BRUSH_COLORS[0].value, width: 4 };

/** Returns `brush` with `change`. An eraser has no color, so choosing one selects the pen. */
export function changeBrush(brush: Brush, change: Partial<Brush>): Brush {
  const tool = change.color && brush.tool === 'eraser' ? 'pen' : brush.tool;
  return { ...brush, tool, ...change };
}
