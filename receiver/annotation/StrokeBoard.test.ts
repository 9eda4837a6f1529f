import {
  MAX_POINTS_PER_DISPLAY,
  MAX_POINTS_PER_STROKE,
  MAX_STROKES_PER_AUTHOR,
} from '../../common/protocol/limits';
import { createStroke } from '../testing/factories';

import { StrokeBoard } from './StrokeBoard';

function createBoard() {
  const syncs = [];
  const findRefusal = jest.fn(() => null);
  const onAppend = jest.fn();
  const board = new StrokeBoard({
    isModerator: authorId => authorId === 'teacher',
    findRefusal,
    sendSync: (to, sync) => syncs.push({ to, ...sync }),
    onAppend,
    onRemove: jest.fn(),
  });
  return {
    board,
    syncs,
    findRefusal,
    onAppend,
    appendPoint: (authorId, id, startIndex = 0) =>
      board.handlePayload(authorId, { action: 'append', stroke: createStroke(id), startIndex }),
    restorePoints: (authorId, id, count) =>
      board.restoreStrokes([
        createStroke(id, { authorId, points: Array(count).fill({ x: 0, y: 0 }) }),
      ]),
    listIds: () => board.getDisplayStrokes().map(({ id }) => id),
  };
}

test('draws a batch that arrives twice once', () => {
  const { appendPoint, onAppend } = createBoard();
  appendPoint('pupil', 'first');
  appendPoint('pupil', 'first');
  expect(onAppend).toHaveBeenCalledTimes(1);
});

test('answers a batch that follows a gap with a sync', () => {
  const { appendPoint, syncs } = createBoard();
  appendPoint('pupil', 'first');
  appendPoint('pupil', 'first', 5);
  expect(syncs).toMatchObject([{ to: 'pupil', strokeIds: ['first'], pointCounts: [1] }]);
});

test.each([
  { action: 'undo', strokeId: 'first' },
  { action: 'clear', target: 'display' },
])("$action does not remove another author's stroke", payload => {
  const { board, appendPoint, listIds } = createBoard();
  appendPoint('teacher', 'first');
  board.handlePayload('pupil', payload);
  expect(listIds()).toEqual(['first']);
});

test.each(['display', 'sender'])("a moderator's clear of %s removes others' strokes", target => {
  const { board, appendPoint, listIds, syncs } = createBoard();
  appendPoint('pupil', 'first');
  board.handlePayload('teacher', { action: 'clear', target });
  expect(listIds()).toEqual([]);
  expect(syncs).toMatchObject([{ to: 'pupil', strokeIds: [] }]);
});

test('reports a refused stroke once', () => {
  const { appendPoint, findRefusal, syncs } = createBoard();
  findRefusal.mockReturnValue('forbidden');
  appendPoint('pupil', 'first');
  appendPoint('pupil', 'first', 1);
  expect(syncs).toMatchObject([{ strokeIds: [], refusal: 'forbidden' }]);
});

test('removes the whole of a stroke that exceeds the point limit', () => {
  const { appendPoint, restorePoints, syncs } = createBoard();
  restorePoints('pupil', 'first', MAX_POINTS_PER_STROKE);
  appendPoint('pupil', 'first', MAX_POINTS_PER_STROKE);
  expect(syncs).toMatchObject([{ strokeIds: [], refusal: 'limit_reached' }]);
});

test("refuses a stroke above the author's limit", () => {
  const { appendPoint, listIds, syncs } = createBoard();
  for (let index = 0; index <= MAX_STROKES_PER_AUTHOR; index++) {
    appendPoint('pupil', String(index));
  }
  expect(listIds()).toHaveLength(MAX_STROKES_PER_AUTHOR);
  expect(syncs).toMatchObject([{ refusal: 'limit_reached' }]);
});

test("refuses points above the display's limit until an undo frees some", () => {
  const { board, appendPoint, restorePoints, listIds } = createBoard();
  restorePoints('teacher', 'first', MAX_POINTS_PER_DISPLAY);
  appendPoint('pupil', 'refused');
  board.handlePayload('teacher', { action: 'undo', strokeId: 'first' });
  appendPoint('pupil', 'accepted');
  expect(listIds()).toEqual(['accepted']);
});
