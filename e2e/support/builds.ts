import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from './paths';

const VITE_CONFIG_PATHS = {
  preview: 'dev/preview/vite.config.mts',
  receiver: 'receiver/vite.config.mts',
};

const BUILD_LOCK_MESSAGE = 'Found another Vite build process';
const BUILD_LOCK_TIMEOUT_MS = 120_000;
const MAX_RETRY_DELAY_MS = 2000;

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

async function runViteBuild(pageName: PageName): Promise<void> {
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

/** Vite runs one build of a page at a time, so this waits for that of a concurrent test run. */
async function buildPage(pageName: PageName): Promise<void> {
  const deadline = Date.now() + BUILD_LOCK_TIMEOUT_MS;
  while (true) {
    try {
      return await runViteBuild(pageName);
    } catch (error) {
      if (!String(error).includes(BUILD_LOCK_MESSAGE) || Date.now() > deadline) {
        throw error;
      }
      await sleep(Math.random() * MAX_RETRY_DELAY_MS);
    }
  }
}

/** Builds the preview and the receiver into a new directory, which is deleted on exit. */
export async function buildPages(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'chalkbeam-e2e-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  process.env.E2E_BUILD_DIRECTORY = directory;
  await Promise.all([buildPage('preview'), buildPage('receiver')]);
}
