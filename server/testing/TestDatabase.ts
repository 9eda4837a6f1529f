import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

const TIMESTAMP = /(?<=At": )\d+/g;

function createClient(database) {
  return new Client({ database, user: process.env.PGUSER ?? userInfo().username });
}

async function runQuery(database, text, values?) {
  const client = createClient(database);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A throwaway database on the server that the `PG*` variables name. */
export class TestDatabase {
  name = `chalkbeam_test_${randomBytes(6).toString('hex')}`;

  create() {
    return runQuery('postgres', `CREATE DATABASE ${this.name}`);
  }

  drop() {
    return runQuery('postgres', `DROP DATABASE ${this.name} WITH (FORCE)`);
  }

  query(text, values?) {
    return runQuery(this.name, text, values);
  }

  /** Returns the options for `net.connect`. */
  getAddress() {
    const { host, port } = createClient(this.name);
    return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  }

  getUrl(overrides = {}) {
    const { host, port, user } = createClient(this.name);
    return `postgres:///${this.name}?${new URLSearchParams({ host, port, user, ...overrides })}`;
  }

  /** Moves every time in the stored session back, as if `durationMs` had passed. */
  async advanceTime(sessionId, durationMs) {
    const [{ state }] = await this.query('SELECT state::text FROM sessions WHERE id = $1', [
      sessionId,
    ]);
    await this.query(
      `UPDATE sessions SET state = $2, next_deadline = next_deadline - $3 * interval '1 ms'
       WHERE id = $1`,
      [sessionId, state.replace(TIMESTAMP, time => time - durationMs), durationMs],
    );
  }
}
