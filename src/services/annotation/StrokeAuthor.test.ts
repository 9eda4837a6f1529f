import { createStrokeSync } from '../../../common/annotation/strokeSync';
import {
  createPoint,
  createPoints,
  createStroke,
  DISPLAY,
  PEN,
  WHITEBOARD,
} from '../../../common/annotation/testing/strokes';
import {
  MAX_PHONE_MESSAGES_PER_SECOND,
  MAX_POINTS_PER_BATCH,
  MAX_POINTS_PER_STROKE,
} from '../../../common/protocol/limits';

import { createAuthor } from './testing/createAuthor';

let author;
let payloads;

function beginStroke(pointCount, surface = DISPLAY) {
  const [origin, ...laterPoints] = createPoints(pointCount);
  author.beginStroke(PEN, surface, origin);
  laterPoints.forEach(point => author.extendStroke(point));
}

function drawStroke(surface) {
  beginStroke(2, surface);
  author.finishStroke();
  return author.getStrokes().at(-1);
}

function getBatchSizes() {
  return payloads.map(({ stroke }) => stroke.points.length);
}

beforeEach(() => {
  jest.useFakeTimers();
  ({ author, payloads } = createAuthor());
});

describe('batching', () => {
  test('sends the first point at once, and no other for 49 ms', () => {
    beginStroke(4);
    expect(getBatchSizes()).toEqual([1]);
    jest.advanceTimersByTime(49);
    expect(getBatchSizes()).toEqual([1]);
  });

  test('sends the new points every 50 ms', () => {
    beginStroke(1);
    for (let index = 1; index <= 15; index++) {
      author.extendStroke(createPoint(index));
      jest.advanceTimersByTime(10);
    }
    expect(getBatchSizes()).toEqual([1, 5, 5, 5]);
    expect(payloads.map(({ startIndex }) => startIndex)).toEqual([0, 1, 6, 11]);
  });

  test('sends nothing while the finger rests', () => {
    beginStroke(1);
    jest.advanceTimersByTime(500);
    expect(getBatchSizes()).toEqual([1]);
  });

  test('sends the remainder on lift and stops its timer', () => {
    beginStroke(3);
    author.finishStroke();
    expect(getBatchSizes()).toEqual([1, 2]);
    expect(payloads[1].finished).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('sends a full batch early', () => {
    beginStroke(MAX_POINTS_PER_BATCH + 5);
    expect(getBatchSizes()).toEqual([1, MAX_POINTS_PER_BATCH]);
  });
});

describe('editing', () => {
  test('emits one change for a stroke, not one per point', () => {
    const onChange = jest.fn();
    author.on('change', onChange);
    beginStroke(500);
    author.finishStroke();
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('continues in a new stroke at the point limit', () => {
    beginStroke(MAX_POINTS_PER_STROKE + 1);
    author.finishStroke();
    const [first, second] = author.getStrokes();
    expect(first.points).toHaveLength(MAX_POINTS_PER_STROKE);
    expect(second.points).toEqual([first.points.at(-1), createPoint(MAX_POINTS_PER_STROKE)]);
  });

  test('undoes the last stroke of the given surface', () => {
    const [first, second, third] = [WHITEBOARD, WHITEBOARD, DISPLAY].map(drawStroke);
    author.undoStroke(WHITEBOARD);
    expect(author.getStrokes()).toEqual([first, third]);
    expect(payloads.at(-1)).toEqual({ action: 'undo', strokeId: second.id });
  });

  test('discards the strokes of one target, including the one in progress', () => {
    const [onDisplay] = [DISPLAY, WHITEBOARD].map(drawStroke);
    beginStroke(2, WHITEBOARD);
    author.discardStrokes('sender');
    author.finishStroke();
    expect(author.getStrokes()).toEqual([onDisplay]);
  });
});

describe('synchronization', () => {
  test('stops sending a refused stroke and reports the refusal', () => {
    const onRefusal = jest.fn();
    author.on('refusal', onRefusal);
    beginStroke(3);
    author.handleSync({ ...createStrokeSync([]), refusal: 'forbidden' });
    author.finishStroke();
    expect(getBatchSizes()).toEqual([1]);
    expect(onRefusal.mock.calls).toEqual([['forbidden']]);
  });

  test("spreads a large repair over several syncs, below the server's rate limit", () => {
    const orphans = Array.from({ length: 500 }, (_, index) => createStroke(`orphan ${index}`));
    author.handleSync(createStrokeSync(orphans));
    jest.advanceTimersByTime(1000);
    expect(payloads.length).toBeLessThan(MAX_PHONE_MESSAGES_PER_SECOND);
    expect(payloads.at(-1)).toEqual({ action: 'request-sync' });
  });

  test('requests no further sync once the copies are equal', () => {
    author.handleSync(createStrokeSync([drawStroke(DISPLAY)]));
    expect(jest.getTimerCount()).toBe(0);
  });
});
