import { RELEASED_STATE } from '../broadcast/fixtures';
import type { Phone } from '../support/Phone';
import { COLORS, expectColor } from '../support/pixels';

import { setFaults } from './testing/faults';
import { expect, test } from './testing/fixtures';
import { setAirplaneMode } from './testing/phoneNetwork';

/** Detection takes up to 8 s and the retries 19 s. The rest is a margin for a busy machine. */
const FAILURE_TIMEOUT_MS = 45_000;

/** Returns the function that lists each status that Broadcasting has shown above its timer. */
async function recordStatuses(phone: Phone): Promise<() => Promise<string[]>> {
  const handle = await phone.page.getByRole('timer').evaluateHandle(timer => {
    const badge = timer.previousElementSibling as HTMLElement;
    const statuses = [badge.textContent];
    new MutationObserver(() => statuses.push(badge.textContent)).observe(badge, {
      characterData: true,
      childList: true,
      subtree: true,
    });
    return statuses;
  });
  return () => handle.jsonValue();
}

async function expectFailedBroadcast(phone: Phone): Promise<void> {
  await expect(phone.getText('Connection failed')).toBeVisible({ timeout: FAILURE_TIMEOUT_MS });
  await expect(phone.getAlert('Broadcast stopped')).toContainText('no longer shared');
  await phone.device.expectState(RELEASED_STATE);
}

test('acceptance check 11: airplane mode pauses, reconnects, then fails with a stop notice', async ({
  network,
  sender,
}) => {
  const readStatuses = await recordStatuses(sender);

  await setAirplaneMode(network, sender, true);

  await expectFailedBroadcast(sender);
  expect(await readStatuses()).toEqual(['Live', 'Paused', 'Reconnecting']);
});

test('an outage that the system never reports ends in failure, and Rejoin needs no password', async ({
  network,
  sender,
}) => {
  setFaults(network, ['phoneOutage']);
  await expectFailedBroadcast(sender);

  setFaults(network, []);
  await sender.getButton('Rejoin').tap();

  await sender.expectSessionScreen();
  expect(sender.getSentCalls('join')).toHaveLength(1);
});

test('the display keeps the last picture, marked "Reconnecting"', async ({
  network,
  display,
  sender,
}) => {
  const slot = display.getSlot(sender.name);

  setFaults(network, ['phoneOutage']);

  await expect(slot).toContainText('Reconnecting');
  await expectColor(slot, COLORS.red, { point: { x: 0.5, y: 0.75 } });
});
