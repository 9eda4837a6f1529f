import path from 'node:path';
import { preview } from 'vite';

import { parseConfig } from '../server/config';
import { startServer } from '../server/startServer';

import { createDatabaseIfMissing } from './database';
import { METRO_URL, startMetro, waitForMetro } from './metro.mts';
import { getServerEnvironment } from './serverEnvironment.mts';
import { watchBuild } from './watchBuild.mts';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const STATE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/dev');
const RECEIVER_DIRECTORY = path.join(STATE_DIRECTORY, 'receiver');
const PREVIEW_DIRECTORY = path.join(STATE_DIRECTORY, 'preview');

/** Serves the preview on `port` or the next free one, and returns its URL. */
async function startPreview(serverUrl: string, port: number): Promise<string | undefined> {
  const configFile = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts');
  process.env.VITE_SERVER_URL = serverUrl;
  await watchBuild(configFile, PREVIEW_DIRECTORY);
  const server = await preview({
    configFile,
    build: { outDir: PREVIEW_DIRECTORY },
    preview: { port },
  });
  return server.resolvedUrls?.local[0];
}

async function startPrograms(): Promise<void> {
  const config = parseConfig(getServerEnvironment(STATE_DIRECTORY));
  await createDatabaseIfMissing(config.databaseUrl);

  const metro = startMetro(PROJECT_DIRECTORY);
  process.once('exit', () => metro.kill());
  await watchBuild(path.join(PROJECT_DIRECTORY, 'receiver/vite.config.mts'), RECEIVER_DIRECTORY);
  const server = await startServer(config, { receiverDirectory: RECEIVER_DIRECTORY });
  const localServerUrl = `http://localhost:${server.port}`;
  const previewUrl = await startPreview(localServerUrl, server.port + 1);
  const isMetroRunning = await waitForMetro(metro);

  console.log(`
  Receiver        ${localServerUrl}/
  Phone preview   ${previewUrl}
  Server address  ${config.publicUrl} (for a phone on the same Wi-Fi)
  Metro           ${isMetroRunning ? METRO_URL : 'not running: see its message above'}
  Relay           ${config.turn?.urls.join(', ') ?? 'off: set TURN_URLS and TURN_SECRET to use one'}

  Open the receiver, then type its code and password into the phone preview.
  Reload a page after changing its source. Ctrl-C stops everything.
`);
}

// Everything but Metro runs in this process, and the exit handler stops Metro.
process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());

await startPrograms().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
