import { parseConfig } from '../../../server/config';
import { startServer } from '../../../server/startServer';
import { getBuildDirectory } from '../builds';

import { reportReady } from './reportReady.mts';

const server = await startServer(parseConfig(process.env), {
  receiverDirectory: getBuildDirectory('receiver'),
});
process.once('SIGTERM', async () => {
  await server.close();
  process.exit();
});
reportReady();
