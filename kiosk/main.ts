import { homedir } from 'node:os';
import path from 'node:path';

import { launchKiosk } from './launchKiosk';
import { parseServerUrl } from './parseServerUrl';

function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

async function main(): Promise<void> {
  const origin = parseServerUrl(process.argv[2]);
  const page = await launchKiosk({
    origin,
    profileDirectory: path.join(homedir(), '.chalkbeam-kiosk'),
  });
  // Exiting lets whatever starts the display at boot start it again.
  page.on('crash', () => exitWithError(new Error('The receiver page crashed.')));
  console.log(`Showing the receiver of ${origin}. Close its window or press Ctrl+C to quit.`);
}

main().catch(exitWithError);
