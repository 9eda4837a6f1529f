import { WHITEBOARD_COLOR } from '../../common/protocol/dataChannels';
import { COLORS } from '../support/pixels';

import { expect, test } from './testing/fixtures';
import { countPixels, createLine, expectRows, INK } from './testing/ink';

// A stroke in the video is too thin to keep its color on a phone in portrait.
const LANDSCAPE = { contextOptions: { viewport: { width: 844, height: 390 } } };

async function clearAsModerator(display, { phone }) {
  const entry = display.getManageEntry('People', phone.name);
  await display.runInManagePanel(() => entry.getByRole('radio', { name: 'Moderator' }).click());
  await phone.getButton('Clear').tap();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Clear' }).tap();
}

test('acceptance check 10: undo leaves one of two strokes on the display', async ({
  display,
  joinAnnotator,
  startSender,
}) => {
  await startSender('Teacher', COLORS.blue);
  const canvas = await joinAnnotator('Pupil', LANDSCAPE);
  await canvas.drawStroke(createLine(0.3));
  await canvas.drawStroke(createLine(0.7));
  await expectRows([canvas.content, display.stage], { 0.3: INK.red, 0.7: INK.red });
  await canvas.phone.getButton('Undo').tap();
  await expectRows([canvas.content, display.stage], { 0.3: INK.red, 0.7: COLORS.blue });
});

test.describe("beside another author's stroke", () => {
  let canvas;
  let screens;

  test.beforeEach(async ({ display, joinAnnotator, startSender }) => {
    const { client } = await startSender('Teacher', COLORS.blue);
    canvas = await joinAnnotator('Pupil', LANDSCAPE);
    screens = [canvas.content, display.stage];
    await canvas.drawStroke(createLine(0.4));
    await client.drawStroke({ color: INK.yellow });
    await expectRows(screens, { 0.4: INK.red, 0.5: INK.yellow });
  });

  for (const buttonName of ['Undo', 'Clear']) {
    test(`${buttonName} removes only the author's own stroke`, async () => {
      await canvas.phone.getButton(buttonName).tap();
      await expectRows(screens, { 0.4: COLORS.blue, 0.5: INK.yellow });
    });
  }

  test("the eraser removes only the author's own ink", async () => {
    await canvas.getOption('Eraser').tap();
    await canvas.drawStroke([
      { x: 0.5, y: 0.35 },
      { x: 0.5, y: 0.6 },
    ]);
    await expectRows(screens, { 0.4: COLORS.blue, 0.5: INK.yellow });
  });
});

test("a moderator's clear in Viewer removes a presenter's strokes, on that phone too", async ({
  display,
  joinAnnotator,
  whiteboard,
  slot,
}) => {
  await whiteboard.drawStroke(createLine(0.5));
  await expectRows([whiteboard.content, slot], { 0.5: INK.red });
  await clearAsModerator(display, await joinAnnotator('Assistant'));
  await expectRows([whiteboard.content, slot], { 0.5: WHITEBOARD_COLOR });
});

test("a presenting moderator's clear removes a viewer's strokes, on that phone too", async ({
  display,
  joinAnnotator,
  whiteboard,
}) => {
  const pupil = await joinAnnotator('Pupil');
  await pupil.drawStroke(createLine(0.5));
  await expectRows([display.stage], { 0.5: INK.red });
  await clearAsModerator(display, whiteboard);
  await expectRows([pupil.content, display.stage], { 0.5: COLORS.magenta });
  await expect(pupil.phone.getButton('Undo')).toBeDisabled();
});

test('a viewer draws only while "Allow drawing" is on', async ({ display, joinAnnotator }) => {
  const canvas = await joinAnnotator('Pupil');
  const allowDrawing = display.page.getByRole('switch', { name: 'Allow drawing' });
  await display.runInManagePanel(() => allowDrawing.click());
  await expect(canvas.phone.getAlert('Drawing is off')).toBeVisible();
  await canvas.drawStroke(createLine(0.3));

  await display.runInManagePanel(() => allowDrawing.click());
  await expect(canvas.phone.getAlert('Drawing is off')).toBeHidden();
  await canvas.getOption('Yellow').tap();
  await canvas.drawStroke(createLine(0.7));

  await expect.poll(() => countPixels(display.stage, INK.yellow)).toBeGreaterThan(1000);
  expect(await countPixels(display.stage, INK.red)).toBe(0);
});
