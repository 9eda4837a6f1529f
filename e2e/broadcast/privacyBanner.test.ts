import { expect, RELEASED_STATE, test } from './fixtures';

const SCREENS = [
  { screenName: 'Broadcasting', buttonNames: [], message: 'You are broadcasting' },
  { screenName: 'Session', buttonNames: ['Back'], message: 'You are broadcasting' },
  { screenName: 'Settings', buttonNames: ['Back', 'Settings'], message: 'You are broadcasting' },
  { screenName: 'Viewer', buttonNames: ['Back', 'View display'], message: /this screen is hidden/ },
  { screenName: 'Annotation', buttonNames: ['Annotate'], message: /this screen is hidden/ },
];

for (const { screenName, buttonNames, message } of SCREENS) {
  test(`the privacy banner shows on ${screenName}`, async ({ sender }) => {
    for (const buttonName of buttonNames) {
      await sender.getButton(buttonName).tap();
    }

    await expect(sender.getText(message)).toBeInViewport();
  });
}

test('the privacy banner says when the broadcast is paused', async ({ sender }) => {
  await sender.getButton('Pause').tap();

  await expect(sender.getText('Broadcast paused')).toBeVisible();
});

test("the privacy banner's button stops the broadcast and removes the banner", async ({
  sender,
}) => {
  await sender.getButton('Stop broadcast').tap();

  await sender.device.expectState(RELEASED_STATE);
  await expect(sender.getText('You are broadcasting')).toBeHidden();
});
