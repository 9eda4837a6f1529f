import { COLORS } from '../support/pixels';

import { expect, test } from './testing/fixtures';
import { expectInkAt, INK } from './testing/ink';
import { waitForSnapshot } from './testing/sampling';

const POINT = { x: 0.4, y: 0.3 };

async function expectInkOnBoth({ content, viewport }, receiverContent, color = INK.red) {
  await expectInkAt(POINT, receiverContent, { color });
  await expectInkAt(POINT, content, { viewport, color });
}

/** Shows a green square around `POINT`, which tells where that spot of the content is drawn. */
async function showMarker({ page }) {
  await page.evaluate(
    ({ point, colors }) => {
      window.phoneSimulator.drawScreen((context, { width, height }) => {
        context.fillStyle = colors.blue;
        context.fillRect(0, 0, width, height);
        context.fillStyle = colors.green;
        context.fillRect(point.x * width - 12, point.y * height - 12, 24, 24);
      });
    },
    { point: POINT, colors: COLORS },
  );
}

test.describe('a stroke on a letterboxed snapshot lands within 0.5%', () => {
  test.beforeEach(async ({ display, presenter }) => {
    await showMarker(presenter.phone);
    await waitForSnapshot(display, COLORS.blue);
    await presenter.openAnnotation();
    await presenter.selectNewestSnapshot();
  });

  test("in portrait, also after the receiver's window is resized", async ({
    display,
    presenter,
    slot,
  }) => {
    await presenter.drawDot(POINT);
    await expectInkOnBoth(presenter, slot);
    await expectInkOnBoth(presenter, slot, COLORS.green);
    await display.page.setViewportSize({ width: 900, height: 1000 });
    await expect.poll(async () => (await slot.boundingBox()).height).toBeGreaterThan(720);
    await expectInkAt(POINT, slot);
  });

  test('in landscape, zoomed 3 times', async ({ presenter, slot }) => {
    await presenter.rotateToLandscape();
    await presenter.zoomIn(POINT);
    await presenter.drawDot(POINT);
    await expectInkOnBoth(presenter, slot);
    await expectInkOnBoth(presenter, slot, COLORS.green);
  });
});

test.describe('a stroke on the letterboxed display lands within 0.5%', () => {
  test('in portrait, zoomed 3 times', async ({ display, joinAnnotator }) => {
    const canvas = await joinAnnotator('Pupil');
    await canvas.zoomIn(POINT);
    await canvas.drawDot(POINT);
    await expectInkOnBoth(canvas, display.stage);
  });

  test("in landscape, after the receiver's window is resized", async ({
    display,
    joinAnnotator,
  }) => {
    const canvas = await joinAnnotator('Pupil');
    await display.page.setViewportSize({ width: 1000, height: 900 });
    await expect.poll(async () => (await canvas.readBox()).height).toBeGreaterThan(280);
    await canvas.rotateToLandscape();
    await canvas.drawDot(POINT);
    // Removes the local copy, which leaves the stroke that comes back in the video.
    await canvas.phone.getButton('Close').tap();
    await expectInkOnBoth(canvas, display.stage);
  });
});

test('a stroke stays on its content when the slot shrinks and moves', async ({
  display,
  whiteboard,
  slot,
  startSender,
}) => {
  await whiteboard.drawDot(POINT);
  await expectInkAt(POINT, slot);
  const fullBox = await slot.boundingBox();

  await startSender('Pupil', COLORS.green);
  await display.runInManagePanel(() =>
    display.getManageEntry('Sharing', 'Teacher').getByRole('radio', { name: '2' }).click(),
  );

  await expect
    .poll(async () => (await slot.boundingBox()).x)
    .toBeGreaterThan(fullBox.x + fullBox.width / 3);
  expect((await slot.boundingBox()).width).toBeLessThan(fullBox.width);
  await expectInkAt(POINT, slot);
});
