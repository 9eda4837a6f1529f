import { MAX_PARTICIPANTS } from '../../common/protocol/limits';
import { dropDatabase } from '../../dev/database';
import { expect, test } from '../receiver/testing/fixtures';

const DISPLAY_FAILURE_LIMIT = 30;

async function submitFiveWrongPasswords(phone, display) {
  const credentials = await display.createWrongCredentials();
  for (let attemptCount = 1; attemptCount <= 5; attemptCount++) {
    await phone.submitCredentials(credentials);
    await expect.poll(() => phone.getSentCalls('join')).toHaveLength(attemptCount);
    await expect(phone.getAlert(attemptCount < 5 ? 'Wrong password' : 'Too many')).toBeVisible();
  }
}

function joinWithManyDevices(deviceCount, createClient, credentials) {
  return Promise.all(
    Array.from({ length: deviceCount }, () => createClient().joinSession(credentials)),
  );
}

test('acceptance check 3: five wrong passwords lock joining for 60 s, with a countdown', async ({
  display,
  phone,
}) => {
  const readSeconds = async () =>
    Number(/(\d+)\ss/.exec(await phone.getAlert('Too many').innerText())[1]);

  await submitFiveWrongPasswords(phone, display);

  const initialSeconds = await readSeconds();
  expect(initialSeconds).toBeGreaterThan(40);
  expect(initialSeconds).toBeLessThanOrEqual(60);
  await expect.poll(readSeconds).toBeLessThan(initialSeconds);
  await phone.enterCredentials(await display.readCredentials());
  await expect(phone.getButton('Next')).toBeDisabled();
});

test('restarting the app does not end a lockout', async ({ display, phone }) => {
  await submitFiveWrongPasswords(phone, display);
  await phone.launchApp();

  await phone.submitCredentials(await display.readCredentials());

  await expect(phone.getAlert('Too many wrong attempts')).toBeVisible();
});

test('an unknown code is refused and stays in its field', async ({ phone }) => {
  await phone.submitCredentials({ code: '123456', password: '1234' });

  await expect(phone.getAlert('No display has this code')).toBeVisible();
  await expect(phone.codeField).toHaveValue('123 456');
});

test('the right password joins after a wrong one', async ({ display, phone }) => {
  await phone.submitCredentials(await display.createWrongCredentials());
  await expect(phone.getAlert('Wrong password')).toBeVisible();

  await phone.submitCredentials(await display.readCredentials());

  await phone.expectSessionScreen();
});

test('the previous password is refused as expired', async ({ display, phone }) => {
  const credentials = await display.readCredentials();
  await display.rotatePassword();

  await phone.submitCredentials(credentials);

  await expect(phone.getAlert('Password expired – check the display for a new one')).toBeVisible();
});

test('a display whose page is closed is reported as offline', async ({ display, phone }) => {
  const credentials = await display.readCredentials();
  await display.page.close();

  await phone.submitCredentials(credentials);

  await expect(phone.getAlert('The display is offline')).toBeVisible();
});

test('a display that has had too many wrong passwords points to its QR code', async ({
  display,
  phone,
  createClient,
}) => {
  await joinWithManyDevices(
    DISPLAY_FAILURE_LIMIT,
    createClient,
    await display.createWrongCredentials(),
  );

  await phone.submitCredentials(await display.readCredentials());

  await expect(phone.getAlert('too many wrong passwords – scan its QR code')).toBeVisible();
});

test('a full session is reported as full', async ({ display, phone, createClient }) => {
  const credentials = await display.readCredentials();
  for (let joinedCount = 0; joinedCount < MAX_PARTICIPANTS; joinedCount += 10) {
    await joinWithManyDevices(10, createClient, credentials);
  }

  await phone.submitCredentials(credentials);

  await expect(phone.getAlert('This session is full')).toBeVisible();
});

test('a phone whose device ID is still connected is told to wait', async ({
  display,
  phone,
  createClient,
}) => {
  const credentials = await display.readCredentials();
  const storage = await phone.device.readStorage();
  await createClient('Pupil', storage['default/secure/deviceId']).joinSession(credentials);

  await phone.submitCredentials(credentials);

  await expect(phone.getAlert('This phone is still connected')).toBeVisible();
});

test('a removed participant cannot join the session again', async ({ display, joinPhone }) => {
  const phone = await joinPhone({ name: 'Pupil 1' });
  await display.openManagePanel();
  await display
    .getManageEntry('People', phone.name)
    .getByRole('button', { name: 'Remove' })
    .click();
  await display.page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(phone.getAlert('You were removed')).toBeVisible();

  await phone.submitCredentials(await display.readCredentials());

  await expect(phone.getAlert("You can't join this session")).toBeVisible();
});

test('a server without its database is reported as having a problem', async ({
  launchServer,
  openPhone,
}) => {
  const server = await launchServer();
  const phone = await openPhone({ serverUrl: server.url });
  await dropDatabase(server.env.DATABASE_URL);

  await phone.submitCredentials({ code: '123456789', password: '1234' });

  await expect(phone.getAlert('The server has a problem')).toBeVisible();
});
