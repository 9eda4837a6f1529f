import { parseAppLink, parsePairingUrl } from '../../common/protocol/pairingUrl';

import { expect, test } from './testing/fixtures';

test('passes the scanned pairing on to the app', async ({ display, page }) => {
  const pairingUrl = await display.readPairingUrl();
  await page.goto(pairingUrl);
  const link = await page.getByRole('link', { name: 'Open in Chalkbeam' }).getAttribute('href');
  expect(parseAppLink(link)).toMatchObject(parsePairingUrl(pairingUrl));
});

test('shows the code and the password for typing', async ({ display, page }) => {
  await page.goto(await display.readPairingUrl());
  await expect(page.getByLabel('Display code')).toHaveText(await display.code.innerText());
  await expect(page.getByLabel('Password')).toHaveText(await display.password.innerText());
});

test('says what to do about an incomplete link', async ({ page, server }) => {
  await page.goto(`${server.url}/join#code=123456789`);
  await expect(page.getByRole('heading')).toHaveText('This link is incomplete');
  await expect(page.getByRole('link')).toBeHidden();
});
