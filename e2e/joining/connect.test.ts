import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../common/protocol/limits';
import { expect, test } from '../support/fixtures';

const convertDigits = (text, zero) =>
  text.replace(/\d/g, digit => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));

const SPELLINGS = {
  'with spaces around and between the digits': text => ` ${[...text].join(' ')} `,
  'with dashes': text => `${text.slice(0, 2)}-${text.slice(2, 3)}–${text.slice(3)}`,
  'in full-width digits': text => convertDigits(text, '０'),
  'in Arabic-Indic digits': text => convertDigits(text, '٠'),
};

test('acceptance check 1: a fresh install has no recent displays and Next is disabled', async ({
  phone,
}) => {
  await expect(phone.getText(/^No recent displays/)).toBeVisible();
  await expect(phone.getButton('Next')).toBeDisabled();
});

test('acceptance check 2: a 3-digit password keeps Next disabled and shows a hint', async ({
  phone,
}) => {
  await phone.enterCredentials({ code: '123456789', password: '123' });

  await expect(phone.getText('The password has 4 digits.')).toBeVisible();
  await expect(phone.getButton('Next')).toBeDisabled();
});

test('a letter in the code keeps Next disabled and shows a hint', async ({ phone }) => {
  await phone.enterCredentials({ code: '12345o789', password: '1234' });

  await expect(phone.getText('The display code has 6 to 9 digits.')).toBeVisible();
  await expect(phone.getButton('Next')).toBeDisabled();
});

test('after a join, the phone names the display and the display names the phone', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone({ name: 'Teacher' });

  await expect(phone.getText('Room 12')).toBeVisible();
  await expect(phone.getText('Presenter')).toBeVisible();
  await expect(display.participants).toHaveText(['Teacher']);
});

test('joins when both fields are typed key by key and ended with Enter', async ({
  display,
  phone,
}) => {
  const { code, password } = await display.readCredentials();
  await phone.codeField.tap();

  await phone.page.keyboard.type(`${code}\n${password}\n`, { delay: 50 });

  await phone.expectSessionScreen();
});

for (const [spelling, formatDigits] of Object.entries(SPELLINGS)) {
  test(`joins with a code and password pasted ${spelling}`, async ({ display, phone }) => {
    const { code, password } = await display.readCredentials();

    await phone.submitCredentials({ code: formatDigits(code), password: formatDigits(password) });

    await phone.expectSessionScreen();
  });
}

test('a double tap on Next joins once', async ({ display, phone }) => {
  await phone.enterCredentials(await display.readCredentials());

  await phone.getButton('Next').dblclick();

  await phone.expectSessionScreen();
  expect(phone.getSentCalls('join')).toHaveLength(1);
});

test('a join raises the local network prompt', async ({ joinPhone }) => {
  const phone = await joinPhone({ launchOptions: { platform: 'ios' } });

  await phone.device.expectState({ hasRequestedLocalNetwork: true });
});

test('without a network, Connect shows the offline banner and disables Next', async ({
  openPhone,
}) => {
  const phone = await openPhone({ launchOptions: { network: 'airplane' } });

  await phone.enterCredentials({ code: '123456789', password: '1234' });

  await expect(phone.getAlert("You're offline")).toBeVisible();
  await expect(phone.getButton('Next')).toBeDisabled();
});

test('what was typed offline joins once the network is back', async ({ display, openPhone }) => {
  const phone = await openPhone({ launchOptions: { network: 'airplane' } });
  await phone.enterCredentials(await display.readCredentials());

  await phone.device.runCommand('setNetwork', 'online');
  await expect(phone.getAlert("You're offline")).toBeHidden();
  await phone.getButton('Next').tap();

  await phone.expectSessionScreen();
});

test('a join without an answer shows "Can\'t reach display" after 8 s', async ({ openPhone }) => {
  const phone = await openPhone({ launchOptions: { network: 'unreachable' } });
  const startTime = Date.now();

  await phone.submitCredentials({ code: '123456789', password: '1234' });

  await expect(phone.getAlert("Can't reach display")).toBeVisible();
  expect(Date.now() - startTime).toBeGreaterThanOrEqual(ACKNOWLEDGEMENT_TIMEOUT_MS);
  await expect(phone.getButton('Next')).toBeEnabled();
});

test('in a build without a server, Next points to Settings', async ({ openPhone }) => {
  const phone = await openPhone({ launchOptions: { server: '' } });

  await phone.submitCredentials({ code: '123456789', password: '1234' });

  await expect(
    phone.getAlert('No server set').getByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
});
