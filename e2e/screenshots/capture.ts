import { expect, type Locator } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../support/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
// No event marks the end of the layout and sheet animations that follow a resize.
const LAYOUT_DELAY_MS = 500;

export const LONGEST_PERSON_NAME = 'Substitute Mathematics Teacher';
export const LONGEST_DISPLAY_NAME = 'West Wing Mathematics Room 204';

const PHONE_VARIANTS = [
  { name: 'dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: 'narrow', width: 320, height: 568, colorScheme: 'light' },
  { name: 'landscape', width: 844, height: 390, colorScheme: 'dark' },
  { name: 'tablet', width: 820, height: 1180, colorScheme: 'light' },
  { name: 'light', width: 390, height: 844, colorScheme: 'light' },
] as const;

const RECEIVER_VARIANTS = [
  { name: 'projector', width: 1024, height: 768, colorScheme: 'dark' },
  { name: 'panel', width: 1920, height: 1080, colorScheme: 'dark' },
] as const;

async function captureVariants(
  variants: typeof PHONE_VARIANTS | typeof RECEIVER_VARIANTS,
  fileNamePrefix: string,
  stateIndicator: Locator,
) {
  const page = stateIndicator.page();
  await expect(stateIndicator).toBeVisible({ timeout: 30_000 });
  for (const { name, width, height, colorScheme } of variants) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileNamePrefix}.${name}.png`) });
  }
}

/** Waits for `stateIndicator`, then saves its page in every size and theme of a phone. */
export function capturePhone(stateName: string, stateIndicator: Locator) {
  return captureVariants(PHONE_VARIANTS, `phone/${stateName}`, stateIndicator);
}

/** Waits for `stateIndicator`, then saves its page in every size of a display. */
export function captureReceiver(stateName: string, stateIndicator: Locator) {
  return captureVariants(RECEIVER_VARIANTS, `receiver/${stateName}`, stateIndicator);
}
