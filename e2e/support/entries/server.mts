import { parseConfig } from '../../../server/config';
import { startServer } from '../../../server/startServer';
import { getBuildDirectory } from '../builds';

import { reportReady } from './reportReady.mts';

await startServer(parseConfig(process.env), {
  receiverDirectory: getBuildDirectory('receiver'),
});
reportReady();
