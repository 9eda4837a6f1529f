import { FRAME_REPEAT_SCHEDULE } from '../../common/webrtc/mediaTuning';
import { RELEASED_STATE } from '../broadcast/fixtures';
import { recordFrames } from '../support/frameRecorder';
import { COLORS, expectColor, isSimilarColor } from '../support/pixels';

import {
  expect,
  getPanelTitle,
  getSwitch,
  openModeratorPanel,
  openViewer,
  setRole,
  test,
} from './fixtures';

/** Makes the captured screen follow the app: `openColor` with the panel, `closedColor` after it. */
function mirrorPanelOnScreen(phone, colors) {
  return phone.page.evaluate(({ openColor, closedColor }) => {
    let wasOpen = false;
    new MutationObserver(() => {
      const isOpen = document.body.textContent.includes('Require approval');
      if (isOpen !== wasOpen) {
        wasOpen = isOpen;
        window.phoneSimulator.drawScreen((context, { width, height }) => {
          context.fillStyle = isOpen ? openColor : closedColor;
          context.fillRect(0, 0, width, height);
        });
      }
    }).observe(document.body, { childList: true, subtree: true });
  }, colors);
}

/** Drops the receiver's Socket.IO acknowledgements, whose packets start with 43. */
function dropConfirmations(display) {
  return display.page.evaluate(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (packet) {
      if (!packet.startsWith('43')) {
        send.call(this, packet);
      }
    };
  });
}

for (const [screenName, openScreen] of Object.entries({
  Session: phone => phone.expectSessionScreen(),
  Broadcasting: phone => phone.startBroadcast(),
  Viewer: openViewer,
})) {
  test(`${screenName} counts the pending requests and opens the panel`, async ({
    moderator,
    requestShare,
  }) => {
    await openScreen(moderator);
    await requestShare('Pupil 1');
    await requestShare('Pupil 2');
    await expect(moderator.getText('2')).toBeVisible();

    await moderator.getButton('Moderator panel, 2 pending requests').tap();

    await expect(moderator.getButton('Approve Pupil 1')).toBeInViewport();
    await expect(moderator.getButton('Approve Pupil 2')).toBeInViewport();
  });
}

test("no frame of the panel reaches the display in the moderator's broadcast", async ({
  display,
  moderator,
}) => {
  const slot = display.getSlot(moderator.name);
  await moderator.startBroadcast(COLORS.red);
  await expectColor(slot, COLORS.red);
  await mirrorPanelOnScreen(moderator, { openColor: COLORS.magenta, closedColor: COLORS.green });
  const readFrames = await recordFrames(slot);
  const countFrames = async expectedColor =>
    (await readFrames()).filter(({ color }) => isSimilarColor(color, expectedColor)).length;

  await openModeratorPanel(moderator);
  await expect(slot).toContainText('Paused');
  await moderator.page.waitForTimeout(FRAME_REPEAT_SCHEDULE.burstDurationMs);
  await moderator.getButton('Close').tap();

  await expect.poll(() => countFrames(COLORS.green)).toBeGreaterThan(0);
  expect(await countFrames(COLORS.magenta)).toBe(0);
});

test('"Stop share" takes a sender off the display and tells them', async ({
  display,
  joinPhone,
  pupil,
}) => {
  const teacher = await joinPhone({ name: 'Teacher' });
  await pupil.startBroadcast();
  await setRole(display, teacher, 'Moderator');
  await openModeratorPanel(teacher);

  await teacher.getButton('Stop share: Pupil').tap();

  await expect(pupil.getAlert('stopped your share')).toBeVisible();
  await expect(display.slots).toHaveCount(0);
  await pupil.device.expectState(RELEASED_STATE);
});

test('the panel does not show a change that the receiver has not confirmed', async ({
  display,
  moderator,
}) => {
  const approvalSwitch = getSwitch(moderator, 'Require approval');
  await openModeratorPanel(moderator);
  await dropConfirmations(display);

  await approvalSwitch.tap();

  expect(await approvalSwitch.isChecked()).toBe(true);
  await expect(moderator.getAlert("The display didn't confirm that")).toBeVisible();
  await expect(approvalSwitch).toBeChecked();
});

test('the panel says so while the connection is lost', async ({ moderator }) => {
  await openModeratorPanel(moderator);

  await moderator.device.runCommand('setNetwork', 'airplane');

  await expect(moderator.getAlert('Connection lost')).toBeVisible();
  await expect(getPanelTitle(moderator)).toBeVisible();
});

test("Android's Back closes only the panel, also while it is opening", async ({ moderator }) => {
  await moderator.getButton('Moderator panel').tap();

  await moderator.device.runCommand('pressBack');

  await expect(moderator.getButton('Start broadcast')).toBeVisible();
  await expect(getPanelTitle(moderator)).toBeHidden();
  await expect(moderator.page.getByRole('dialog')).toBeHidden();
});

test('losing the role closes the panel and removes its button', async ({ display, moderator }) => {
  await openModeratorPanel(moderator);

  await setRole(display, moderator, 'Presenter');

  await expect(getPanelTitle(moderator)).toBeHidden();
  await expect(moderator.getButton('Settings')).toBeVisible();
  await expect(moderator.getButton('Moderator panel')).toBeHidden();
});
