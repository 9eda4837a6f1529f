import { formatAppLink, parsePairingUrl } from '../../common/protocol/pairingUrl';
import { expect, test } from '../support/fixtures';

async function createAppLink(display) {
  return formatAppLink(parsePairingUrl(await display.readPairingUrl()));
}

test('the link on the join page launches the app ready for Next', async ({
  display,
  openPhone,
  page,
}) => {
  await page.goto(await display.readPairingUrl());
  const link = await page.getByRole('link', { name: 'Open in Chalkbeam' }).getAttribute('href');
  const phone = await openPhone({ launchOptions: { link } });

  await phone.getButton('Next').tap();

  await phone.expectSessionScreen();
});

test('a link fills in Connect and does not join', async ({ display, phone }) => {
  const { password } = await display.readCredentials();

  await phone.device.runCommand('openLink', await createAppLink(display));

  await expect(phone.passwordField).toHaveValue(password);
  await expect(phone.getButton('Next')).toBeEnabled();
  await phone.expectNoJoinAttempt();
});

test('a link that arrives while Settings is open returns to Connect', async ({
  display,
  phone,
}) => {
  await phone.getButton('Settings').tap();
  await expect(phone.getButton('Next')).toBeHidden();

  await phone.device.runCommand('openLink', await createAppLink(display));

  await expect(phone.getButton('Next')).toBeEnabled();
});

test('a link for another server asks before joining', async ({
  launchServer,
  openDisplay,
  phone,
}) => {
  const { url } = await launchServer();
  await phone.device.runCommand(
    'openLink',
    await createAppLink(await openDisplay({ serverUrl: url })),
  );

  await phone.getButton('Next').tap();

  await expect(phone.page.getByRole('dialog')).toContainText(new URL(url).host);
  await phone.expectNoJoinAttempt();
});

test('a link for another display does not end the current session', async ({
  joinPhone,
  openDisplay,
}) => {
  const phone = await joinPhone();

  await phone.device.runCommand('openLink', await createAppLink(await openDisplay()));

  await expect(phone.getAlert("You're already in a session")).toBeVisible();
  await phone.expectSessionScreen();
});
