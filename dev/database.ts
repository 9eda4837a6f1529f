import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL`, or the development database on the local PostgreSQL. */
export function getDevelopmentDatabaseUrl(): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@127.0.0.1/chalkbeam_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT 1').catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) {
        throw error;
      }
      return runQuery(
        replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
        `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`,
      );
    });
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${String(error)}). Start it, or set DATABASE_URL to ` +
        'postgres://USER:PASSWORD@HOST:5432/chalkbeam_dev, with a user who can create databases.',
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runQuery(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
