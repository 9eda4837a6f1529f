import { formatElapsedTime } from './formatElapsedTime';

test.each([
  [-500, '00:00'],
  [59_999, '00:59'],
  [605_000, '10:05'],
  [3_661_000, '1:01:01'],
])('formats %d ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
