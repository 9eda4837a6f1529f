import { createStorage, createStroke } from '../testing/factories';

import { saveDisplayStrokes, takeDisplayStrokes } from './storedStrokes';

const POINTS = [
  { x: 0.1234, y: 1 },
  { x: 0, y: 0.9999 },
];
const STROKES = [createStroke('first', { authorId: 'pupil', points: POINTS })];

test('restores the strokes of the same session exactly', () => {
  const storage = createStorage();
  saveDisplayStrokes(storage, 'session', STROKES);
  expect(takeDisplayStrokes(storage, 'session')).toEqual(STROKES);
});

test('drops the strokes of another session', () => {
  const storage = createStorage();
  saveDisplayStrokes(storage, 'previous', STROKES);
  expect(takeDisplayStrokes(storage, 'session')).toEqual([]);
});

test('restores strokes only once', () => {
  const storage = createStorage();
  saveDisplayStrokes(storage, 'session', STROKES);
  takeDisplayStrokes(storage, 'session');
  expect(takeDisplayStrokes(storage, 'session')).toEqual([]);
});

test('opens the strokes of storage version 1', () => {
  const storage = createStorage();
  storage.setItem(
    'chalkbeam.strokes',
    '{"version":1,"sessionId":"session","strokes":[{"authorId":"pupil","id":"first","tool":"pen",' +
      '"color":"#f0263c","width":4,"coordinates":[1234,10000,0,9999]}]}',
  );
  expect(takeDisplayStrokes(storage, 'session')).toEqual([
    {
      authorId: 'pupil',
      id: 'first',
      tool: 'pen',
      color: '#f0263c',
      width: 4,
      target: 'display',
      points: POINTS,
    },
  ]);
});
