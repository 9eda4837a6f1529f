import { buildPages } from './builds';
import { startPreviewServer } from './previewServer';

/** Builds both pages and serves the preview. Returns the function that stops serving. */
export default async function setUpPages(): Promise<() => Promise<void>> {
  await buildPages();
  const previewServer = await startPreviewServer();
  process.env.E2E_PREVIEW_URL = previewServer.url;
  return previewServer.close;
}
