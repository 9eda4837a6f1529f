import { COLORS, expectColor } from '../support/pixels';

import { expect, RELEASED_STATE, test } from './fixtures';

const IPHONE = { launchOptions: { platform: 'ios' } };

/** Returns the display's entry for the slot that `phone` has reserved by opening the picker. */
async function openPicker(phone, display) {
  const reservation = display.getManageEntry('Sharing', phone.name);
  await display.openManagePanel();
  await phone.getButton('Start broadcast').tap();
  await expect(reservation).toBeVisible();
  return reservation;
}

test('cancelling the picker returns to idle with no error and frees the slot', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone();
  const reservation = await openPicker(phone, display);

  await phone.device.cancelPicker();

  await expect(reservation).toBeHidden();
  await expect(phone.getButton('Start broadcast')).toBeEnabled();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await phone.device.expectState(RELEASED_STATE);
});

test('a double tap on Start broadcast starts one broadcast', async ({ joinPhone }) => {
  const phone = await joinPhone();

  await phone.getButton('Start broadcast').dblclick();
  await phone.device.confirmPicker();

  await expect(phone.getText('Live')).toBeVisible();
  expect(phone.getSentCalls('signal').filter(({ type }) => type === 'request')).toHaveLength(1);
  await phone.device.expectState({ captureCount: 1, peerConnectionCount: 1 });
});

test('after a dismissed iOS picker, Start opens it again', async ({ display, joinPhone }) => {
  const phone = await joinPhone(IPHONE);
  await phone.device.fillScreen(COLORS.green);
  await phone.getButton('Start broadcast').tap();
  await phone.device.cancelPicker();

  await phone.getButton('Start').tap();
  await phone.device.confirmPicker();

  await expectColor(display.getSlot(phone.name), COLORS.green);
  await phone.device.expectState({ captureCount: 1, peerConnectionCount: 1 });
});

test('after a dismissed iOS picker, Cancel returns to idle and frees the slot', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone(IPHONE);
  const reservation = await openPicker(phone, display);
  await phone.device.cancelPicker();

  await phone.getButton('Cancel').tap();

  await expect(reservation).toBeHidden();
  await expect(phone.getButton('Start broadcast')).toBeEnabled();
  await phone.device.expectState(RELEASED_STATE);
});
