import { RELEASED_STATE } from '../broadcast/fixtures';
import { COLORS, expectColor } from '../support/pixels';

import { expect, getSwitch, openModeratorPanel, openViewer, test } from './fixtures';

test.beforeEach('the pupil waits for the moderator', async ({ moderator, pupil }) => {
  await pupil.getButton('Start broadcast').tap();
  await expect(pupil.getAlert('Waiting for moderator')).toBeVisible();
  await openModeratorPanel(moderator);
});

test('acceptance check 7: a denied request shows "Denied" and returns to Session', async ({
  moderator,
  pupil,
}) => {
  await moderator.getButton('Deny Pupil').tap();

  await expect(pupil.page.getByRole('alert')).toContainText(['Denied']);
  await expect(pupil.getAlert('Waiting for moderator')).toBeHidden();
  await pupil.expectSessionScreen();
  await expect(pupil.getButton('Start broadcast')).toBeEnabled();
  await pupil.device.expectState(RELEASED_STATE);
});

test('an approval leads from Viewer to "Your turn", and Start goes live', async ({
  display,
  moderator,
  pupil,
}) => {
  await pupil.device.fillScreen(COLORS.green);
  await openViewer(pupil);

  await moderator.getButton('Approve Pupil').tap();
  await expect(pupil.getAlert('Your turn')).toBeVisible();
  await expect(pupil.device.picker).toBeHidden();
  await pupil.getButton('Start').tap();
  await pupil.device.confirmPicker();

  await expectColor(display.getSlot(pupil.name), COLORS.green);
});

test('Cancel withdraws a pending request', async ({ moderator, pupil }) => {
  await pupil.getButton('Cancel').tap();

  await expect(moderator.getText('Nobody is waiting to share.')).toBeVisible();
  await expect(pupil.getButton('Start broadcast')).toBeVisible();
  await expect(pupil.page.getByRole('alert')).toHaveCount(0);
});

test('Cancel on "Your turn" frees the reserved slot', async ({ moderator, pupil }) => {
  await moderator.getButton('Approve Pupil').tap();
  await expect(moderator.getText('Slot 1 · Starting')).toBeVisible();
  await expect(pupil.getAlert('Your turn')).toBeVisible();

  await pupil.getButton('Cancel').tap();

  await expect(moderator.getButton('Slot 1: Empty')).toBeVisible();
});

test('turning approval off admits whoever is waiting', async ({ moderator, pupil }) => {
  await getSwitch(moderator, 'Require approval').tap();

  await expect(getSwitch(moderator, 'Require approval')).not.toBeChecked();
  await expect(pupil.getAlert('Your turn')).toBeVisible();
});
