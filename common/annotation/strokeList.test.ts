import { applyStrokeEdit } from './strokeList';
import { createAppendEdit } from './strokeSync';
import { createStroke, SNAPSHOT, WHITEBOARD } from './testing/strokes';

test('adds a new stroke on its background, after the others', () => {
  const [first, second] = [createStroke('first'), createStroke('second', 2, WHITEBOARD)];
  expect(applyStrokeEdit([first], createAppendEdit(second, 0))).toEqual([first, second]);
});

test('appends only the new points of an overlapping batch', () => {
  const extended = createStroke('first', 5);
  const strokes = applyStrokeEdit([createStroke('first', 3)], createAppendEdit(extended, 1));
  expect(strokes).toEqual([extended]);
});

test.each([
  ['a duplicate batch', createAppendEdit(createStroke('first', 3), 1)],
  ['a batch after a gap', createAppendEdit(createStroke('first', 6), 4)],
  ['a batch of a stroke whose start was lost', createAppendEdit(createStroke('second', 3), 1)],
])('ignores %s', (_, edit) => {
  const strokes = [createStroke('first', 3)];
  expect(applyStrokeEdit(strokes, edit)).toBe(strokes);
});

test('undo removes the stroke with its ID', () => {
  const strokes = [createStroke('first'), createStroke('second')];
  expect(applyStrokeEdit(strokes, { action: 'undo', strokeId: 'first' })).toEqual([strokes[1]]);
});

test('clear leaves the strokes on other surfaces', () => {
  const others = [createStroke('first'), createStroke('second', 1, SNAPSHOT)];
  const strokes = [...others, createStroke('third', 1, WHITEBOARD)];
  expect(applyStrokeEdit(strokes, { action: 'clear', ...WHITEBOARD })).toEqual(others);
});
