import { test } from '../receiver/testing/fixtures';

import { captureReceiver, LONGEST_DISPLAY_NAME, LONGEST_PERSON_NAME } from './capture';

const CLASS_SIZE = 30;

test('Lobby', async ({ display, joinClient }) => {
  await captureReceiver('lobby', display.code);

  await display.setName(LONGEST_DISPLAY_NAME);
  await joinClient(LONGEST_PERSON_NAME);
  await Promise.all(Array.from({ length: CLASS_SIZE }, () => joinClient()));
  await captureReceiver('lobby-full', display.participants.first());

  await display.getButton('End session').click();
  await captureReceiver('end-session', display.page.getByRole('alertdialog'));
});

test('Registration and outages', async ({ launchServer, openDisplay, page }) => {
  const server = await launchServer({ env: { REGISTRATION_KEY: 'key-of-this-test-server' } });
  await page.context().setExtraHTTPHeaders({ 'x-forwarded-for': '203.0.113.7' });
  await page.goto(server.url);
  await captureReceiver('registration-key', page.getByLabel('Registration key'));

  const display = await openDisplay({ serverUrl: server.url });
  const secondPage = await display.page.context().newPage();
  await secondPage.goto(server.url);
  await captureReceiver('replaced', display.getButton('Use this window'));

  await server.kill();
  await captureReceiver('server-offline', secondPage.getByText('Server connection lost.'));
});
