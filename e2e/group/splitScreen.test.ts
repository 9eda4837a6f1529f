import { COLORS, expectColor } from '../support/pixels';

import { expect, openModeratorPanel, setRole, test } from './fixtures';

/** Expects portrait screens of `colors` on the display, from left to right. */
async function expectColumns(display, colors) {
  await expect(display.slots).toHaveCount(colors.length);
  for (const [index, color] of colors.entries()) {
    const point = { x: (index + 0.5) / colors.length, y: 0.5 };
    await expectColor(display.stage, color, { point });
  }
}

/** Returns the function that reads the events by which the video in `slot` has stopped playing. */
async function recordInterruptions(slot) {
  const handle = await slot.locator('video').evaluateHandle(video => {
    const eventTypes = [];
    for (const type of ['emptied', 'pause', 'ended']) {
      video.addEventListener(type, () => eventTypes.push(type));
    }
    return eventTypes;
  });
  return () => handle.jsonValue();
}

test('acceptance check 8: a fifth sender is queued, and goes live when one of four stops', async ({
  display,
  joinPhone,
}) => {
  test.slow();
  const { red, green, blue, yellow, magenta } = COLORS;
  const phones = await Promise.all(
    [1, 2, 3, 4, 5].map(number => joinPhone({ name: `Pupil ${number}` })),
  );
  const [, secondPhone, , , fifthPhone] = phones;
  for (const [index, color] of [red, green, blue, yellow].entries()) {
    await phones[index].startBroadcast(color);
  }

  await fifthPhone.device.fillScreen(magenta);
  await fifthPhone.getButton('Start broadcast').tap();
  await expect(fifthPhone.getAlert('Display full')).toContainText('number 1 in the queue');
  await expectColumns(display, [red, green, blue, yellow]);

  await secondPhone.getButton('Stop').tap();
  await fifthPhone.getButton('Start').tap();
  await fifthPhone.device.confirmPicker();
  await expect(fifthPhone.getText('Slot 2')).toBeVisible();
  await expectColumns(display, [red, magenta, blue, yellow]);
});

test('the queue position falls when someone ahead cancels', async ({ pupil, requestShare }) => {
  await Promise.all([1, 2, 3, 4].map(number => requestShare(`Holder ${number}`)));
  const queuedClient = await requestShare('Queued');
  await pupil.getButton('Start broadcast').tap();
  await expect(pupil.getAlert('Display full')).toContainText('number 2');

  await queuedClient.sendSignal('request', { action: 'cancel' });

  await expect(pupil.getAlert('Display full')).toContainText('number 1');
});

test('a change of layout, slot or slot count does not interrupt a video', async ({
  display,
  joinPhone,
  pupil,
  startSender,
}) => {
  const teacher = await joinPhone({ name: 'Teacher' });
  await pupil.startBroadcast(COLORS.red);
  await expectColumns(display, [COLORS.red]);
  const readInterruptions = await recordInterruptions(display.getSlot(pupil.name));

  await startSender('Guest', COLORS.blue);
  await setRole(display, teacher, 'Moderator');
  await openModeratorPanel(teacher);
  await teacher.getButton('Slot 1: Pupil').tap();
  await teacher.getButton('Slot 4: Empty').tap();
  await teacher.page.getByRole('radio', { name: '2 slots' }).tap();
  await expect(pupil.getText('Slot 2')).toBeVisible();
  await pupil.device.fillScreen(COLORS.green);

  await expectColumns(display, [COLORS.blue, COLORS.green]);
  expect(await readInterruptions()).toEqual([]);
});
