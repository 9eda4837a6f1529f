import path from 'node:path';

import { parseConfig } from './config';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const server = await startServer(parseConfig(process.env), {
    // This file runs as dist/server/main.cjs.
    receiverDirectory: path.join(__dirname, '../receiver'),
  });
  await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await server.close();
  process.exit(0);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
