import { expect, openModeratorPanel, test } from '../group/fixtures';

function getNameField(phone) {
  return phone.page.getByRole('textbox', { name: 'Display name' });
}

async function openNameDialog(phone) {
  await phone.getButton('Settings').tap();
  await phone.getButton(/^Display name/).tap();
}

async function submitName(phone, name) {
  await getNameField(phone).fill(name);
  await phone.getButton('Save').tap();
}

test('a name is saved without extra spaces, and survives a restart', async ({ display, phone }) => {
  await openNameDialog(phone);
  await submitName(phone, '  五年级   老师 ');
  await expect(getNameField(phone)).toBeHidden();

  await phone.launchApp();
  await phone.joinDisplay(display);

  expect(phone.getSentCalls('join')).toMatchObject([{ displayName: '五年级 老师' }]);
  await expect(display.participants).toHaveText(['五年级 老师']);
});

test('a new name of 30 emoji reaches the display during a session', async ({ display, pupil }) => {
  const name = '🙂'.repeat(30);
  await openNameDialog(pupil);

  await submitName(pupil, name);

  await expect(display.participants).toHaveText([name]);
  await expect(pupil.getButton(/^Display name/)).toContainText(name);
});

test('an invalid name stays in the field, with the reason', async ({ phone }) => {
  await openNameDialog(phone);

  for (const [name, message] of [
    ['   ', 'Enter a name.'],
    ['я'.repeat(31), 'Use 30 characters or fewer.'],
  ]) {
    await submitName(phone, name);

    await expect(phone.getText(message)).toBeVisible();
    await expect(getNameField(phone)).toHaveValue(name);
  }
});

test('a name that cannot be sent stays in the field, with the reason', async ({ pupil }) => {
  await openNameDialog(pupil);
  await pupil.device.runCommand('setNetwork', 'airplane');

  await submitName(pupil, 'Pupil 3');

  await expect(pupil.getText(/^The name couldn't be sent/)).toBeVisible();
  await expect(getNameField(pupil)).toHaveValue('Pupil 3');
});

test("markup, placeholders and right-to-left text stay text in the moderator's and the display's panel", async ({
  display,
  moderator,
  requestShare,
}) => {
  await openModeratorPanel(moderator);
  await display.openManagePanel();

  for (const name of ['<b>Pupil</b> &amp; 🙂', '$t(common.save) {{name}} $&', 'תלמיד 3 طالب']) {
    await requestShare(name);
    await moderator.getButton(`Approve ${name}`).tap();

    await expect(moderator.getButton(`Stop share: ${name}`)).toBeVisible();
    await expect(moderator.getButton(/^Slot \d:/).filter({ hasText: name })).toBeVisible();
    await expect(display.getManageEntry('Sharing', name)).toContainText(name);
  }
});
