import { COLORS, expectColor } from '../support/pixels';

import { expect, RELEASED_STATE, test } from './fixtures';

test('a broadcast posts a notification with Pause and Stop', async ({ sender }) => {
  const { notification } = await sender.device.getState();

  expect(notification).toMatchObject({
    title: 'You are broadcasting',
    body: 'Room 12 can see your screen.',
    actions: [{ label: 'Pause' }, { label: 'Stop' }],
  });
});

test('the notification pauses and resumes while another app is in front', async ({
  display,
  sender,
}) => {
  const slot = display.getSlot(sender.name);
  await sender.device.runCommand('openApp', 'slides');

  await sender.device.runCommand('pressNotificationAction', 'pause');
  await expect(slot).toContainText('Paused');
  await sender.device.fillScreen(COLORS.green);
  await sender.device.runCommand('pressNotificationAction', 'resume');

  await expectColor(slot, COLORS.green);
});

test('the notification stops the broadcast while another app is in front', async ({
  display,
  sender,
}) => {
  await sender.device.runCommand('openApp', 'slides');

  await sender.device.runCommand('pressNotificationAction', 'stop');

  await expect(display.slots).toHaveCount(0);
  await sender.device.expectState(RELEASED_STATE);
});

test('denying the notification permission does not block the broadcast', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone();
  await phone.device.runCommand('setPermission', 'notifications', 'undecided');
  await phone.device.fillScreen(COLORS.blue);

  await phone.getButton('Start broadcast').tap();
  await phone.getButton('Don’t allow').tap();
  await phone.device.confirmPicker();

  await expectColor(display.getSlot(phone.name), COLORS.blue);
});
