import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

// These tests need Linux, root, iproute2, nftables, coturn, socat, OpenSSL and Redis.
export default defineConfig(baseConfig, { testDir: '.', timeout: 150_000 });
