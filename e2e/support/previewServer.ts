import { findFreePort, startChild } from './childProcess';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the preview on loopback. A browser in a network namespace needs one of its own. */
export async function startPreviewServer(commandPrefix?: string[]): Promise<PreviewServer> {
  const port = await findFreePort();
  const child = await startChild('preview.mts', { env: { PORT: String(port) }, commandPrefix });
  return { url: `http://127.0.0.1:${port}`, close: () => child.stop('SIGKILL') };
}
