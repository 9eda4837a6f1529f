import { CENTER } from '../support/pixels';

import { matchClick, tapPicture, test } from './controlFixtures';
import {
  expect,
  getSwitch,
  grantControl,
  openModeratorPanel,
  openViewer,
  startRemoteControl,
  turnControlOn,
} from './fixtures';

const IGNORED_POINT = { x: 0.2, y: 0.8 };

test('touches are sent only with the grant and the toggle on', async ({
  display,
  pupil,
  receivedEvents,
}) => {
  await openViewer(pupil);
  await expect(getSwitch(pupil, 'Remote control')).toBeDisabled();
  await tapPicture(pupil, IGNORED_POINT);
  await grantControl(display, pupil);
  await expect(getSwitch(pupil, 'Remote control')).toBeEnabled();
  await tapPicture(pupil, IGNORED_POINT);

  await turnControlOn(pupil);
  await tapPicture(pupil, CENTER);

  await expect.poll(() => receivedEvents).toMatchObject(matchClick(CENTER));
});

test('a tap during an outage is dropped, not sent after the reconnection', async ({
  controller,
  display,
  receivedEvents,
}) => {
  await controller.device.runCommand('setNetwork', 'unreachable');
  await tapPicture(controller, IGNORED_POINT);
  await controller.device.runCommand('setNetwork', 'airplane');
  await expect(getSwitch(controller, 'Remote control')).toBeDisabled();

  await controller.device.runCommand('setNetwork', 'online');
  await expect(display.page.getByText('Pupil is in control')).toBeHidden();
  await controller.getButton('Back').tap();
  await startRemoteControl(display, controller);
  await tapPicture(controller, CENTER);

  await expect.poll(() => receivedEvents).toMatchObject(matchClick(CENTER));
});

test('a moderator revokes control', async ({ controller, display, moderator }) => {
  const pointer = display.page.getByRole('img', { name: 'Pointer of Pupil' });
  await tapPicture(controller, CENTER);
  await expect(pointer).toBeVisible();
  await openModeratorPanel(moderator);

  await moderator.getButton('Revoke control').tap();

  await expect(pointer).toBeHidden();
  await expect(getSwitch(controller, 'Remote control')).toBeDisabled();
  await expect(getSwitch(controller, 'Remote control')).not.toBeChecked();
});
