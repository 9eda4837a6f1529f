import { WHITEBOARD_COLOR } from '../../common/protocol/dataChannels';
import { captureImage, CENTER, findPixels, getColor, getColorDistance } from '../support/pixels';

import { expect, test } from './testing/fixtures';
import { createLine, expectRows, INK } from './testing/ink';

// Blue ink at 35% opacity over white.
const BLUE_HIGHLIGHT = '#afceff';

test('acceptance check 10: undo leaves one of two strokes on the shared screen', async ({
  whiteboard,
  slot,
}) => {
  await whiteboard.drawStroke(createLine(0.3));
  await whiteboard.drawStroke(createLine(0.7));
  await expectRows([whiteboard.content, slot], { 0.3: INK.red, 0.7: INK.red });
  await whiteboard.phone.getButton('Undo').tap();
  await expectRows([whiteboard.content, slot], { 0.3: INK.red, 0.7: WHITEBOARD_COLOR });
});

test('a tap makes a dot in the selected color', async ({ whiteboard, slot }) => {
  for (const [name, y] of Object.entries({ Yellow: 0.2, Green: 0.4, Blue: 0.6, Red: 0.8 })) {
    await whiteboard.getOption(name).tap();
    await whiteboard.drawDot({ x: 0.5, y });
  }
  await expectRows([whiteboard.content, slot], {
    0.2: INK.yellow,
    0.4: INK.green,
    0.6: INK.blue,
    0.8: INK.red,
  });
});

test('the widths are 2, 4 and 8 four-hundredths of the shorter side', async ({
  whiteboard,
  slot,
}) => {
  const lines = [
    { name: 'Thin', y: 0.25, width: 2 },
    { name: 'Medium', y: 0.5, width: 4 },
    { name: 'Thick', y: 0.75, width: 8 },
  ];
  for (const { name, y } of lines) {
    await whiteboard.getOption(name).tap();
    await whiteboard.drawStroke(createLine(y));
  }
  await expectRows([whiteboard.content, slot], { 0.75: INK.red });

  for (const image of [await captureImage(whiteboard.content), await captureImage(slot)]) {
    const column = findPixels(image, INK.red).filter(
      ({ x }) => x >= 0.4 && x < 0.4 + 1 / image.width,
    );
    for (const { y, width } of lines) {
      const pixelCount = column.filter(pixel => Math.abs(pixel.y - y) < 0.1).length;
      // Antialiasing blends up to one pixel at each edge.
      expect(Math.abs(pixelCount - (width * image.height) / 400)).toBeLessThan(2);
    }
  }
});

test('a highlighter stroke does not darken where it crosses itself', async ({
  whiteboard,
  slot,
}) => {
  await whiteboard.getOption('Highlighter').tap();
  await whiteboard.getOption('Blue').tap();
  await whiteboard.drawStroke([...createLine(0.5), { x: 0.5, y: 0.1 }, { x: 0.5, y: 0.9 }]);
  await expectRows([whiteboard.content, slot], { 0.85: BLUE_HIGHLIGHT });
  for (const target of [whiteboard.content, slot]) {
    await expect
      .poll(async () =>
        getColorDistance(getColor(await captureImage(target), CENTER), BLUE_HIGHLIGHT),
      )
      .toBeLessThan(4);
  }
});

test.describe('after erasing across a stroke', () => {
  test.beforeEach(async ({ whiteboard }) => {
    await whiteboard.phone.page.emulateMedia({ colorScheme: 'dark' });
    await whiteboard.drawStroke([
      { x: 0.5, y: 0.1 },
      { x: 0.5, y: 0.9 },
    ]);
    await whiteboard.getOption('Eraser').tap();
    await whiteboard.drawStroke(createLine(0.5));
  });

  test('the background shows through the gap', async ({ whiteboard, slot }) => {
    await expectRows([whiteboard.content, slot], { 0.2: INK.red, 0.5: WHITEBOARD_COLOR });
  });

  test('Undo restores the ink', async ({ whiteboard, slot }) => {
    await expectRows([slot], { 0.2: INK.red, 0.5: WHITEBOARD_COLOR });
    await whiteboard.phone.getButton('Undo').tap();
    await expectRows([whiteboard.content, slot], { 0.2: INK.red, 0.5: INK.red });
  });
});

test('a stroke is on both screens before the finger lifts', async ({ whiteboard, slot }) => {
  await whiteboard.beginStroke(...createLine(0.5));
  await expectRows([whiteboard.content, slot], { 0.2: WHITEBOARD_COLOR, 0.5: INK.red });
});

test('Clear asks before it removes more than five strokes', async ({ whiteboard, slot }) => {
  const { phone } = whiteboard;
  for (const y of [0.2, 0.3, 0.4, 0.5, 0.6, 0.7]) {
    await whiteboard.drawDot({ x: 0.5, y });
  }
  await phone.getButton('Clear').tap();
  await expect(phone.getText('Clear your drawing?')).toBeVisible();
  await expectRows([slot], { 0.2: INK.red, 0.7: INK.red });
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Clear' }).tap();
  await expectRows([whiteboard.content, slot], { 0.2: WHITEBOARD_COLOR, 0.7: WHITEBOARD_COLOR });
});

test('keeps the last tool, color and width when the app restarts', async ({ joinAnnotator }) => {
  const canvas = await joinAnnotator('Pupil');
  const names = ['Green', 'Thin', 'Highlighter'];
  for (const name of names) {
    await canvas.getOption(name).tap();
  }
  await expect
    .poll(async () => JSON.stringify(await canvas.phone.device.readStorage()))
    .toContain('highlighter');
  await canvas.phone.launchApp();
  await canvas.openViewer();
  await canvas.openAnnotation();
  for (const name of names) {
    await expect(canvas.getOption(name)).toBeChecked();
  }
});
