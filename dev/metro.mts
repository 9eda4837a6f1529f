import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

export const METRO_URL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;

export function startMetro(projectDirectory: string): ChildProcess {
  // In interactive mode Metro would consume Ctrl-C, and the other programs would keep running.
  return spawn(
    process.execPath,
    ['node_modules/react-native/cli.js', 'start', '--no-interactive'],
    {
      cwd: projectDirectory,
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

function isMetroAnswering(): Promise<boolean> {
  return fetch(`${METRO_URL}/status`).then(
    response => response.ok,
    () => false,
  );
}

/** Resolves to false when `metro` exits and no other instance answers at `METRO_URL`. */
export async function waitForMetro(metro: ChildProcess): Promise<boolean> {
  while (!(await isMetroAnswering())) {
    if (metro.exitCode !== null) {
      return false;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return true;
}
