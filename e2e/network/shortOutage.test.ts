import { setTimeout as delay } from 'node:timers/promises';

import { COLORS, expectColor } from '../support/pixels';

import { setFaults } from './testing/faults';
import { expect, test } from './testing/fixtures';
import { expectLocalPath, readSentFrameCount } from './testing/mediaPath';
import { setAirplaneMode } from './testing/phoneNetwork';
import { PHONE_LOCATIONS } from './testing/topology';

const OUTAGE_DURATION_MS = 5000;

test('a screen that went static during an unreported 5 s outage reaches the display', async ({
  network,
  display,
  sender,
}) => {
  setFaults(network, ['phoneOutage']);
  await Promise.all([sender.device.fillScreen(COLORS.green), delay(OUTAGE_DURATION_MS)]);

  setFaults(network, []);

  await expectColor(display.getSlot(sender.name), COLORS.green);
  await expectLocalPath(sender, PHONE_LOCATIONS.school.address);
  await expect(sender.getAlert('Connection lost')).toBeHidden();
});

test('a broadcast recovers from a 5 s outage during which the password rotated', async ({
  network,
  display,
  sender,
}) => {
  await setAirplaneMode(network, sender, true);
  await Promise.all([
    display.rotatePassword(),
    sender.device.fillScreen(COLORS.green),
    delay(OUTAGE_DURATION_MS),
  ]);

  await setAirplaneMode(network, sender, false);

  await expectColor(display.getSlot(sender.name), COLORS.green);
  await expectLocalPath(sender, PHONE_LOCATIONS.school.address);
  expect(sender.getSentCalls('join')).toHaveLength(1);
});

test("a 5 s outage does not undo the user's pause", async ({ network, display, sender }) => {
  const slot = display.getSlot(sender.name);
  await sender.getButton('Pause').tap();
  await setAirplaneMode(network, sender, true);
  await Promise.all([sender.device.fillScreen(COLORS.green), delay(OUTAGE_DURATION_MS)]);

  await setAirplaneMode(network, sender, false);

  await expectLocalPath(sender, PHONE_LOCATIONS.school.address);
  await expect(slot).toContainText('Paused');
  expect(await readSentFrameCount(sender)).toBe(0);
  await sender.getButton('Resume').tap();
  await expectColor(slot, COLORS.green);
});
