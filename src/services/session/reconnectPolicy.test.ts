import { scheduleRetries } from './reconnectPolicy';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

function startRetries(isImmediate) {
  const events = [];
  const cancelRetries = scheduleRetries({
    isImmediate,
    onAttempt: () => events.push(Date.now()),
    onExhausted: () => events.push({ exhaustedAt: Date.now() }),
  });
  return { events, cancelRetries };
}

test('waits 1, 2, 4 and 8 s between attempts, and gives up within 20 s', () => {
  const { events } = startRetries(false);
  jest.runAllTimers();
  expect(events).toEqual([1000, 3000, 7000, 15_000, { exhaustedAt: 19_000 }]);
});

test('skips only the first delay when immediate', () => {
  const { events } = startRetries(true);
  jest.runAllTimers();
  expect(events).toEqual([0, 2000, 6000, 14_000, { exhaustedAt: 18_000 }]);
});

test('uses up one attempt when every overdue timer fires after a suspension', () => {
  const { events } = startRetries(false);
  jest.runOnlyPendingTimers();
  expect(events).toHaveLength(1);
});

test('does nothing more once cancelled', () => {
  const { events, cancelRetries } = startRetries(false);
  jest.advanceTimersByTime(3000);
  cancelRetries();
  jest.runAllTimers();
  expect(events).toEqual([1000, 3000]);
});
