import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import path from 'node:path';
import { Client, Pool } from 'pg';

import { StartupError } from '../StartupError';

/** Short enough for a call to answer `unavailable` before the client's own timeout. */
const QUERY_TIMEOUT_MS = 3000;
const STARTUP_TIMEOUT_MS = 10_000;
/** Releases the row lock of an instance that froze or lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: FastifyBaseLogger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  // The pool handles the `error` event of idle clients only. Unhandled, it would end the process.
  pool.on('acquire', client => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool.on('error', logError);
}

export async function migrateDatabase(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: STARTUP_TIMEOUT_MS,
  });
  await client.connect().catch(error => {
    throw new StartupError(
      'Cannot connect to PostgreSQL. Set DATABASE_URL to an existing database on a running server.',
      error,
    );
  });
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    await client.end();
  }
}

export function isDatabaseAvailable(pool: Pool): Promise<boolean> {
  return pool.query('SELECT 1').then(
    () => true,
    () => false,
  );
}
