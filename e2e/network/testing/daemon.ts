import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface Daemon {
  close(): Promise<void>;
}

let rootDirectory: string | undefined;

/** Returns a new directory that is deleted when this process exits. */
export function createTemporaryDirectory(): string {
  if (!rootDirectory) {
    const directory = mkdtempSync(path.join(tmpdir(), 'chalkbeam-network-'));
    process.once('exit', () => rmSync(directory, { recursive: true }));
    rootDirectory = directory;
  }
  return mkdtempSync(rootDirectory + path.sep);
}

/** Runs `command` until `close` is called or this process dies, and waits for `isReady`. */
export async function startDaemon(command: string[], isReady: () => boolean): Promise<Daemon> {
  const child = spawn('setpriv', ['--pdeathsig', 'KILL', ...command]);
  const exit = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  await expect.poll(() => child.exitCode !== null || isReady(), { timeout: 30_000 }).toBe(true);
  if (child.exitCode !== null) {
    throw new Error(`"${command.join(' ')}" exited with code ${child.exitCode}:\n${output}`);
  }
  return {
    async close() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
