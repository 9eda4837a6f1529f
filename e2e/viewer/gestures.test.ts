import { expect, test } from '../annotation/testing/fixtures';
import { countPixels, INK } from '../annotation/testing/ink';
import { CENTER, COLORS } from '../support/pixels';
import { dragFinger, dragTwoFingers, tapPoint } from '../support/touch';

const START = { x: 120, y: 380 };
const END = { x: 280, y: 380 };

async function expectPanFrom(previousBox, canvas) {
  await expect.poll(async () => (await canvas.readBox()).x - previousBox.x).toBeGreaterThan(100);
}

test('a pinch enlarges the picture', async ({ joinViewer, startSender }) => {
  await startSender('Teacher', COLORS.blue);
  const viewer = await joinViewer('Pupil');
  const initialBox = await viewer.readBox();
  await viewer.zoomIn();
  await expect
    .poll(() => countPixels(viewer.viewport, COLORS.blue))
    .toBeGreaterThan(initialBox.width * initialBox.height);
});

test('a double tap resets the zoom', async ({ joinViewer }) => {
  const viewer = await joinViewer('Pupil');
  const initialBox = await viewer.readBox();
  await viewer.zoomIn();
  await tapPoint(viewer.phone.page, START, 2);
  await expect.poll(() => viewer.readBox()).toEqual(initialBox);
});

test('one finger pans a zoomed picture', async ({ joinViewer }) => {
  const viewer = await joinViewer('Pupil');
  await viewer.zoomIn();
  const zoomedBox = await viewer.readBox();
  await dragFinger(viewer.phone.page, [START, END]);
  await expectPanFrom(zoomedBox, viewer);
});

test('while annotating, one finger draws and does not pan', async ({
  display,
  joinAnnotator,
  startSender,
}) => {
  await startSender('Teacher', COLORS.blue);
  const canvas = await joinAnnotator('Pupil');
  await canvas.zoomIn();
  const zoomedBox = await canvas.readBox();
  await dragFinger(canvas.phone.page, [START, END]);
  await expect.poll(() => countPixels(display.stage, INK.red)).toBeGreaterThan(500);
  expect(await canvas.readBox()).toEqual(zoomedBox);
});

test('while annotating, two fingers zoom and pan and leave no ink', async ({
  display,
  joinAnnotator,
  startSender,
}) => {
  await startSender('Teacher', COLORS.blue);
  const canvas = await joinAnnotator('Pupil');
  await canvas.zoomIn();
  const zoomedBox = await canvas.readBox();
  await dragTwoFingers(canvas.phone.page, START, END);
  await expectPanFrom(zoomedBox, canvas);

  // Signals are ordered, so this dot shows that the display has handled both gestures.
  await canvas.getOption('Yellow').tap();
  await canvas.drawDot(CENTER);
  await expect.poll(() => countPixels(display.stage, INK.yellow)).toBeGreaterThan(50);
  expect(await countPixels(display.stage, INK.red)).toBe(0);
});
