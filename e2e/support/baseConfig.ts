import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { getLaunchOptions } from './chromium';
import { PROJECT_DIRECTORY } from './paths';

// Workers load this file again, and inherit the ID from the runner.
process.env.E2E_RUN_ID ??= String(process.pid);

/** What every Playwright configuration of the project shares. Concurrent runs share no files. */
export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
};
