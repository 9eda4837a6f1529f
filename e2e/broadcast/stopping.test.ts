import { COLORS, expectColor } from '../support/pixels';

import { expect, RELEASED_STATE, test } from './fixtures';

test('Stop releases the capture and returns to Session with no notice', async ({
  display,
  sender,
}) => {
  await sender.getButton('Stop').tap();

  await expect(display.slots).toHaveCount(0);
  await sender.device.expectState(RELEASED_STATE);
  await expect(sender.getButton('Start broadcast')).toBeEnabled();
  await expect(sender.page.getByRole('alert')).toHaveCount(0);
});

test('Leave releases the capture after a confirmation', async ({ display, sender }) => {
  await sender.getButton('Back').tap();

  await sender.getButton('Leave').tap();
  await sender.page.getByRole('dialog').getByRole('button', { name: 'Leave' }).tap();

  await expect(display.slots).toHaveCount(0);
  await sender.device.expectState(RELEASED_STATE);
});

test('"End session" on the display releases the capture', async ({ display, sender }) => {
  await display.endSession();

  await expect(display.slots).toHaveCount(0);
  await sender.device.expectState(RELEASED_STATE);
});

test('when the system ends the capture, the slot is freed and the user is told why', async ({
  display,
  sender,
}) => {
  await sender.device.runCommand('stopCapture');

  await expect(sender.getAlert('Your phone ended screen sharing')).toBeVisible();
  await expect(display.slots).toHaveCount(0);
  await sender.device.expectState(RELEASED_STATE);
});

test('an app that was killed during a broadcast frees its slot at launch', async ({
  display,
  sender,
}) => {
  await sender.launchApp();

  await expect(display.slots).toHaveCount(0);
  await expect(sender.getButton('Start broadcast')).toBeEnabled();
});

test('a new broadcast starts after Stop', async ({ display, sender }) => {
  await sender.getButton('Stop').tap();

  await sender.startBroadcast(COLORS.blue);

  await expectColor(display.getSlot(sender.name), COLORS.blue);
  await sender.device.expectState({ captureCount: 1, peerConnectionCount: 1 });
});
