import { tapPicture } from '../group/controlFixtures';
import { expect } from '../group/fixtures';

import { test } from './fixtures';
import { readActiveWindowTitle, SCREEN_SIZE } from './x11';

test('the receiver fills the screen', async ({ display }) => {
  await expect
    .poll(() => display.page.evaluate(() => ({ width: innerWidth, height: innerHeight })))
    .toEqual(SCREEN_SIZE);
});

test('a stroke raises the receiver over another program until it is cleared', async ({
  controller,
  display,
  otherWindow,
}) => {
  await expect.poll(readActiveWindowTitle).toBe(otherWindow.title);
  await controller.getButton('Annotate').tap();

  await tapPicture(controller);

  await expect.poll(readActiveWindowTitle).toContain('Chalkbeam');
  await display.getButton('Clear and resume').click();
  await expect.poll(readActiveWindowTitle).toBe(otherWindow.title);
});
