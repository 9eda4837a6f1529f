import type { Phone } from '../support/Phone';
import { COLORS, expectColor } from '../support/pixels';

import { setFaults } from './testing/faults';
import { expect, test } from './testing/fixtures';

/** The warning is due after 10 s. The rest is a margin for a busy machine. */
const WARNING_TIMEOUT_MS = 30_000;
const WARNING_TITLE = /Video isn.t getting through/;

async function startBlockedBroadcast(phone: Phone): Promise<void> {
  await phone.device.fillScreen(COLORS.red);
  await phone.getButton('Start broadcast').tap();
  await phone.device.confirmPicker();
  await phone.getAlert(WARNING_TITLE).waitFor({ timeout: WARNING_TIMEOUT_MS });
}

test.describe('without a relay', () => {
  test.use({ deployment: 'lan', initialFault: 'noDirectPath' });

  test('the phone names client isolation as the likely cause', async ({ phone }) => {
    await startBlockedBroadcast(phone);

    await expect(phone.getAlert(WARNING_TITLE)).toContainText('may keep devices apart');
  });
});

test('the phone names the firewall as the likely cause until the relay is reachable', async ({
  network,
  display,
  phone,
}) => {
  setFaults(network, ['noDirectPath', 'noRelay']);
  await startBlockedBroadcast(phone);
  await expect(phone.getAlert(WARNING_TITLE)).toContainText('A firewall seems to block');

  setFaults(network, ['noDirectPath']);

  await expect(phone.getAlert(WARNING_TITLE)).toBeHidden({ timeout: WARNING_TIMEOUT_MS });
  await expectColor(display.getSlot(phone.name), COLORS.red);
});
