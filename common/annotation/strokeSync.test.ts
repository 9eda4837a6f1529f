import { MAX_POINTS_PER_BATCH } from '../protocol/limits';

import { applyStrokeEdit } from './strokeList';
import { createStrokeSync, reconcileStrokes } from './strokeSync';
import { createStroke } from './testing/strokes';

const FIRST = createStroke('first', 3);
const SECOND = createStroke('second', 3);

test('needs no edit when the copies are equal', () => {
  const result = reconcileStrokes([FIRST, SECOND], createStrokeSync([FIRST, SECOND]));
  expect(result).toEqual({ strokes: [FIRST, SECOND], edits: [] });
});

test('drops a stroke that the receiver does not have', () => {
  const result = reconcileStrokes([FIRST, SECOND], createStrokeSync([SECOND]));
  expect(result).toEqual({ strokes: [SECOND], edits: [] });
});

test('undoes a stroke that only the receiver has', () => {
  const { edits } = reconcileStrokes([FIRST], createStrokeSync([FIRST, SECOND]));
  expect(edits).toEqual([{ action: 'undo', strokeId: 'second' }]);
});

test('resends the missing points in batches within the limit', () => {
  const complete = createStroke('first', MAX_POINTS_PER_BATCH + 10);
  const { edits } = reconcileStrokes([complete], createStrokeSync([FIRST]));
  expect(edits.map(({ stroke }) => stroke.points.length)).toEqual([MAX_POINTS_PER_BATCH, 7]);
  expect(edits.reduce(applyStrokeEdit, [FIRST])).toEqual([complete]);
});
