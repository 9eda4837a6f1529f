import { computeLayout } from './layout';

const STAGE = { width: 1920, height: 1000 };
const PORTRAIT = { contentSize: { width: 1080, height: 2400 } };
const LANDSCAPE = { contentSize: { width: 2400, height: 1080 } };

function countColumns(shares) {
  return new Set(computeLayout(shares, STAGE).map(({ caption }) => caption.x)).size;
}

test('one sender fills the height above the caption', () => {
  const [{ content, caption }] = computeLayout([PORTRAIT], STAGE);
  expect(content.height + caption.height).toBeCloseTo(STAGE.height);
  expect(content.width / content.height).toBeCloseTo(1080 / 2400);
});

test('two senders are side by side, also in landscape', () => {
  expect(countColumns([LANDSCAPE, LANDSCAPE])).toBe(2);
});

test('four portrait senders form a row', () => {
  expect(countColumns(Array(4).fill(PORTRAIT))).toBe(4);
});

test('three landscape senders form a grid', () => {
  expect(countColumns(Array(3).fill(LANDSCAPE))).toBe(2);
});
