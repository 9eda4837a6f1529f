import { expect, test } from '../support/fixtures';

test('acceptance check 5: a denied camera shows why, links to Settings and leaves manual entry', async ({
  display,
  openPhone,
}) => {
  const phone = await openPhone({ launchOptions: { camera: 'denied' } });

  await phone.getButton('Scan QR').tap();

  await expect(phone.getText(/needs the camera only to read the QR code/)).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await phone.getButton('Enter code instead').tap();
  await phone.joinDisplay(display);
});

test('the first scan asks for the camera, and joins once it is allowed', async ({
  display,
  phone,
}) => {
  await phone.scanImage(await display.qrCode.screenshot());

  await phone.getButton('Allow').tap();

  await phone.expectSessionScreen();
});

test('the scanner starts on return from allowing the camera in the system settings', async ({
  display,
  openPhone,
}) => {
  const phone = await openPhone({ launchOptions: { camera: 'denied' } });
  await phone.scanImage(await display.qrCode.screenshot());

  await phone.getButton('Open Settings').tap();
  await phone.getButton('Allow').tap();

  await phone.expectSessionScreen();
});

test('a phone without a working camera says so and offers manual entry', async ({ openPhone }) => {
  const phone = await openPhone({ launchOptions: { camera: 'granted' } });
  await phone.device.runCommand('setCameraSource', { type: 'missing' });

  await phone.getButton('Scan QR').tap();

  await expect(phone.getText("The camera isn't available")).toBeVisible();
  await expect(phone.getButton('Enter code instead')).toBeEnabled();
});
