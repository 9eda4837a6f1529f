import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

export interface ChildOptions {
  env: Record<string, string>;
  /** A command that replaces itself with its arguments, such as `['ip', 'netns', 'exec', name]`. */
  commandPrefix?: string[];
}

export interface RunningChild {
  pid: number | undefined;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Sends `signal` and waits for the exit. */
  stop(signal: NodeJS.Signals): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Runs a script in `entries/` or at an absolute path, and waits for its first IPC message. */
export async function startChild(
  entryName: string,
  { env, commandPrefix = [] }: ChildOptions,
): Promise<RunningChild> {
  const [command = process.execPath, ...prefixArguments] = [...commandPrefix, process.execPath];
  const entryPath = path.resolve(__dirname, 'entries', entryName);
  const child = spawn(command, [...prefixArguments, '--import', 'tsx', entryPath], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  child.stdout?.on('data', chunk => (output += chunk));
  child.stderr?.on('data', chunk => (output += chunk));

  const exit = once(child, 'close');
  const isReady = await Promise.race([once(child, 'message'), exit.then(() => false)]);
  if (!isReady) {
    throw new Error(`${entryName} exited before it was ready:\n${output}`);
  }
  return {
    pid: child.pid,
    getOutput: () => output,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
