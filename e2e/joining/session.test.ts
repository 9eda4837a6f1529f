import { expect, test } from '../support/fixtures';

test('the participant list shows someone who joins later', async ({ joinPhone }) => {
  const teacher = await joinPhone({ name: 'Teacher' });

  await joinPhone({ name: 'Pupil 1' });

  await expect(teacher.getText('Participants (2)')).toBeVisible();
  await expect(teacher.getText('Pupil 1')).toBeVisible();
});

test('markup, emoji and right-to-left text in a name stay text', async ({ display, joinPhone }) => {
  const name = '<b>&amp;</b> {{x}} 🎓 تلميذ';

  const phone = await joinPhone({ name });

  await expect(phone.getText(name)).toBeVisible();
  await expect(display.participants).toHaveText([name]);
});

test('Leave returns to Connect and takes the name off the display', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone();
  await expect(display.participants).toHaveCount(1);

  await phone.getButton('Leave').tap();

  await expect(phone.passwordField).toHaveValue('');
  await expect(display.participants).toHaveCount(0);
});

test('"End session" on the display returns the phone to Connect with a notice', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone();

  await display.endSession();

  await expect(phone.getAlert('Session ended')).toBeVisible();
  await expect(phone.codeField).toBeVisible();
});

test("Android's Back asks before it leaves the session", async ({ joinPhone }) => {
  const phone = await joinPhone();

  await phone.device.runCommand('pressBack');

  await expect(phone.getText('Leave this session?')).toBeVisible();
  expect(phone.getSentCalls('leave')).toEqual([]);
});

test('a killed app resumes its session at launch, also after a new password', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone({ name: 'Teacher' });
  await phone.killApp();
  await display.rotatePassword();

  await phone.launchApp();

  await phone.expectSessionScreen();
  await expect(display.participants).toHaveText(['Teacher']);
});

test('a killed app whose session has ended opens on Connect with a notice', async ({
  display,
  joinPhone,
}) => {
  const phone = await joinPhone();
  await phone.killApp();
  await display.endSession();

  await phone.launchApp();

  await expect(phone.getAlert('Session ended')).toBeVisible();
  await expect(phone.codeField).toBeVisible();
});

test('a session that was left is not resumed at launch', async ({ joinPhone }) => {
  const phone = await joinPhone();
  await phone.getButton('Leave').tap();
  await expect(phone.codeField).toBeVisible();

  await phone.launchApp();

  await expect(phone.codeField).toBeVisible();
  expect(phone.getSentCalls('resume')).toEqual([]);
});
