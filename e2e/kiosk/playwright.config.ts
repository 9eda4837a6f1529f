import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: ['../support/globalSetup.ts', './startXvfb.ts'],
  // The tests share one X screen and its pointer.
  workers: 1,
});
