import { selectInitialSnapshot } from './snapshotSelection';

/** `durations` maps each picture, oldest first, to its seconds on screen. The last is still shown. */
function selectPicture(durations, secondsInForeground) {
  const snapshots = Object.entries(durations).map(([backgroundId, seconds], index, entries) => ({
    backgroundId,
    durationMs: seconds * 1000,
    ageMs: entries.slice(index).reduce((sum, entry) => sum + entry[1] * 1000, 0),
  }));
  return selectInitialSnapshot(snapshots, secondsInForeground * 1000)?.backgroundId;
}

test('skips the app switcher', () => {
  expect(selectPicture({ slide: 20, switcher: 2, app: 1 }, 1)).toBe('slide');
});

test('selects the newest picture that stayed for 3 s', () => {
  expect(selectPicture({ firstSlide: 60, secondSlide: 3, app: 1 }, 1)).toBe('secondSlide');
});

test("skips the app's own screen, however long it stayed", () => {
  expect(selectPicture({ slide: 20, switcher: 1, app: 30 }, 30)).toBe('slide');
});

test('counts only the time before the app came to the foreground', () => {
  expect(selectPicture({ slide: 20, app: 11 }, 10)).toBe('slide');
});

test('skips a slow pass through the home screen and the app switcher', () => {
  expect(selectPicture({ slide: 20, home: 2, switcher: 2, app: 1 }, 1)).toBe('slide');
});

test('selects the end of a long scroll, not the picture before it', () => {
  const scroll = { top: 2, upper: 2, lower: 2, bottom: 2 };
  expect(selectPicture({ slide: 20, ...scroll, switcher: 2, app: 1 }, 1)).toBe('bottom');
});

test('falls back to the newest picture', () => {
  expect(selectPicture({ firstFrame: 1, secondFrame: 1, app: 1 }, 1)).toBe('app');
});

test('selects nothing from an empty list', () => {
  expect(selectPicture({}, 1)).toBeUndefined();
});
