import { expect, test } from '../annotation/testing/fixtures';
import { recordFrames } from '../support/frameRecorder';
import { COLORS, expectColor, getColor, isSimilarColor } from '../support/pixels';

test('a viewer who joins while the display is static gets a picture', async ({
  joinViewer,
  startSender,
}) => {
  const sender = await startSender('Teacher', COLORS.blue);
  await sender.setColor(null);
  const viewer = await joinViewer('Pupil');
  await expectColor(viewer.content, COLORS.blue);
});

test('three viewers watch at once', async ({ joinViewer, startSender }) => {
  const sender = await startSender('Teacher', COLORS.blue);
  const viewers = await Promise.all([1, 2, 3].map(number => joinViewer(`Pupil ${number}`)));

  await sender.setColor(COLORS.green);

  await Promise.all(viewers.map(({ phone }) => expectColor(phone.page, COLORS.green)));
});

test('a viewer recovers from an outage', async ({ joinViewer, startSender }) => {
  const sender = await startSender('Teacher', COLORS.blue);
  const { phone } = await joinViewer('Pupil');
  await phone.device.runCommand('setNetwork', 'airplane');
  await expect(phone.getAlert('Connection lost')).toBeVisible();
  await sender.setColor(COLORS.green);

  await phone.device.runCommand('setNetwork', 'online');

  await expectColor(phone.page, COLORS.green);
});

test("suspends the phone's own video before Viewer opens", async ({ presenter, slot }) => {
  const { phone } = presenter;
  await phone.getButton('Back').tap();
  const readFrames = await recordFrames(slot);
  // The preview cannot capture its own DOM, so its screen turns yellow as Viewer renders.
  await phone.page.evaluate(color => {
    new MutationObserver((_, observer) => {
      if (document.querySelector('[aria-label="Remote control"]')) {
        observer.disconnect();
        window.phoneSimulator.drawScreen((context, { width, height }) => {
          context.fillStyle = color;
          context.fillRect(0, 0, width, height);
        });
      }
    }).observe(document.body, { childList: true, subtree: true });
  }, COLORS.yellow);

  await presenter.openViewer();
  await expect(slot).toContainText('Paused');
  expect(getColor(await phone.device.readScreen())).toBe(COLORS.yellow);
  await phone.device.fillScreen(COLORS.green);
  await phone.getButton('Back').tap();

  await expectColor(slot, COLORS.green);
  expect((await readFrames()).filter(({ color }) => isSimilarColor(color, COLORS.yellow))).toEqual(
    [],
  );
});

test('receives no video in the background, and shows the picture again on return', async ({
  joinViewer,
  startSender,
}) => {
  const sender = await startSender('Teacher', COLORS.blue);
  const { phone, content } = await joinViewer('Pupil');
  await phone.device.runCommand('openApp', 'slides');
  await phone.device.expectState({ peerConnectionCount: 0 });
  await sender.setColor(COLORS.green);
  await phone.device.runCommand('openApp', 'chalkbeam');
  await expectColor(content, COLORS.green);
});

test('Back releases the connection and the wake lock', async ({ joinViewer }) => {
  const { phone } = await joinViewer('Pupil');
  await phone.device.expectState({ peerConnectionCount: 1, isWakeLockEnabled: true });
  await phone.getButton('Back').tap();
  await phone.device.expectState({ peerConnectionCount: 0, isWakeLockEnabled: false });
});
