import { PASSWORD_ROTATION_INTERVAL_MS } from '../../common/protocol/limits';
import { parsePairingUrl } from '../../common/protocol/pairingUrl';
import { INSECURE_HOST_NAME } from '../support/chromium';
import { COLORS, expectColor } from '../support/pixels';

import { expect, test } from './testing/fixtures';

test('keeps the code and the password over a reload', async ({ display }) => {
  const credentials = await display.readCredentials();
  await display.page.reload();
  expect(await display.readCredentials()).toEqual(credentials);
});

test('draws the current credentials in the QR code', async ({ display, server }) => {
  await display.rotatePassword();
  const pairing = parsePairingUrl((await display.readPairingUrl()) ?? '');
  expect(pairing).toMatchObject({ ...(await display.readCredentials()), serverUrl: server.url });
});

test('keeps a new name, without stray spaces, over a reload', async ({ display, joinClient }) => {
  const states = [];
  (await joinClient()).socket.on('session-state', state => states.push(state));
  await display.setName('  Science   lab ');
  await expect.poll(() => states.at(-1)?.channelName).toBe('Science lab');
  await display.page.reload();
  await expect(display.page.getByRole('textbox')).toHaveValue('Science lab');
});

for (const [name, message] of [
  [' ', 'Enter a name for this display.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
]) {
  test(`answers an invalid name with "${message}"`, async ({ display }) => {
    await display.setName(name);
    await expect(display.page.getByRole('alert')).toHaveText(message);
    await expect(display.page.getByRole('textbox')).toHaveValue(name);
  });
}

test('"New password" expires the previous one', async ({ display, createClient }) => {
  const credentials = await display.readCredentials();
  await display.rotatePassword();
  expect(await createClient().joinSession(credentials)).toEqual({ error: 'expired' });
});

test('rotates the password when the countdown ends', async ({ display }) => {
  const { password } = await display.readCredentials();
  await display.page.clock.setFixedTime(Date.now() + PASSWORD_ROTATION_INTERVAL_MS);
  await expect(display.password).not.toHaveText(password);
  await expect(display.page.getByRole('timer')).toHaveText('Changes in 10:00');
});

test('continues the countdown after a reload', async ({ display }) => {
  await display.page.clock.setFixedTime(Date.now() + 4 * 60_000 + 1000);
  await display.page.reload();
  await expect(display.page.getByRole('timer')).toHaveText(/Changes in 5:\d\d/);
});

test('ends an empty session without asking', async ({ display }) => {
  const pairingUrl = await display.readPairingUrl();
  await display.getButton('End session').click();
  await expect.poll(() => display.readPairingUrl()).not.toBe(pairingUrl);
  await expect(display.page.getByRole('alertdialog')).toBeHidden();
});

test('ends a session with participants after a confirmation', async ({ display, joinClient }) => {
  await joinClient();
  await display.page.getByText('1 joined').waitFor();
  await display.endSession();
  await expect(display.page.getByText('Nobody has joined yet.')).toBeVisible();
});

test('keeps the session when the confirmation is cancelled', async ({ display, joinClient }) => {
  const client = await joinClient();
  await display.page.getByText('1 joined').waitFor();
  await display.getButton('End session').click();
  await display.getButton('Cancel').click();
  await expect(display.page.getByRole('alertdialog')).toBeHidden();
  expect(await client.requestSync()).toBeDefined();
});

test('says that typed joins are locked until "New password"', async ({ display, createClient }) => {
  const credentials = await display.createWrongCredentials();
  await Promise.all(Array.from({ length: 30 }, () => createClient().joinSession(credentials)));
  const notice = display.page.getByText('Too many wrong passwords.');
  await expect(notice).toBeVisible();
  await display.rotatePassword();
  await expect(notice).toBeHidden();
});

test('shows markup, emoji and right-to-left names as text', async ({ display, joinClient }) => {
  const names = ['<img src=x onerror=alert(1)>', '🦊 Pupil {{count}}', 'תלמיד 3'];
  for (const name of names) {
    await joinClient(name);
  }
  await expect(display.page.getByRole('listitem')).toHaveText(names);
});

test('says what needs HTTPS on an insecure origin', async ({ openDisplay }) => {
  const display = await openDisplay({ hostName: INSECURE_HOST_NAME });
  await expect(display.page.getByText('need HTTPS')).toBeVisible();
  await expect(display.getButton('Share entire screen')).toBeHidden();
});

test('keeps the QR code readable under strokes', async ({ display, joinClient }) => {
  const expectedUrl = await display.readPairingUrl();
  const client = await joinClient();
  const points = Array.from({ length: 101 }, (_, index) => ({ x: index % 2, y: index / 100 }));
  await client.drawStroke({ points });
  await expectColor(display.stage, COLORS.red, { point: { x: 0.5, y: 0.05 } });
  expect(await display.readPairingUrl()).toBe(expectedUrl);
});

test('requests a screen wake lock', async ({ display }) => {
  await display.page.addInitScript(() => {
    const { request } = WakeLock.prototype;
    WakeLock.prototype.request = function (type) {
      window.requestedLockType = type;
      return request.call(this, type);
    };
  });
  await display.page.reload();
  await expect.poll(() => display.page.evaluate(() => window.requestedLockType)).toBe('screen');
});
