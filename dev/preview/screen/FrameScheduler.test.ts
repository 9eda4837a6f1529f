import { FrameScheduler } from './FrameScheduler';

function createScheduler({ throttlesChanges = false } = {}) {
  const startTime = performance.now();
  const frameTimes = [];
  const scheduler = new FrameScheduler({
    framesPerSecond: 4,
    throttlesChanges,
    emitFrame: () => frameTimes.push(performance.now() - startTime),
  });
  scheduler.handleChange();
  return { scheduler, frameTimes };
}

beforeEach(() => jest.useFakeTimers());

test('repeats a frame at the frame rate for a second, then twice a second', () => {
  const { frameTimes } = createScheduler();

  jest.advanceTimersByTime(2000);

  expect(frameTimes).toEqual([0, 250, 500, 750, 1000, 1500, 2000]);
});

test('puts no repeat ahead of a slightly late change while the screen is moving', () => {
  const { scheduler, frameTimes } = createScheduler();
  jest.advanceTimersByTime(240);
  scheduler.handleChange();

  jest.advanceTimersByTime(260);
  scheduler.handleChange();

  expect(frameTimes).toEqual([0, 240, 500]);
});

test('repeats at the frame rate once the motion has stopped', () => {
  const { scheduler, frameTimes } = createScheduler();
  jest.advanceTimersByTime(100);
  scheduler.handleChange();

  jest.advanceTimersByTime(600);

  expect(frameTimes).toEqual([0, 100, 385, 635]);
});

test('emits every change at once without throttling', () => {
  const { scheduler, frameTimes } = createScheduler();
  jest.advanceTimersByTime(10);

  scheduler.handleChange();

  expect(frameTimes).toEqual([0, 10]);
});

test('delays a change until the frame interval has passed with throttling', () => {
  const { scheduler, frameTimes } = createScheduler({ throttlesChanges: true });
  jest.advanceTimersByTime(10);

  scheduler.handleChange();
  jest.advanceTimersByTime(240);

  expect(frameTimes).toEqual([0, 250]);
});

test('emits nothing after stop', () => {
  const { scheduler, frameTimes } = createScheduler();

  scheduler.stop();
  jest.advanceTimersByTime(2000);

  expect(frameTimes).toEqual([0]);
});
