import { toBuffer as createQrImage } from 'qrcode';

import { expect, test as base } from '../support/fixtures';

const test = base.extend({
  phone: async ({ openPhone }, provide) =>
    provide(await openPhone({ launchOptions: { camera: 'granted' } })),
  /** A display on a server other than the phone's. */
  remoteDisplay: async ({ launchServer, openDisplay }, provide) =>
    provide(await openDisplay({ serverUrl: (await launchServer()).url })),
});

test('acceptance check 4: scanning the QR code on the display joins it', async ({
  display,
  phone,
}) => {
  await phone.scanImage(await display.page.screenshot());

  await phone.expectSessionScreen();
  await expect(phone.getText('Room 12')).toBeVisible();
  await expect(display.participants).toHaveCount(1);
});

test('a QR code that stays in view causes one join', async ({ display, phone }) => {
  await phone.scanImage(await display.qrCode.screenshot());

  await phone.expectSessionScreen();
  expect(phone.getSentCalls('join')).toHaveLength(1);
});

test('a foreign QR code is named as foreign and causes no join', async ({ phone }) => {
  await phone.scanImage(await createQrImage('WIFI:T:WPA;S:School;P:secret;;'));

  await expect(phone.getAlert("This isn't a Chalkbeam QR code")).toBeVisible();
  await phone.expectNoJoinAttempt();
});

test('an expired QR code is tried once, and the current one then joins', async ({
  display,
  phone,
}) => {
  const expiredImage = await display.qrCode.screenshot();
  await display.rotatePassword();
  await phone.scanImage(expiredImage);
  await expect(phone.getAlert('This QR code has expired')).toBeVisible();

  await phone.device.showImageToCamera(await display.qrCode.screenshot());

  await phone.expectSessionScreen();
  expect(phone.getSentCalls('join')).toHaveLength(2);
});

test('a QR code for another server joins after a question that names the host', async ({
  phone,
  remoteDisplay,
}) => {
  await phone.scanImage(await remoteDisplay.qrCode.screenshot());
  await expect(phone.page.getByRole('dialog')).toContainText(
    new URL(remoteDisplay.page.url()).host,
  );

  await phone.getButton('Join').tap();

  await phone.expectSessionScreen();
});

test('declining another server sends it nothing', async ({ phone, remoteDisplay }) => {
  await phone.scanImage(await remoteDisplay.qrCode.screenshot());

  await phone.getButton('Cancel').tap();

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.expectNoJoinAttempt();
});

test('in a build without a server, the first QR code supplies it for typed joins', async ({
  display,
  openPhone,
}) => {
  const phone = await openPhone({ launchOptions: { camera: 'granted', server: '' } });
  await phone.scanImage(await display.qrCode.screenshot());
  await phone.getButton('Leave').tap();

  await phone.submitCredentials(await display.readCredentials());

  await phone.expectSessionScreen();
});
