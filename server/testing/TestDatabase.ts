import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
  runQuery,
} from '../../dev/database';

const TIMESTAMP = /(?<=At": )\d+/g;

/** A throwaway database beside the development database. */
export class TestDatabase {
  url = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `chalkbeam_test_${randomBytes(6).toString('hex')}`,
  );

  create() {
    return createDatabaseIfMissing(this.url);
  }

  drop() {
    return dropDatabase(this.url);
  }

  query(sql, values?) {
    return runQuery(this.url, sql, values);
  }

  /** Returns the options for `net.connect`. */
  getAddress() {
    const { host, port } = new Client(this.url);
    return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  }

  getProxiedUrl(proxy) {
    return Object.assign(new URL(this.url), { host: `127.0.0.1:${proxy.port}`, search: '' }).href;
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
