import { test } from '../broadcast/fixtures';

import { expectSeamlessResume } from './testing/seamlessResume';

test.use({ server: async ({ launchServer }, provide) => provide(await launchServer()) });

test('the picture keeps moving while the server is killed and restarted', ({
  server,
  display,
  sender,
}) => expectSeamlessResume(sender, display, server.restart));
