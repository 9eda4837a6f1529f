import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mts';

const root = import.meta.dirname;
const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root,
  plugins: [createWorkletsPlugin(), react()],
  define: { global: 'globalThis', __DEV__: false },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // The `.web.*` files are the libraries' own browser builds. The app has none.
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS],
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'phone.html')],
    },
  },
});
