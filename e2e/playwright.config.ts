import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: '.',
  // These need more than Node, PostgreSQL and Chromium, and have their own configuration.
  testIgnore: ['**/e2e/{network,kiosk,screenshots}/**'],
});
