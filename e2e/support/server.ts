import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database';

import { findFreePort, startChild } from './childProcess';

export interface ServerOptions {
  /** Overrides of the server's settings. With `DATABASE_URL`, no database is created or dropped. */
  env?: Record<string, string>;
  /** Such as `['ip', 'netns', 'exec', name]`. */
  commandPrefix?: string[];
}

export interface TestServer {
  /** The server's `PUBLIC_URL`. */
  url: string;
  /** The settings in use. A second instance needs their `DATABASE_URL` and `SERVER_SECRET`. */
  env: Record<'DATABASE_URL' | 'SERVER_SECRET' | 'PUBLIC_URL' | 'HOST' | 'PORT', string>;
  getProcessId(): number | undefined;
  /** What the current process has logged. */
  getLogs(): string;
  kill(signal?: NodeJS.Signals): Promise<void>;
  /** Kills the process if it runs, and starts another with the same settings. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** Creates an empty database with a unique name, and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseName = `chalkbeam_e2e_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Runs the real server in a child process. */
export async function launchServer(options: ServerOptions = {}): Promise<TestServer> {
  const databaseUrl = options.env?.DATABASE_URL ?? (await createTestDatabase());
  const port = options.env?.PORT ?? String(await findFreePort());
  const env = {
    DATABASE_URL: databaseUrl,
    SERVER_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    HOST: '127.0.0.1',
    PORT: port,
    // Blank, so that a test never reaches a service that the developer's shell names.
    REDIS_URL: '',
    TURN_URLS: '',
    ...options.env,
  };
  const dropOwnDatabase = async (): Promise<void> => {
    if (!options.env?.DATABASE_URL) {
      await dropDatabase(env.DATABASE_URL);
    }
  };
  const childOptions = { env, commandPrefix: options.commandPrefix };
  let child = await startChild('server.mts', childOptions).catch(async error => {
    await dropOwnDatabase();
    throw error;
  });

  return {
    url: env.PUBLIC_URL,
    env,
    getProcessId: () => child.pid,
    getLogs: () => child.getOutput(),
    kill: (signal = 'SIGKILL') => child.stop(signal),
    async restart() {
      await child.stop('SIGKILL');
      child = await startChild('server.mts', childOptions);
    },
    async close() {
      await child.stop('SIGKILL');
      await dropOwnDatabase();
    },
  };
}
