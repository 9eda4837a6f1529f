import QRCode from 'qrcode';

import { test } from '../support/fixtures';

import { capturePhone, LONGEST_DISPLAY_NAME, LONGEST_PERSON_NAME } from './capture';

test('Connect', async ({ phone, display }) => {
  await capturePhone('connect-empty', phone.getButton('Next'));

  await phone.enterCredentials({ code: '123', password: '12' });
  await capturePhone('connect-invalid', phone.getText('The password has 4 digits.'));

  await phone.enterCredentials(await display.createWrongCredentials());
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await phone.getButton('Next').tap();
  }
  await capturePhone('connect-locked', phone.getAlert('Too many wrong attempts'));
});

test('Connect after a session', async ({ joinPhone, display }) => {
  await display.setName(LONGEST_DISPLAY_NAME);
  const phone = await joinPhone();
  await display.endSession();
  await capturePhone('connect-recent', phone.getAlert('Session ended'));

  await phone.getButton('Dismiss').tap();
  await phone.device.runCommand('setNetwork', 'airplane');
  await capturePhone('connect-offline', phone.getAlert("You're offline"));
});

test('Connect without a server', async ({ openPhone }) => {
  const phone = await openPhone({ launchOptions: { server: '' } });
  await phone.submitCredentials({ code: '123456789', password: '1234' });
  await capturePhone('connect-no-server', phone.getAlert('No server set'));
});

test('Scan QR', async ({ openPhone }) => {
  const phone = await openPhone({ launchOptions: { camera: 'granted' } });
  await phone.getButton('Scan QR').tap();
  await capturePhone('scan', phone.getText(/^Point the camera/));

  await phone.device.showImageToCamera(await QRCode.toBuffer('https://example.org/menu'));
  await capturePhone('scan-foreign-code', phone.getAlert('Chalkbeam QR code'));

  const pairingUrl = 'https://localhost:8443/join#code=123456789&password=1234&network=lan';
  await phone.device.showImageToCamera(await QRCode.toBuffer(pairingUrl));
  await capturePhone('scan-other-server', phone.getText('Join on another server?'));
});

test('Scan QR without camera access', async ({ openPhone }) => {
  const phone = await openPhone({ launchOptions: { camera: 'denied' } });
  await phone.getButton('Scan QR').tap();
  await capturePhone('scan-denied', phone.getButton('Open Settings'));
});

test('Settings', async ({ openPhone }) => {
  const phone = await openPhone({ name: LONGEST_PERSON_NAME });
  await phone.getButton('Settings').tap();
  await capturePhone('settings', phone.getText('Broadcast quality'));

  await phone.getButton(/^Display name/).tap();
  await capturePhone('settings-name', phone.getButton('Save'));

  await phone.getButton('Cancel').tap();
  await phone.getButton(/^Server address/).tap();
  await phone.getButton('Test connection').tap();
  await capturePhone('settings-server', phone.getAlert('The server is working.'));
});

test('Join page', async ({ display, page }) => {
  await page.goto(await display.readPairingUrl());
  await capturePhone('join-page', page.getByRole('link'));
});
