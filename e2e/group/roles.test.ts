import { RELEASED_STATE } from '../broadcast/fixtures';
import { COLORS, expectColor } from '../support/pixels';

import { expect, getViewerPicture, openViewer, setRole, test } from './fixtures';

test('a viewer can watch the display but not broadcast', async ({
  display,
  pupil,
  startSender,
}) => {
  await startSender('Teacher', COLORS.blue);

  await setRole(display, pupil, 'Viewer');

  await expect(pupil.getButton('Start broadcast')).toBeHidden();
  await openViewer(pupil);
  await expectColor(getViewerPicture(pupil), COLORS.blue);
});

test('making a sender a viewer stops their broadcast', async ({ display, pupil }) => {
  await pupil.startBroadcast();

  await setRole(display, pupil, 'Viewer');

  await expect(pupil.getAlert('Broadcast stopped')).toBeVisible();
  await expect(display.slots).toHaveCount(0);
  await pupil.device.expectState(RELEASED_STATE);
});

test('Remove ends the broadcast', async ({ display, pupil }) => {
  const entry = display.getManageEntry('People', pupil.name);
  await pupil.startBroadcast();
  await display.openManagePanel();

  await entry.getByRole('button', { name: 'Remove' }).click();
  await entry.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(pupil.getAlert('You were removed')).toBeVisible();
  await expect(display.slots).toHaveCount(0);
  await pupil.device.expectState(RELEASED_STATE);
});
