import { build, type Rolldown } from 'vite';

/** Builds a page, and again whenever its source changes. Resolves after the first build. */
export async function watchBuild(configFile: string, outputDirectory: string): Promise<void> {
  const watcher = (await build({
    configFile,
    mode: 'development',
    logLevel: 'error',
    clearScreen: false,
    build: { outDir: outputDirectory, emptyOutDir: true, minify: false, watch: {} },
  })) as Rolldown.RolldownWatcher;
  await new Promise<void>(resolve => {
    watcher.on('event', ({ code }) => {
      if (code === 'END' || code === 'ERROR') {
        resolve();
      }
    });
  });
}
