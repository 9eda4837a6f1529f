import { WHITEBOARD_COLOR } from '../../common/protocol/dataChannels';
import { recordFrames } from '../support/frameRecorder';
import {
  captureImage,
  COLORS,
  expectColor,
  getImageSimilarity,
  isSimilarColor,
} from '../support/pixels';

import { expect, test } from './testing/fixtures';
import { createLine, expectRows, INK } from './testing/ink';
import { waitForSamples, waitForSnapshot } from './testing/sampling';

async function expectImage(target, expectedImage) {
  const measureSimilarity = async () =>
    getImageSimilarity(await captureImage(target), expectedImage);
  await expect.poll(measureSimilarity).toBeGreaterThan(0.9);
}

test('annotates the slide from before 2 s in the app switcher', async ({
  display,
  presenter,
  slot,
}) => {
  const { device, page } = presenter.phone;
  await device.runCommand('showSlide', 1);
  const slide = await device.readScreen();
  await expectImage(slot, slide);
  await waitForSamples(display, 5);
  await page.evaluate(async () => {
    window.phoneSimulator.openApp('switcher');
    await new Promise(resolve => setTimeout(resolve, 2000));
    window.phoneSimulator.openApp('chalkbeam');
  });

  await presenter.openAnnotation();
  await presenter.drawStroke(createLine(0.8));

  await expectRows([presenter.content, slot], { 0.8: INK.red });
  await expectImage(presenter.content, slide);
  await expectImage(slot, slide);
});

test('sends no frame of the toolbar, and Close returns to live video', async ({
  whiteboard,
  slot,
}) => {
  const { phone } = whiteboard;
  const readFrames = await recordFrames(slot);
  // The preview cannot capture its own DOM, so a color stands for the toolbar.
  await phone.device.fillScreen(COLORS.yellow);
  await whiteboard.drawStroke(createLine(0.5));
  await expectRows([slot], { 0.5: INK.red });

  await phone.device.fillScreen(COLORS.green);
  await phone.getButton('Close').tap();

  await expectRows([slot], { 0.5: COLORS.green });
  expect((await readFrames()).filter(({ color }) => isSimilarColor(color, COLORS.yellow))).toEqual(
    [],
  );
});

test.describe('with a blue and then a green snapshot', () => {
  test.beforeEach(async ({ display, presenter }) => {
    for (const color of [COLORS.blue, COLORS.green]) {
      await presenter.phone.device.fillScreen(color);
      await waitForSnapshot(display, color);
    }
    await presenter.openAnnotation();
    await presenter.selectNewestSnapshot();
  });

  test('stepping and zooming change nothing on the display', async ({ presenter, slot }) => {
    const displayImage = await captureImage(slot);
    await presenter.phone.getButton('Previous snapshot').tap();
    await expectColor(presenter.viewport, COLORS.blue);
    await presenter.zoomIn();
    await expect(presenter.phone.getText('Private until you draw')).toBeVisible();
    await presenter.selectWhiteboard();
    await expectColor(presenter.viewport, WHITEBOARD_COLOR);
    expect(getImageSimilarity(await captureImage(slot), displayImage)).toBe(1);
  });

  test('strokes belong to their snapshot', async ({ presenter, slot }) => {
    await presenter.drawStroke(createLine(0.3));
    await presenter.phone.getButton('Previous snapshot').tap();
    await expectColor(presenter.viewport, COLORS.blue);
    await presenter.drawStroke(createLine(0.7));
    await expectRows([presenter.content, slot], { 0.3: COLORS.blue, 0.7: INK.red });
    await expect(presenter.phone.getText('Shown on the display')).toBeVisible();
  });
});

test('reopening a background brings its strokes back', async ({ whiteboard, slot }) => {
  await whiteboard.drawStroke(createLine(0.3));
  await whiteboard.phone.getButton('Close').tap();
  await expectRows([slot], { 0.3: COLORS.magenta });
  await whiteboard.openAnnotation();
  await whiteboard.selectWhiteboard();
  await whiteboard.drawStroke(createLine(0.7));
  await expectRows([whiteboard.content, slot], { 0.3: INK.red, 0.7: INK.red });
});
