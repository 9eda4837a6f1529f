import { SnapshotHistory } from './SnapshotHistory';

const CELLS_PER_SLIDE = 20;

/** Each `slideIndex` lights a block of cells of its own. */
function createSample(slideIndex, { noise = 0, extraCellCount = 0 } = {}) {
  const start = slideIndex * CELLS_PER_SLIDE;
  const end = start + CELLS_PER_SLIDE + extraCellCount;
  const fingerprint = new Uint8ClampedArray(1200).fill(noise).fill(255, start * 4, end * 4);
  return { width: 90, height: 160, fingerprint, jpeg: new ArrayBuffer(1) };
}

function createHistory() {
  const annotatedIds = new Set();
  const history = new SnapshotHistory(backgroundId => annotatedIds.has(backgroundId));
  const listIds = () => history.listSnapshots(0).map(({ backgroundId }) => backgroundId);
  history.addSample(createSample(0), 0);
  return { history, annotatedIds, listIds, firstId: listIds()[0] };
}

function addTenSlides(history) {
  for (let index = 1; index <= 10; index++) {
    history.addSample(createSample(index), index * 1000);
  }
}

test.each([
  ['codec noise', { noise: 12 }],
  ['a blinking caret', { extraCellCount: 6 }],
])('%s extends the snapshot and updates its picture', (_, change) => {
  const { history, firstId } = createHistory();
  const sample = createSample(0, change);
  history.addSample(sample, 1000);
  expect(history.listSnapshots(1000)).toMatchObject([{ durationMs: 1000 }]);
  expect(history.getJpeg(firstId)).toBe(sample.jpeg);
});

test('without frames a snapshot ages but lasts no longer', () => {
  const { history } = createHistory();
  expect(history.listSnapshots(9000)).toMatchObject([{ ageMs: 9000, durationMs: 0 }]);
});

test('drops the oldest of eleven pictures', () => {
  const { history, listIds, firstId } = createHistory();
  addTenSlides(history);
  expect(listIds()).toHaveLength(10);
  expect(history.getJpeg(firstId)).toBeNull();
});

test('keeps an older picture that has strokes', () => {
  const { history, annotatedIds, listIds, firstId } = createHistory();
  annotatedIds.add(firstId);
  addTenSlides(history);
  expect(listIds()).toHaveLength(11);
});

test('keeps an older picture that stayed for three seconds', () => {
  const { history, listIds, firstId } = createHistory();
  [1000, 2000, 3000].forEach(sampledAt => history.addSample(createSample(0), sampledAt));
  addTenSlides(history);
  expect(listIds()).toContain(firstId);
});

test('a minor change under strokes makes a new snapshot', () => {
  const { history, annotatedIds, listIds, firstId } = createHistory();
  annotatedIds.add(firstId);
  history.addSample(createSample(0, { extraCellCount: 6 }), 1000);
  expect(listIds()).toHaveLength(2);
});

test('a picture that returns becomes the newest, with the same ID', () => {
  const { history, listIds, firstId } = createHistory();
  history.addSample(createSample(1), 1000);
  history.addSample(createSample(0, { noise: 12 }), 2000);
  expect(listIds()).toEqual([expect.any(String), firstId]);
});
