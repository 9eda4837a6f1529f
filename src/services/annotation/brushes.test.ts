import { PEN } from '../../../common/annotation/testing/strokes';

import { changeBrush } from './brushes';

test.each([
  ['eraser', { color: '#1a73ff' }, 'pen'],
  ['eraser', { width: 8 }, 'eraser'],
  ['highlighter', { color: '#1a73ff' }, 'highlighter'],
  ['pen', { tool: 'eraser' }, 'eraser'],
])('with the %s, choosing %j selects the %s', (tool, change, expectedTool) => {
  expect(changeBrush({ ...PEN, tool }, change)).toEqual({ ...PEN, ...change, tool: expectedTool });
});
