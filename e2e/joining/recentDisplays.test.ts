import { expect, test as base } from '../support/fixtures';

const test = base.extend({
  /** A phone that has joined "Room 12" and left it. */
  phone: async ({ display, phone }, provide) => {
    await phone.joinDisplay(display);
    await phone.getButton('Leave').tap();
    await expect(phone.getButton('Use Room 12')).toBeVisible();
    await provide(phone);
  },
});

test('a recent display keeps its name and last-used time over a restart', async ({ phone }) => {
  await phone.launchApp();

  await expect(phone.getButton('Use Room 12')).toContainText('Just now');
});

test('tapping a recent display fills in its code and no password', async ({ display, phone }) => {
  const { code } = await display.readCredentials();

  await phone.getButton('Use Room 12').tap();

  await expect(phone.codeField).toHaveValue(code.match(/\d{3}/g).join(' '));
  await expect(phone.passwordField).toHaveValue('');
  await expect(phone.getButton('Next')).toBeDisabled();
});

test('a display that was joined twice is listed once', async ({ display, phone }) => {
  await phone.joinDisplay(display);

  await phone.getButton('Leave').tap();

  await expect(phone.getButton('Use Room 12')).toHaveCount(1);
});

test('a recent display remembers its server', async ({ display, launchServer, phone }) => {
  await phone.launchApp({ server: (await launchServer()).url });

  await phone.getButton('Use Room 12').tap();
  await phone.passwordField.fill((await display.readCredentials()).password);
  await phone.getButton('Next').tap();

  await phone.expectSessionScreen();
});

test('acceptance check 12: a removed display is still gone after a restart', async ({ phone }) => {
  await phone.getButton('Remove Room 12').tap();
  await expect(phone.getText(/^No recent displays/)).toBeVisible();

  await phone.launchApp();

  await expect(phone.getText(/^No recent displays/)).toBeVisible();
});
