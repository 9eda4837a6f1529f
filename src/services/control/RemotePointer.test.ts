import type { ControlEvent } from '../../../common/protocol/control';

import { RemotePointer } from './RemotePointer';

const CONTENT_SIZE = { width: 400, height: 200 };
const ORIGIN = { x: 0.5, y: 0.5 };
/** 5 points from `ORIGIN`. */
const NEARBY_POINT = { x: 0.51, y: 0.515 };
const DISTANT_POINT = { x: 0.8, y: 0.2 };

const CLICK = [
  { type: 'down', ...ORIGIN },
  { type: 'up', ...ORIGIN },
];
const DRAG_START = [
  { type: 'down', ...ORIGIN },
  { type: 'move', ...DISTANT_POINT },
];
const DRAG = [...DRAG_START, { type: 'up', ...DISTANT_POINT }];

function startTouch(contentSize = CONTENT_SIZE) {
  const events: ControlEvent[] = [];
  const pointer = new RemotePointer(event => events.push(event));
  pointer.beginTouch(ORIGIN, contentSize);
  return { pointer, events };
}

jest.useFakeTimers();

test.each([50, 1000])('a drifting touch of %i ms clicks where it began', durationMs => {
  const { pointer, events } = startTouch();
  jest.advanceTimersByTime(durationMs);
  pointer.moveTouch(NEARBY_POINT);

  pointer.endTouch();

  expect(events).toMatchObject(CLICK);
});

test('zooming allows a shorter drag', () => {
  const { pointer, events } = startTouch({ width: 1200, height: 600 });
  pointer.moveTouch(NEARBY_POINT);

  pointer.endTouch();

  expect(events.at(-1)).toMatchObject({ type: 'up', ...NEARBY_POINT });
});

test('a drag presses where it began, while the finger is still down', () => {
  const { pointer, events } = startTouch();
  jest.advanceTimersByTime(200);

  pointer.moveTouch(DISTANT_POINT);
  jest.runAllTimers();

  expect(events).toMatchObject(DRAG_START);
});

test('a swipe that ends at once is still a whole drag', () => {
  const { pointer, events } = startTouch();
  pointer.moveTouch(DISTANT_POINT);

  pointer.endTouch();

  expect(events).toMatchObject(DRAG);
});

test.each([
  ['has rested for a second', 1000, NEARBY_POINT],
  ['has just begun to move', 50, DISTANT_POINT],
])('cancelling a touch that %s sends nothing', (_, durationMs, position) => {
  const { pointer, events } = startTouch();
  jest.advanceTimersByTime(durationMs);
  pointer.moveTouch(position);

  pointer.cancelTouch();
  pointer.moveTouch(DISTANT_POINT);
  pointer.endTouch();

  expect(events).toEqual([]);
});

test('cancelling a drag releases the button', () => {
  const { pointer, events } = startTouch();
  jest.advanceTimersByTime(200);
  pointer.moveTouch(DISTANT_POINT);

  pointer.cancelTouch();

  expect(events).toMatchObject(DRAG);
});

test('fingers that move up and right scroll down and left', () => {
  const { pointer, events } = startTouch();

  pointer.scrollContent(ORIGIN, { x: 0.1, y: -0.2 });

  expect(events).toMatchObject([{ type: 'scroll', ...ORIGIN, deltaX: -0.1, deltaY: 0.2 }]);
});
