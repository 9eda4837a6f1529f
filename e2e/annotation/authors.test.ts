import { WHITEBOARD_COLOR } from '../../common/protocol/dataChannels';
import { COLORS } from '../support/pixels';

import { clickInManagePanel, expect, test } from './testing/fixtures';
import { countPixels, createLine, expectRows, INK } from './testing/ink';

// A stroke in the video is too thin to keep its color on a phone in portrait.
const LANDSCAPE = { contextOptions: { viewport: { width: 844, height: 390 } } };

async function clearAsModerator(display, { phone }) {
  const entry = display.getManageEntry('People', phone.name);
  await clickInManagePanel(display, entry.getByRole('radio', { name: 'Moderator' }));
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

test("undo, eraser and clear touch only the author's own strokes", async ({
  display,
  joinAnnotator,
  startSender,
}) => {
  await startSender('Teacher', COLORS.blue);
  const [first, second] = await Promise.all([
    joinAnnotator('Pupil 1', LANDSCAPE),
    joinAnnotator('Pupil 2'),
  ]);
  const screens = [first.content, display.stage];
  for (const y of [0.2, 0.4, 0.6]) {
    await first.drawStroke(createLine(y));
  }
  await second.getOption('Yellow').tap();
  await second.drawStroke(createLine(0.5));
  await expectRows(screens, { 0.2: INK.red, 0.4: INK.red, 0.5: INK.yellow, 0.6: INK.red });

  await first.phone.getButton('Undo').tap();
  await expectRows(screens, { 0.4: INK.red, 0.5: INK.yellow, 0.6: COLORS.blue });

  await first.getOption('Eraser').tap();
  await first.drawStroke([
    { x: 0.5, y: 0.35 },
    { x: 0.5, y: 0.6 },
  ]);
  await expectRows(screens, { 0.2: INK.red, 0.4: COLORS.blue, 0.5: INK.yellow });

  await first.phone.getButton('Clear').tap();
  await expectRows(screens, { 0.2: COLORS.blue, 0.5: INK.yellow });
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
  await clickInManagePanel(display, allowDrawing);
  await expect(canvas.phone.getAlert('Drawing is off')).toBeVisible();
  await canvas.drawStroke(createLine(0.3));

  await clickInManagePanel(display, allowDrawing);
  await expect(canvas.phone.getAlert('Drawing is off')).toBeHidden();
  await canvas.getOption('Yellow').tap();
  await canvas.drawStroke(createLine(0.7));

  await expect.poll(() => countPixels(display.stage, INK.yellow)).toBeGreaterThan(1000);
  expect(await countPixels(display.stage, INK.red)).toBe(0);
});
