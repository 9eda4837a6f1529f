import { type Browser, chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ChromiumOptions, getLaunchOptions } from '../../support/chromium';

import { createTemporaryDirectory } from './daemon';
import type { Namespace } from './Namespace';

/** Launches Chromium in `namespace`. It accepts the self-signed certificate of the test servers. */
export function launchBrowserIn(namespace: Namespace, options?: ChromiumOptions): Promise<Browser> {
  const { executablePath, args = [] } = getLaunchOptions(options);
  const scriptPath = path.join(createTemporaryDirectory(), 'chromium');
  const script = `#!/bin/sh\nexec ${namespace.commandPrefix.join(' ')} '${executablePath}' "$@"\n`;
  writeFileSync(scriptPath, script, { mode: 0o700 });
  return chromium.launch({
    executablePath: scriptPath,
    args: [
      ...args.filter(argument => argument !== '--allow-loopback-in-peer-connection'),
      '--ignore-certificate-errors',
    ],
  });
}
