import { WHITEBOARD_COLOR } from '../../common/protocol/dataChannels';
import { COLORS } from '../support/pixels';

import { expect, test } from './testing/fixtures';
import { createLine, expectRows, INK } from './testing/ink';
import { waitForSnapshot } from './testing/sampling';

// Red ink at 35% opacity over `COLORS.green`. A second layer would give #98673e.
const RED_HIGHLIGHT = '#698a3f';

/** Makes the phone's socket send each batch of stroke points `copyCount` times. */
async function setBatchCopyCount({ page }, copyCount) {
  await page.evaluate(batchCopyCount => {
    const { prototype } = WebSocket;
    prototype.originalSend ??= prototype.send;
    prototype.send = function (data) {
      const sendCount = String(data).includes('"append"') ? batchCopyCount : 1;
      for (let index = 0; index < sendCount; index++) {
        this.originalSend(data);
      }
    };
  }, copyCount);
}

test('a connection lost mid-stroke leaves the same strokes on both ends', async ({
  whiteboard,
  slot,
}) => {
  const { phone } = whiteboard;
  const touch = await whiteboard.beginStroke({ x: 0.5, y: 0.1 }, { x: 0.5, y: 0.4 });
  await expectRows([slot], { 0.2: INK.red });

  // Drops the batches of the next move, as a dead link does before the app has noticed it.
  await setBatchCopyCount(phone, 0);
  await touch.moveFingers([await whiteboard.locatePoint({ x: 0.5, y: 0.7 })], 1);
  await expectRows([whiteboard.content], { 0.6: INK.red });
  await phone.device.runCommand('setNetwork', 'airplane');
  await expect(phone.getAlert('Connection lost')).toBeVisible();
  await touch.moveFingers([await whiteboard.locatePoint({ x: 0.5, y: 0.9 })], 1);
  await touch.liftFingers();
  await setBatchCopyCount(phone, 1);
  await phone.device.runCommand('setNetwork', 'online');

  await expectRows([whiteboard.content, slot], {
    0.2: INK.red,
    0.6: INK.red,
    0.8: WHITEBOARD_COLOR,
  });
});

test('a batch that is delivered twice draws once', async ({
  display,
  joinAnnotator,
  startSender,
}) => {
  await startSender('Teacher', COLORS.green);
  const canvas = await joinAnnotator('Pupil');
  await setBatchCopyCount(canvas.phone, 2);
  await canvas.getOption('Highlighter').tap();
  await canvas.drawStroke(createLine(0.3));
  // Signals are ordered, so this stroke shows that every copy of the first has arrived.
  await canvas.drawStroke(createLine(0.7));
  await expectRows([canvas.content, display.stage], { 0.3: RED_HIGHLIGHT, 0.7: RED_HIGHLIGHT });
});

test('says that the snapshot is gone after the display reloads', async ({ display, presenter }) => {
  await waitForSnapshot(display, COLORS.magenta);
  await presenter.openAnnotation();
  await display.page.reload();
  await expect(presenter.phone.getText('This snapshot is gone')).toBeVisible();
});
