import { buildPages } from './builds';
import { startPreviewServer } from './previewServer';

/** Builds both pages and serves the preview. Returns the function that undoes both. */
export default async function setUpPages(): Promise<() => Promise<void>> {
  const deleteBuilds = await buildPages();
  const previewServer = await startPreviewServer();
  process.env.E2E_PREVIEW_URL = previewServer.url;
  return async () => {
    await previewServer.close();
    await deleteBuilds();
  };
}
