import { darkPalette, lightPalette } from '../../common/theme/palettes';
import { version } from '../../package.json';
import { expect, getSwitch, test } from '../group/fixtures';
import { COLORS, expectColor } from '../support/pixels';

async function selectOption(phone, name) {
  await phone.getButton('Settings').tap();
  await phone.page.getByRole('radio', { name }).tap();
  await phone.getButton('Back').tap();
}

function expectPalette(phone, { background }) {
  return expectColor(phone.page, background, { point: { x: 0.01, y: 0.5 } });
}

test("the quality sets the size of the next broadcast's video", async ({ display, joinPhone }) => {
  const phone = await joinPhone({ screenSize: { width: 1200, height: 1200 } });

  for (const [quality, pixels] of [
    ['Low', 720],
    ['Medium', 1080],
  ]) {
    await selectOption(phone, quality);
    await phone.startBroadcast(COLORS.red);

    await expect
      .poll(() => display.readVideoSize(phone.name))
      .toEqual({ width: pixels, height: pixels });
    await phone.getButton('Stop').tap();
  }
});

test('"Clear recent" empties the list', async ({ pupil }) => {
  await pupil.getButton('Leave').tap();
  await expect(pupil.getButton('Use Room 12')).toBeVisible();
  await pupil.getButton('Settings').tap();

  await pupil.getButton('Clear recent').tap();

  await expect(pupil.getButton('Clear recent')).toBeDisabled();
  await pupil.getButton('Back').tap();
  await expect(pupil.getText(/^No recent displays/)).toBeVisible();
});

test('with "Keep recent displays" off, no display is stored', async ({ display, pupil }) => {
  await pupil.getButton('Settings').tap();
  await getSwitch(pupil, 'Keep recent displays').tap();
  await pupil.getButton('Back').tap();
  await pupil.getButton('Leave').tap();

  await pupil.joinDisplay(display);
  await pupil.getButton('Leave').tap();

  await expect(pupil.codeField).toBeVisible();
  await expect(pupil.getButton('Use Room 12')).toBeHidden();
  await expect
    .poll(async () => JSON.stringify(await pupil.device.readStorage()))
    .not.toContain('Room 12');
});

test('the theme follows the system by default', async ({ phone }) => {
  await expectPalette(phone, lightPalette);

  await phone.page.emulateMedia({ colorScheme: 'dark' });

  await expectPalette(phone, darkPalette);
});

test('a chosen theme overrides the system, also after a restart', async ({ phone }) => {
  await selectOption(phone, 'Dark');
  await expectPalette(phone, darkPalette);

  await phone.launchApp();

  await expectPalette(phone, darkPalette);
});

test('Settings shows the version', async ({ phone }) => {
  await phone.getButton('Settings').tap();

  await expect(phone.getText(version)).toBeVisible();
});
