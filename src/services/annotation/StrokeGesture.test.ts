import { PEN, SNAPSHOT } from '../../../common/annotation/testing/strokes';

import { StrokeGesture } from './StrokeGesture';
import { createAuthor } from './testing/createAuthor';

const ORIGIN = { x: 0.5, y: 0.5 };
const NEAR_POINT = { x: 0.51, y: 0.5 };
const FAR_POINT = { x: 0.7, y: 0.5 };

function beginTouch(showSurface?) {
  const { author, payloads } = createAuthor();
  const gesture = new StrokeGesture(author);
  gesture.beginTouch(ORIGIN, { brush: PEN, surface: SNAPSHOT, showSurface });
  return { author, payloads, gesture, showSurface };
}

beforeEach(() => jest.useFakeTimers());

describe('on a surface that the display shows', () => {
  test('sends the first point at once', () => {
    expect(beginTouch().payloads).toMatchObject([{ stroke: { points: [ORIGIN] } }]);
  });

  test('undoes the first finger of a pinch', () => {
    const { author, payloads, gesture } = beginTouch();
    gesture.cancelTouch();
    expect(payloads.at(-1)).toMatchObject({ action: 'undo' });
    expect(author.getStrokes()).toEqual([]);
  });

  test('keeps a confirmed stroke when a second touch interrupts it', () => {
    const { author, gesture } = beginTouch();
    jest.advanceTimersByTime(150);
    gesture.moveTouch(FAR_POINT);
    gesture.cancelTouch();
    expect(author.getStrokes()).toMatchObject([{ points: [ORIGIN, FAR_POINT] }]);
  });
});

describe('on a private surface', () => {
  test.each([
    ['moves at once', 100, FAR_POINT],
    ['rests', 2000, NEAR_POINT],
  ])('shows nothing for a pinch whose first finger %s', (_, delayMs, point) => {
    const { payloads, gesture, showSurface } = beginTouch(jest.fn());
    jest.advanceTimersByTime(delayMs);
    gesture.moveTouch(point);
    gesture.cancelTouch();
    expect(showSurface).not.toHaveBeenCalled();
    expect(payloads).toEqual([]);
  });

  test('shows the surface and sends every point once the stroke is confirmed', () => {
    const { payloads, gesture, showSurface } = beginTouch(jest.fn());
    gesture.moveTouch(NEAR_POINT);
    jest.advanceTimersByTime(150);
    gesture.moveTouch(FAR_POINT);
    jest.advanceTimersByTime(50);
    expect(showSurface).toHaveBeenCalledTimes(1);
    expect(payloads.flatMap(({ stroke }) => stroke.points)).toEqual([
      ORIGIN,
      NEAR_POINT,
      FAR_POINT,
    ]);
  });

  test('shows the surface for a tap', () => {
    const { author, gesture, showSurface } = beginTouch(jest.fn());
    gesture.endTouch();
    expect(showSurface).toHaveBeenCalledTimes(1);
    expect(author.getStrokes()).toMatchObject([{ points: [ORIGIN] }]);
  });

  test('ignores the rest of a cancelled touch', () => {
    const { payloads, gesture, showSurface } = beginTouch(jest.fn());
    gesture.cancelTouch();
    gesture.moveTouch(FAR_POINT);
    gesture.endTouch();
    expect(showSurface).not.toHaveBeenCalled();
    expect(payloads).toEqual([]);
  });
});
