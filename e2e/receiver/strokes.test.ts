import { captureImage, COLORS, expectColor, findPixels } from '../support/pixels';

import { expect, test } from './testing/fixtures';

test.beforeEach(({ startSender }) => startSender('Teacher', COLORS.blue));

test("an eraser does not remove other authors' strokes", async ({ display, joinClient }) => {
  const [first, second] = [await joinClient(), await joinClient()];
  await first.drawStroke({ color: COLORS.green });
  await second.drawStroke({ color: COLORS.red });
  await expectColor(display.stage, COLORS.red);
  await second.drawStroke({ tool: 'eraser' }, { finished: false });
  await expectColor(display.stage, COLORS.green);
});

test('an eraser changes nothing where its author has no ink', async ({ display, joinClient }) => {
  const [first, second] = [await joinClient(), await joinClient()];
  await first.drawStroke();
  await second.drawStroke({ tool: 'eraser' });
  await second.requestSync();
  await expectColor(display.stage, COLORS.red);
});

test('undoing an eraser brings the ink back', async ({ display, joinClient }) => {
  const client = await joinClient();
  await client.drawStroke();
  const strokeId = await client.drawStroke({ tool: 'eraser' });
  await client.requestSync();
  await expectColor(display.stage, COLORS.blue);
  await client.sendSignal('stroke', { action: 'undo', strokeId });
  await expectColor(display.stage, COLORS.red);
});

test('repainted tiles match the original drawing', async ({ display, joinClient }) => {
  const client = await joinClient();
  const points = Array.from({ length: 40 }, (_, index) => ({
    x: 0.5 + 0.4 * Math.sin(index ** 2 / 25),
    y: 0.5 + 0.4 * Math.cos(index ** 2 / 17),
  }));
  const countRedPixels = async () => {
    await client.requestSync();
    return findPixels(await captureImage(display.stage), COLORS.red).length;
  };
  await client.drawStroke({ points });
  const expectedCount = await countRedPixels();
  const strokeId = await client.drawStroke({ points, color: COLORS.green });
  await client.sendSignal('stroke', { action: 'undo', strokeId });
  expect((await countRedPixels()) / expectedCount).toBeCloseTo(1);
});

test('labels a stroke only while it is in progress', async ({ display, joinClient }) => {
  const client = await joinClient('Pupil');
  const id = await client.drawStroke({}, { finished: false });
  await expect(display.stage.getByText('Pupil')).toBeVisible();
  await client.drawStroke({ id, points: [] }, { startIndex: 2 });
  await expect(display.stage.getByText('Pupil')).toBeHidden();
});

test('keeps strokes over a reload', async ({ display, joinClient }) => {
  await (await joinClient()).drawStroke();
  await expectColor(display.stage, COLORS.red);
  await display.page.reload();
  await display.getSlot('Teacher').waitFor();
  await expectColor(display.stage, COLORS.red);
});

test('"Clear all" tells the authors', async ({ display, joinClient }) => {
  const client = await joinClient();
  await client.drawStroke();
  await display.openManagePanel();
  await display.getButton('Clear all').click();
  await expect.poll(() => client.getSyncs()).toMatchObject([{ strokeIds: [] }]);
  await expectColor(display.stage, COLORS.blue);
});

test('refuses strokes while drawing is off', async ({ display, joinClient }) => {
  const client = await joinClient();
  const drawing = (await display.openManagePanel()).getByRole('switch', { name: 'Allow drawing' });
  await drawing.click();
  await expect(drawing).not.toBeChecked();
  await client.drawStroke();
  await expect.poll(() => client.getSyncs()).toMatchObject([{ refusal: 'forbidden' }]);
});

test('removes the strokes of an author who leaves', async ({ display, joinClient }) => {
  const client = await joinClient();
  await client.drawStroke();
  await expectColor(display.stage, COLORS.red);
  await client.socket.emitWithAck('leave', {});
  await expectColor(display.stage, COLORS.blue);
});
