import AxeBuilder from '@axe-core/playwright';

import { COLORS } from '../support/pixels';

import { expect, test } from './testing/fixtures';

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('axe finds no violation in the lobby', async ({ display, joinClient }) => {
  await joinClient();
  expect(await findViolations(display.page)).toEqual([]);
});

test('axe finds no violation on the stage and in the panel', async ({ display, startSender }) => {
  await startSender('Teacher', COLORS.red);
  await display.openManagePanel();
  expect(await findViolations(display.page)).toEqual([]);
});

test('axe finds no violation in a confirmation', async ({ display, joinClient }) => {
  await joinClient();
  await display.openManagePanel();
  await display.getButton('Remove').click();
  expect(await findViolations(display.page)).toEqual([]);
});

test('axe finds no violation on the join page', async ({ display, page }) => {
  await page.goto(await display.readPairingUrl());
  await page.getByRole('link').waitFor();
  expect(await findViolations(page)).toEqual([]);
});
