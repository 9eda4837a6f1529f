import { randomInt } from 'node:crypto';
import type { Pool } from 'pg';

import { MAX_CODE_LENGTH } from '../../common/protocol/limits';

const UNUSED_DISPLAY_RETENTION = '180 days';

/** Returns the new display's code. */
export async function insertDisplay(pool: Pool, tokenHash: string): Promise<string> {
  const code = String(randomInt(10 ** (MAX_CODE_LENGTH - 1), 10 ** MAX_CODE_LENGTH));
  const { rowCount } = await pool.query(
    'INSERT INTO displays (code, token_hash) VALUES ($1, $2) ON CONFLICT (code) DO NOTHING',
    [code, tokenHash],
  );
  return rowCount ? code : insertDisplay(pool, tokenHash);
}

/** Returns the display's code, or undefined for an unknown `tokenHash`. */
export async function markDisplayUsed(pool: Pool, tokenHash: string): Promise<string | undefined> {
  const { rows } = await pool.query<{ code: string }>(
    'UPDATE displays SET last_used_at = now() WHERE token_hash = $1 RETURNING code',
    [tokenHash],
  );
  return rows[0]?.code;
}

export async function findDisplay(
  pool: Pool,
  code: string,
): Promise<{ sessionId: string | null } | undefined> {
  const { rows } = await pool.query<{ sessionId: string | null }>(
    `SELECT sessions.id AS "sessionId"
     FROM displays LEFT JOIN sessions ON display_code = code
     WHERE code = $1`,
    [code],
  );
  return rows[0];
}

export async function deleteUnusedDisplays(pool: Pool): Promise<void> {
  await pool.query(
    `DELETE FROM displays
     WHERE last_used_at < now() - $1::interval
       AND NOT EXISTS (SELECT FROM sessions WHERE display_code = code)`,
    [UNUSED_DISPLAY_RETENTION],
  );
}
