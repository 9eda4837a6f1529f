import { COLORS, expectColor } from '../support/pixels';

import { expect, test } from './testing/fixtures';

const REGISTRATION_KEY = 'key-of-this-test-server';

test.use({
  server: async ({ launchServer }, provide) =>
    provide(await launchServer({ env: { REGISTRATION_KEY } })),
});

test.describe('behind an untrusted proxy', () => {
  test.use({ extraHTTPHeaders: { 'x-forwarded-for': '203.0.113.7' } });

  async function submitKey(page, server, key) {
    await page.goto(server.url);
    await page.getByLabel('Registration key').fill(key);
    await page.getByRole('button', { name: 'Register display' }).click();
  }

  test('says that a registration key is wrong', async ({ page, server }) => {
    await submitKey(page, server, 'another-key');
    await expect(page.getByRole('alert')).toContainText('That key isn’t right.');
  });

  test('asks for the registration key only once', async ({ page, server }) => {
    const code = page.getByRole('status', { name: 'Display code' });
    await submitKey(page, server, ` ${REGISTRATION_KEY} `);
    const expectedCode = await code.innerText();
    await page.reload();
    await expect(code).toHaveText(expectedCode);
  });
});

test('takes the display back from a window that replaced it', async ({ display, server }) => {
  const credentials = await display.readCredentials();
  const secondPage = await display.page.context().newPage();
  await secondPage.goto(server.url);
  await display.getButton('Use this window').click();
  await expect(secondPage.getByText('This display is open in another window')).toBeVisible();
  expect(await display.readCredentials()).toEqual(credentials);
});

test('registers again after a server restart', async ({ display, server, joinClient }) => {
  const notice = display.page.getByText('Server connection lost.');
  await server.kill();
  await expect(notice).toBeVisible();
  await server.restart();
  await expect(notice).toBeHidden();
  await joinClient('Teacher');
  await expect(display.page.getByRole('listitem')).toHaveText('Teacher');
});

test('reports an action that fails while the server is down', async ({ display, server }) => {
  await server.kill();
  await display.getButton('New password').click();
  await expect(display.page.getByText('the server isn’t answering')).toBeVisible();
});

test('keeps video playing while the server is down', async ({ display, server, startSender }) => {
  const sender = await startSender('Teacher', COLORS.red);
  await server.kill();
  await display.page.getByText('Server connection lost.').waitFor();
  await sender.setColor(COLORS.green);
  await expectColor(display.getSlot('Teacher'), COLORS.green);
});
