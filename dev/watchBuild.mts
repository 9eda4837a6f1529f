import { rm } from 'node:fs/promises';
import { build, type Rolldown } from 'vite';

/** Builds a page, and again whenever its source changes. Resolves after the first build. */
export async function watchBuild(configFile: string, outputDirectory: string): Promise<void> {
  // Emptied only here: a page that loads during a rebuild still needs the previous files.
  await rm(outputDirectory, { recursive: true, force: true });
  const watcher = (await build({
    configFile,
    logLevel: 'error',
    clearScreen: false,
    build: { outDir: outputDirectory, emptyOutDir: false, minify: false, watch: {} },
  })) as Rolldown.RolldownWatcher;
  await new Promise<void>(resolve => {
    watcher.on('event', ({ code }) => {
      if (code === 'END' || code === 'ERROR') {
        resolve();
      }
    });
  });
}
