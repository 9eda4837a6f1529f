import type { ControlEvent } from '../../../common/protocol/control';

import { ControlThrottle } from './ControlThrottle';

const MOVE = { type: 'move', x: 0, y: 0, t: 0 } as const;
const SCROLL = { ...MOVE, type: 'scroll', deltaX: -1, deltaY: 2 } as const;

function createThrottle() {
  const events: ControlEvent[] = [];
  return { events, throttle: new ControlThrottle(event => events.push(event)) };
}

jest.useFakeTimers();

test.each([MOVE, SCROLL])('sends 30 of 250 $type events in a second', event => {
  const { throttle, events } = createThrottle();

  for (let index = 0; index < 250; index++) {
    throttle.pushEvent(event);
    jest.advanceTimersByTime(4);
  }

  expect(events).toHaveLength(30);
});

test('sends the first move after a pause at once', () => {
  const { throttle, events } = createThrottle();
  throttle.pushEvent(MOVE);
  jest.runAllTimers();

  throttle.pushEvent({ ...MOVE, x: 1 });

  expect(events).toEqual([MOVE, { ...MOVE, x: 1 }]);
});

test('ends a burst of moves with the latest position', () => {
  const { throttle, events } = createThrottle();

  [0.1, 0.2, 0.3].forEach(x => throttle.pushEvent({ ...MOVE, x }));
  jest.runAllTimers();

  expect(events.map(({ x }) => x)).toEqual([0.1, 0.3]);
});

test('keeps the whole distance of a burst of scrolls', () => {
  const { throttle, events } = createThrottle();

  [SCROLL, SCROLL, SCROLL].forEach(event => throttle.pushEvent(event));
  jest.runAllTimers();

  expect(events).toEqual([SCROLL, { ...SCROLL, deltaX: -2, deltaY: 4 }]);
});

test('sends down and up at once, after the move that precedes them', () => {
  const { throttle, events } = createThrottle();
  const types = ['down', 'move', 'up', 'down', 'up'] as const;

  types.forEach(type => throttle.pushEvent({ ...MOVE, type }));

  expect(events.map(({ type }) => type)).toEqual(types);
});
