import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from './paths';

const VITE_CONFIG_PATHS = {
  preview: 'dev/preview/vite.config.mts',
  receiver: 'receiver/vite.config.mts',
};

type PageName = keyof typeof VITE_CONFIG_PATHS;

/** Returns a value that `globalSetup` left in the environment, which workers inherit. */
export function getSetupVariable(name: 'E2E_BUILD_DIRECTORY' | 'E2E_PREVIEW_URL'): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set. Call the function in globalSetup.ts first.`);
  }
  return value;
}

export function getBuildDirectory(pageName: PageName): string {
  return path.join(getSetupVariable('E2E_BUILD_DIRECTORY'), pageName);
}

async function buildPage(pageName: PageName): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      `--config=${VITE_CONFIG_PATHS[pageName]}`,
      `--outDir=${getBuildDirectory(pageName)}`,
    ],
    { cwd: PROJECT_DIRECTORY },
  );
}

/** Builds the preview and the receiver into a new directory, which is deleted on exit. */
export async function buildPages(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'chalkbeam-e2e-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  process.env.E2E_BUILD_DIRECTORY = directory;
  await Promise.all([buildPage('preview'), buildPage('receiver')]);
}
