import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: '.',
  // Tests spend much of their time waiting, so two workers leave two cores partly idle.
  workers: 3,
  // These need more than Node, PostgreSQL and Chromium, and have their own configuration.
  testIgnore: ['**/e2e/{network,kiosk,screenshots}/**'],
});
