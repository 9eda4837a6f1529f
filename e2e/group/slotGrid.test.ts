import { getPagePoint, startTouch } from '../support/touch';

import { expect, openModeratorPanel, setRole, test as base } from './fixtures';

const test = base.extend({
  /** A moderator with the panel open. "Pupil 1" and "Pupil 2" hold the first two slots. */
  moderator: async ({ display, joinPhone, requestShare }, provide) => {
    const phone = await joinPhone({ name: 'Teacher' });
    await requestShare('Pupil 1');
    await requestShare('Pupil 2');
    await setRole(display, phone, 'Moderator');
    await openModeratorPanel(phone);
    await provide(phone);
  },
});

function getTile(phone, slot) {
  return phone.getButton(new RegExp(`^Slot ${slot}:`));
}

async function expectHolders(phone, names) {
  await expect(phone.getButton(/^Slot \d:/)).toHaveText(
    names.map((name, index) => `Slot ${index + 1}${name}`),
  );
}

/** Holds the tile of `slot` until its copy appears, drags it to `target`, and keeps the finger down. */
async function dragTile(phone, slot, target) {
  const touch = await startTouch(phone.page, await getPagePoint(getTile(phone, slot)));
  await expect(phone.getText(`Slot ${slot}`)).toHaveCount(2);
  await touch.moveFingers([await getPagePoint(target)]);
  return touch;
}

test('dragging a sender to an empty slot moves them there', async ({ moderator }) => {
  const touch = await dragTile(moderator, 1, getTile(moderator, 4));

  await touch.liftFingers();

  await expectHolders(moderator, ['Empty', 'Pupil 2', 'Empty', 'Pupil 1']);
});

test('a drag that the system interrupts moves nobody', async ({ moderator }) => {
  const touch = await dragTile(moderator, 1, getTile(moderator, 4));

  await touch.cancel();

  await expect(moderator.getText('Slot 1')).toHaveCount(1);
  expect(moderator.getSentCalls('signal')).toEqual([]);
});

test('tapping one sender and then another swaps their slots', async ({ moderator }) => {
  await getTile(moderator, 1).tap();
  await expect(getTile(moderator, 1)).toHaveAttribute('aria-selected', 'true');

  await getTile(moderator, 2).tap();

  await expectHolders(moderator, ['Pupil 2', 'Pupil 1', 'Empty', 'Empty']);
});

test('the grid follows the slot count', async ({ moderator }) => {
  await moderator.page.getByRole('radio', { name: '2 slots' }).tap();

  await expectHolders(moderator, ['Pupil 1', 'Pupil 2']);
});

test('fewer slots than senders is refused with the reason', async ({ moderator }) => {
  await moderator.page.getByRole('radio', { name: '1 slot' }).tap();

  await expect(moderator.getAlert('Stop a share first')).toBeVisible();
  await expectHolders(moderator, ['Pupil 1', 'Pupil 2', 'Empty', 'Empty']);
});
