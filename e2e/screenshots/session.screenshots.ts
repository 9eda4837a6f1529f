import { getSwitch, getViewerPicture, grantControl, openViewer, setRole } from '../group/fixtures';
import { expect, test } from '../receiver/testing/fixtures';
import { COLORS } from '../support/pixels';

import {
  capturePhone,
  captureReceiver,
  LONGEST_DISPLAY_NAME,
  LONGEST_PERSON_NAME,
} from './capture';

const SCREEN_SIZE = { width: 540, height: 1170 };

async function drawEllipse(surface) {
  const { mouse } = surface.page();
  const { x, y, width, height } = await surface.boundingBox();
  const getPosition = angle => [
    x + width * (0.5 + 0.3 * Math.cos(angle)),
    y + height * (0.45 + 0.15 * Math.sin(angle)),
  ];
  await mouse.move(...getPosition(0));
  await mouse.down();
  for (let angle = 0; angle < 6.6; angle += 0.3) {
    await mouse.move(...getPosition(angle));
  }
  await mouse.up();
}

test('Broadcast', async ({ joinPhone, display }) => {
  const phone = await joinPhone({ name: 'Teacher', screenSize: SCREEN_SIZE });
  const slot = display.getSlot('Teacher');
  await phone.startBroadcast();
  await capturePhone('broadcasting', phone.getButton(/^Network/));

  await phone.getButton('Dismiss').tap();
  await phone.getButton(/^Network/).tap();
  await capturePhone('broadcasting-details', phone.getText('Resolution'));

  await phone.getButton(/^Network/).tap();
  await phone.getButton('Pause').tap();
  await capturePhone('broadcasting-paused', phone.getButton('Resume'));
  await captureReceiver('paused', slot.getByText('Paused'));

  await phone.getButton('Resume').tap();
  await slot.getByText('Paused').waitFor({ state: 'hidden' });
  await phone.device.runCommand('setNetwork', 'airplane');
  await capturePhone('broadcasting-reconnecting', phone.getAlert('Connection lost'));
  await captureReceiver('reconnecting', slot.getByText('Reconnecting'));
  await capturePhone('session-failed', phone.getButton('Rejoin'));
});

test('Annotation and Viewer', async ({ joinPhone, display }) => {
  const teacher = await joinPhone({ name: 'Teacher', screenSize: SCREEN_SIZE });
  const canvas = teacher.page.getByRole('img', { name: 'Drawing area' });
  await teacher.startBroadcast();
  await teacher.device.runCommand('showSlide', 0);
  // Annotate opens on a picture that stayed for at least 3 s.
  await teacher.page.waitForTimeout(5000);
  await teacher.device.runCommand('openApp', 'chalkbeam');
  await teacher.getButton('Annotate').tap();
  await drawEllipse(canvas);
  await capturePhone('annotation-snapshot', canvas);
  await captureReceiver('annotation', display.getSlot('Teacher'));

  const pupil = await joinPhone({ name: 'Pupil 1' });
  const picture = pupil.page.getByRole('img', { name: "The display's screen" });
  await pupil.getButton('View display').tap();
  await capturePhone('viewer', picture);

  await pupil.getButton('Annotate').tap();
  await pupil.page.getByRole('radio', { name: 'Yellow' }).tap();
  await drawEllipse(picture);
  await capturePhone('viewer-annotation', picture);

  await teacher.page.getByRole('switch', { name: 'Whiteboard' }).tap();
  await capturePhone('annotation-whiteboard', canvas);
});

test('Waiting for a turn', async ({ joinPhone, startSender, display }) => {
  await display.setName(LONGEST_DISPLAY_NAME);
  const phone = await joinPhone({ name: 'Pupil 5' });
  await startSender(LONGEST_PERSON_NAME, COLORS.blue);
  await startSender('Pupil 2', COLORS.green, { width: 320, height: 180 });
  await capturePhone('session', phone.getButton('Start broadcast'));
  await captureReceiver('two-senders', display.getSlot('Pupil 2'));

  await startSender('Pupil 3', COLORS.yellow);
  await startSender('Pupil 4', COLORS.magenta);
  await phone.getButton('Start broadcast').tap();
  await capturePhone('session-queued', phone.getAlert('Display full'));
  await captureReceiver('four-senders', display.getSlot('Pupil 4'));

  await display.getButton(/^Manage/).click();
  await display.page.getByRole('switch', { name: 'Require approval' }).click();
  await capturePhone('session-waiting', phone.getAlert('Waiting for moderator'));
  await captureReceiver('manage', display.getManageEntry('Requests', 'Pupil 5'));

  await display.getManageEntry('Sharing', 'Pupil 4').getByText('Stop share').click();
  await display.getButton('Approve').click();
  await capturePhone('session-your-turn', phone.getAlert('Your turn'));
});

test('Moderator', async ({ joinPhone, joinClient, startSender, display }) => {
  const phone = await joinPhone({ name: LONGEST_PERSON_NAME });
  await startSender('Pupil 1', COLORS.blue);
  await display.getButton(/^Manage/).click();
  await display.getManageEntry('People', LONGEST_PERSON_NAME).getByLabel('Moderator').click();
  await phone.getButton('Moderator panel').waitFor();
  const pupil = await joinClient('Pupil 2');
  await pupil.sendSignal('request', { action: 'create' });
  await capturePhone('session-moderator', phone.getButton(/1 pending request/));

  await phone.getButton(/^Moderator panel/).tap();
  await capturePhone('moderator-panel', phone.getButton('Approve Pupil 2'));
});

test('Leave', async ({ joinPhone }) => {
  const phone = await joinPhone();
  await phone.device.runCommand('pressBack');
  await capturePhone('session-leave', phone.getText('Leave this session?'));
});

test('Denied request', async ({ joinPhone, display }) => {
  const phone = await joinPhone({ name: 'Pupil 1' });
  const approval = (await display.openManagePanel()).getByRole('switch', {
    name: 'Require approval',
  });
  await approval.click();
  await expect(approval).toBeChecked();
  await phone.getButton('Start broadcast').tap();
  await display.getButton('Deny').click();
  await capturePhone('session-denied', phone.getAlert('Denied'));
});

test('Remote control', async ({ joinPhone, display }) => {
  const phone = await joinPhone({ name: 'Pupil 1' });
  await setRole(display, phone, 'Viewer');
  await grantControl(display, phone);
  await capturePhone('session-viewer-role', phone.getText('Viewer'));

  await openViewer(phone);
  await getSwitch(phone, 'Remote control').tap();
  await getViewerPicture(phone).tap();
  await capturePhone('viewer-control', getViewerPicture(phone));
  await captureReceiver('control', display.page.getByText('Pupil 1 is in control'));

  await display.page.close();
  await capturePhone('viewer-display-offline', phone.getAlert('The display is offline'));
});

test('No media path', async ({ joinPhone, display }) => {
  const phone = await joinPhone({ name: 'Teacher' });
  for (const { page } of [phone, display]) {
    await page.evaluate(() => (RTCPeerConnection.prototype.addIceCandidate = async () => {}));
  }
  await phone.getButton('View display').tap();
  await capturePhone('viewer-connecting', phone.getText('Connecting to the display…'));

  await phone.getButton('Back').tap();
  await phone.getButton('Start broadcast').tap();
  await phone.device.confirmPicker();
  await capturePhone('broadcasting-no-path', phone.getAlert("Video isn't getting through"));
});
