import { parsePairingUrl } from '../../common/protocol/pairingUrl';
import { expect, test } from '../support/fixtures';

/** UUIDs, tokens, colors and timestamps, which can contain a password's four digits by chance. */
const GENERATED_VALUES = /[\w-]{22,}|#[\da-f]{6}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

function findNumbers(text) {
  return text.replace(GENERATED_VALUES, '').match(/\d+/g);
}

async function readStoredAndLoggedText(phone) {
  const messages = await phone.page.consoleMessages();
  return JSON.stringify([
    await phone.device.readStorage(),
    messages.map(message => message.text()),
  ]);
}

test('a typed password is neither stored nor logged', async ({ display, joinPhone }) => {
  const { code, password } = await display.readCredentials();

  const phone = await joinPhone({ name: 'Teacher' });

  await expect.poll(() => readStoredAndLoggedText(phone)).toContain('lastUsedAt');
  const numbers = findNumbers(await readStoredAndLoggedText(phone));
  expect(numbers).toContain(code);
  expect(numbers).not.toContain(password);
});

test('the password and token of a QR code are neither stored nor logged', async ({
  display,
  openPhone,
}) => {
  const { password, pairingToken } = parsePairingUrl(await display.readPairingUrl());
  const phone = await openPhone({ name: 'Teacher', launchOptions: { camera: 'granted' } });

  await phone.scanImage(await display.qrCode.screenshot());

  await expect.poll(() => readStoredAndLoggedText(phone)).toContain('lastUsedAt');
  const text = await readStoredAndLoggedText(phone);
  expect(findNumbers(text)).not.toContain(password);
  expect(text).not.toContain(pairingToken);
});

test('the device ID is in secure storage only', async ({ joinPhone }) => {
  const phone = await joinPhone();

  const [{ deviceId }] = phone.getSentCalls('join');
  const storage = await phone.device.readStorage();
  const keys = Object.keys(storage).filter(key => storage[key].includes(deviceId));
  expect(keys).toEqual(['default/secure/deviceId']);
});
