import { expect, test } from './testing/fixtures';

test('turns approval on with the first moderator', async ({ display, joinClient }) => {
  await joinClient();
  const panel = await display.openManagePanel();
  await panel.getByRole('radio', { name: 'Moderator' }).click();
  await expect(panel.getByRole('switch', { name: 'Require approval' })).toBeChecked();
});

for (const [label, status] of [
  ['Approve', 'approved'],
  ['Deny', 'denied'],
]) {
  test(`"${label}" answers a request with ${status}`, async ({ display, joinClient }) => {
    const client = await joinClient();
    const approval = (await display.openManagePanel()).getByRole('switch', { name: 'approval' });
    await approval.click();
    await expect(approval).toBeChecked();
    await client.sendSignal('request', { action: 'create' });
    await display.getButton(label).click();
    await expect.poll(() => client.signals.at(-1)?.payload).toMatchObject({ status });
  });
}

test('changes the password when a participant is removed', async ({ display, joinClient }) => {
  const { password } = await display.readCredentials();
  await joinClient('Pupil');
  await display.openManagePanel();
  const card = display.getManageEntry('People', 'Pupil');
  await card.getByRole('button', { name: 'Remove' }).click();
  await card.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(card).toBeHidden();
  await expect(display.password).not.toHaveText(password);
});

test('shows the pointer of the participant in control', async ({ display, joinClient }) => {
  const client = await joinClient('Pupil');
  await (await display.openManagePanel()).getByRole('switch', { name: 'Remote control' }).click();
  await display.page.getByText('Pupil is in control').waitFor();
  await client.sendSignal('control', { type: 'move', x: 0.25, y: 0.5, t: 0 });
  const pointer = await display.page.getByRole('img', { name: 'Pointer of Pupil' }).boundingBox();
  const stage = await display.stage.boundingBox();
  expect(pointer.x / stage.width).toBeCloseTo(0.25);
  expect(pointer.y / stage.height).toBeCloseTo(0.5);
});
