import { expect, test } from '../support/fixtures';

const HEALTH_URL_PATTERN = '**/healthz';

function getAddressRow(phone) {
  return phone.getButton(/^Server address/);
}

function getAddressField(phone) {
  return phone.page.getByRole('textbox', { name: 'Server address' });
}

async function openServerDialog(phone) {
  await phone.getButton('Settings').tap();
  await getAddressRow(phone).tap();
}

async function submitAddress(phone, text) {
  await getAddressField(phone).fill(text);
  await getAddressField(phone).press('Enter');
}

test('a saved address is used for joining after a restart', async ({
  display,
  openPhone,
  server,
}) => {
  const phone = await openPhone({ launchOptions: { server: '' } });
  await openServerDialog(phone);
  await getAddressField(phone).fill(new URL(server.url).host);
  await phone.getButton('Save').tap();
  await expect(getAddressRow(phone)).toContainText(server.url);

  await phone.launchApp();
  await phone.joinDisplay(display);

  await expect(display.participants).toHaveCount(1);
});

test('an address is saved as its origin, and an empty one as the default', async ({
  phone,
  server,
}) => {
  await phone.getButton('Settings').tap();

  for (const [text, expectedUrl] of [
    [' Share.Example.org/ ', 'https://share.example.org'],
    ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
    ['１９２．１６８．１．２１：３０００', 'http://192.168.1.21:3000'],
    ['HTTPS://example.org/join#code=123456789', 'https://example.org'],
    ['', server.url],
  ]) {
    await getAddressRow(phone).tap();
    await submitAddress(phone, text);

    await expect(phone.getText(expectedUrl)).toBeVisible();
  }
});

test('an unusable address stays in the field, with the reason', async ({ phone }) => {
  await openServerDialog(phone);

  for (const [text, message] of [
    ['room 12', /^Enter an address like/],
    ['http://share.example.org', /needs an https:\/\/ address/],
    ['192,168,1,20', /^Enter an address like/],
  ]) {
    await submitAddress(phone, text);

    await expect(phone.getText(message)).toBeVisible();
    await expect(getAddressField(phone)).toHaveValue(text);
  }
});

test('"Test connection" confirms a working server until the address changes', async ({ phone }) => {
  await openServerDialog(phone);

  await phone.getButton('Test connection').tap();

  await expect(phone.getAlert('The server is working.')).toBeVisible();
  await getAddressField(phone).fill('127.0.0.1');
  await expect(phone.getAlert('The server is working.')).toBeHidden();
});

test('"Test connection" names the cause of a failure', async ({ phone }) => {
  const json = { service: 'chalkbeam', status: 'unavailable' };
  await openServerDialog(phone);

  for (const [handleRoute, message] of [
    [route => route.abort('connectionrefused'), 'No answer.'],
    [route => route.fulfill({ body: '<h1>Printer</h1>' }), "it isn't a Chalkbeam server"],
    [route => route.fulfill({ status: 503, json }), 'its database is down'],
  ]) {
    await phone.page.route(HEALTH_URL_PATTERN, handleRoute);
    await phone.getButton('Test connection').tap();

    await expect(phone.getAlert(message)).toBeVisible();
  }
});

test('a late failure of a mistyped address keeps the result of the corrected one', async ({
  phone,
  server,
}) => {
  const mistypedUrl = 'http://127.0.0.1:300';
  const pendingRoutes = [];
  await phone.page.route(`${mistypedUrl}/healthz`, route => pendingRoutes.push(route));
  await openServerDialog(phone);
  for (const address of [mistypedUrl, server.url]) {
    await getAddressField(phone).fill(address);
    await phone.getButton('Test connection').tap();
  }
  await expect(phone.getAlert('The server is working.')).toBeVisible();

  await pendingRoutes[0].abort();

  // A trial takes several frames, in which the app handles the failure.
  await phone.getButton('Save').tap({ trial: true });
  await expect(phone.getAlert('The server is working.')).toBeVisible();
});
