import { homedir } from 'node:os';
import path from 'node:path';

import { launchKiosk } from './launchKiosk';
import { parseServerUrl } from './parseServerUrl';

async function main(): Promise<void> {
  const origin = parseServerUrl(process.argv[2]);
  await launchKiosk({ origin, profileDirectory: path.join(homedir(), '.chalkbeam-kiosk') });
  console.log(`Showing the receiver of ${origin}. Close its window or press Ctrl+C to quit.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
