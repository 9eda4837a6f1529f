import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  root: resolvePath('.'),
  plugins: [react()],
  build: {
    outDir: resolvePath('../dist/receiver'),
    emptyOutDir: true,
    // An inlined asset is a data: URL, which a strict content security policy blocks.
    assetsInlineLimit: 0,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('join.html')] },
  },
});
