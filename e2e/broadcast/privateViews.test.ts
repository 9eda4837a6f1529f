import { COLORS, expectColor } from '../support/pixels';

import { expect, test } from './fixtures';

const PRIVATE_VIEWS = [
  { viewName: 'Annotate', buttonNames: ['Annotate'] },
  { viewName: 'Viewer', buttonNames: ['Back', 'View display'] },
];

for (const { viewName, buttonNames } of PRIVATE_VIEWS) {
  test(`switching to another app from ${viewName} shows that app`, async ({ display, sender }) => {
    for (const buttonName of buttonNames) {
      await sender.getButton(buttonName).tap();
    }
    await sender.getText(/this screen is hidden/).waitFor();

    await sender.device.runCommand('openApp', 'slides');
    await sender.device.fillScreen(COLORS.green);

    await expectColor(display.getSlot(sender.name), COLORS.green);
  });
}

test('Pause from the notification closes Annotate and disables it', async ({ sender }) => {
  await sender.getButton('Annotate').tap();
  await sender.getButton('Undo').waitFor();

  await sender.device.runCommand('pressNotificationAction', 'pause');

  await expect(sender.getButton('Annotate')).toBeDisabled();
});

test('a capture that starts while Viewer is open goes live', async ({ joinPhone }) => {
  const phone = await joinPhone({ launchOptions: { platform: 'ios' } });
  await phone.getButton('Start broadcast').tap();
  await phone.device.picker.waitFor();
  // On a phone the app takes touches during the picker's countdown. The preview's picker covers it.
  await phone.page.getByLabel('View display').dispatchEvent('click');
  await phone.page.getByLabel('Remote control').waitFor();

  await phone.device.confirmPicker();

  await expect(phone.getText('Live')).toBeVisible();
});
