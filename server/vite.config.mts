import { cp } from 'node:fs/promises';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const copyMigrations: Plugin = {
  name: 'copy-migrations',
  async writeBundle({ dir = '' }) {
    const sourceDirectory = path.join(import.meta.dirname, 'database/migrations');
    await cp(sourceDirectory, path.join(dir, 'migrations'), { recursive: true });
  },
};

// Dependencies are bundled, so that dist/ runs without node_modules.
export default defineConfig({
  root: import.meta.dirname,
  plugins: [copyMigrations],
  ssr: { noExternal: true },
  build: {
    ssr: 'main.ts',
    target: 'node20',
    outDir: '../dist/server',
    emptyOutDir: true,
    rolldownOptions: {
      // Optional native add-ons of pg and ws.
      external: ['pg-native', 'bufferutil', 'utf-8-validate'],
      output: { format: 'cjs', entryFileNames: 'main.cjs', codeSplitting: false },
    },
  },
});
