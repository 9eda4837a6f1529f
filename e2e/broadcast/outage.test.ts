import { darkPalette } from '../../common/theme/palettes';
import { COLORS, expectColor } from '../support/pixels';

import { expect, test } from './fixtures';

/** ICE reports the loss after about 7 s, and the picture stays for 12 s more. */
const BLANKING_TIMEOUT_MS = 45_000;

const OUTAGES = {
  airplane: 'airplane mode',
  unreachable: 'an outage that the system does not report',
};

for (const [networkMode, description] of Object.entries(OUTAGES)) {
  test(`the picture returns without a second picker after ${description}`, async ({
    display,
    sender,
  }) => {
    const slot = display.getSlot(sender.name);
    await sender.device.runCommand('setNetwork', networkMode);
    await sender.device.fillScreen(COLORS.green);
    await expect(slot).toContainText('Reconnecting');

    await sender.device.runCommand('setNetwork', 'online');

    await expectColor(slot, COLORS.green);
    await sender.device.expectState({ captureCount: 1, peerConnectionCount: 1 });
  });
}

test('the display blanks the last picture of a phone that stays offline', async ({
  display,
  sender,
}) => {
  await sender.device.runCommand('setNetwork', 'airplane');

  await expectColor(display.getSlot(sender.name), darkPalette.background, {
    point: { x: 0.5, y: 0.1 },
    timeout: BLANKING_TIMEOUT_MS,
  });
});
