import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import { normalizePath, type Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/chalkbeam-worklets');

const PACKAGES_WITH_WORKLETS = [
  '@gorhom/bottom-sheet',
  '@shopify/react-native-skia',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-worklets',
];

async function compileWorklets(source: string, filename: string): Promise<string> {
  const result = await transformAsync(source, {
    filename,
    cwd: PROJECT_DIRECTORY,
    babelrc: false,
    configFile: false,
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? source;
}

async function compileWorkletsWithCache(source: string, filename: string): Promise<string> {
  const cacheKey = createHash('sha256')
    .update(JSON.stringify([workletsPackage.version, process.env.NODE_ENV, filename, source]))
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
  if (existsSync(cachePath)) {
    return readFile(cachePath, 'utf8');
  }
  const code = await compileWorklets(source, filename);
  // The rename is atomic, so a concurrent build never reads a partial entry.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, code);
  await rename(temporaryPath, cachePath);
  return code;
}

/** Runs the worklets Babel plugin, as Metro does. Without it, gestures silently do nothing. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'post',
    transform: {
      filter: {
        id: [
          `${normalizePath(PROJECT_DIRECTORY)}/{src,common}/**/*.{ts,tsx}`,
          ...PACKAGES_WITH_WORKLETS.map(name => `**/node_modules/${name}/**/*.js`),
        ],
      },
      handler: compileWorkletsWithCache,
    },
  };
}
