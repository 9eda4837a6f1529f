import { COLORS, expectColor } from '../support/pixels';

import { setFaults } from './testing/faults';
import { expect, test } from './testing/fixtures';
import { expectInternetPath, expectLocalPath, expectRelayedPath } from './testing/mediaPath';
import { changePhoneAddress } from './testing/phoneNetwork';
import { PHONE_LOCATIONS } from './testing/topology';

test('the picture returns through the relay when the direct path is cut', async ({
  network,
  display,
  sender,
}) => {
  await expectLocalPath(sender, PHONE_LOCATIONS.school.address);

  setFaults(network, ['noDirectPath']);
  await sender.device.fillScreen(COLORS.green);

  await expectColor(display.getSlot(sender.name), COLORS.green);
  await expectRelayedPath(sender);
  await sender.device.expectState({ captureCount: 1, peerConnectionCount: 1 });
});

test('the picture returns on the direct path after a new address on the same Wi-Fi', async ({
  network,
  display,
  sender,
}) => {
  await changePhoneAddress(network, sender, PHONE_LOCATIONS.schoolWithNewLease);
  await sender.device.fillScreen(COLORS.green);

  await expectColor(display.getSlot(sender.name), COLORS.green);
  await expectLocalPath(sender, PHONE_LOCATIONS.schoolWithNewLease.address);
});

test('a phone that moves to mobile data keeps its slot and its role', async ({
  network,
  display,
  sender,
}) => {
  const radios = [
    display.getManageEntry('Sharing', sender.name).getByRole('radio', { name: '3' }),
    display.getManageEntry('People', sender.name).getByRole('radio', { name: 'Moderator' }),
  ];
  await display.openManagePanel();
  for (const radio of radios) {
    await radio.click();
    await expect(radio).toBeChecked();
  }

  await changePhoneAddress(network, sender, PHONE_LOCATIONS.mobile);
  await sender.device.fillScreen(COLORS.green);

  await expectColor(display.getSlot(sender.name), COLORS.green);
  await expectInternetPath(sender);
  await Promise.all(radios.map(radio => expect(radio).toBeChecked()));
});

test('the picture of a static screen returns by itself when the receiver page reloads', async ({
  display,
  sender,
}) => {
  await display.page.reload();

  await expectColor(display.getSlot(sender.name), COLORS.red);
  await expectLocalPath(sender, PHONE_LOCATIONS.school.address);
});
