import type { Pool, PoolClient } from 'pg';

import type { Outcome } from '../session/applyCommand';
import { findNextDeadline } from '../session/deadlines';
import { hasEnded, type Session, type StoredSession } from '../session/state';

const SELECT_SESSION = `
  SELECT state || jsonb_build_object('joinFailures', join_failures) AS session
  FROM sessions JOIN displays ON code = display_code
  WHERE id = $1`;

interface DueSession {
  id: string;
  deadInstanceIds: string[];
}

function listInstanceIds(session: Session): string[] {
  const instanceIds = [
    session.displayConnection,
    ...session.members.map(member => member.connection),
  ]
    .filter(connection => connection.status === 'connected')
    .map(connection => connection.instanceId);
  return [...new Set(instanceIds)];
}

async function saveOutcome(
  client: PoolClient,
  previousState: Session,
  { state, events }: Outcome,
): Promise<void> {
  const { joinFailures, ...storedSession } = state;
  const haveFailuresChanged =
    JSON.stringify(joinFailures) !== JSON.stringify(previousState.joinFailures);
  if (haveFailuresChanged || hasEnded(events)) {
    await client.query(
      'UPDATE displays SET join_failures = $2, last_used_at = now() WHERE code = $1',
      [state.code, joinFailures],
    );
  }
  if (hasEnded(events)) {
    await client.query('DELETE FROM sessions WHERE id = $1', [state.id]);
  } else {
    await client.query(
      'UPDATE sessions SET state = $2, next_deadline = $3, instance_ids = $4 WHERE id = $1',
      [state.id, storedSession, findNextDeadline(state), listInstanceIds(state)],
    );
  }
}

/** Inserts `session` unless its display already has one. Returns the ID of the display's session. */
export async function ensureSession(pool: Pool, session: StoredSession): Promise<string> {
  const { rows } = await pool.query<{ id: string }>(
    // DO NOTHING would not return the existing row.
    `INSERT INTO sessions (id, display_code, state, next_deadline) VALUES ($1, $2, $3, $4)
     ON CONFLICT (display_code) DO UPDATE SET next_deadline = sessions.next_deadline
     RETURNING id`,
    [session.id, session.code, session, findNextDeadline(session)],
  );
  return rows[0]?.id ?? session.id;
}

export async function findSession(pool: Pool, id: string): Promise<Session | undefined> {
  const { rows } = await pool.query<{ session: Session }>(SELECT_SESSION, [id]);
  return rows[0]?.session;
}

/** Runs `update` in one transaction under the row lock. Returns undefined for an unknown `id`. */
export async function updateSession(
  pool: Pool,
  id: string,
  update: (session: Session) => Outcome,
): Promise<(Outcome & { previousState: Session }) | undefined> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const { rows } = await client.query<{ session: Session }>(
      `${SELECT_SESSION} FOR NO KEY UPDATE`,
      [id],
    );
    const previousState = rows[0]?.session;
    const change = previousState && { previousState, ...update(previousState) };
    if (change && (change.state !== previousState || hasEnded(change.events))) {
      await saveOutcome(client, change.previousState, change);
      await client.query('COMMIT');
    } else {
      // Unlike a commit, a rollback does not wait for the disk.
      await client.query('ROLLBACK');
    }
    client.release();
    return change;
  } catch (error) {
    // Destroying the connection rolls back, also when the database no longer answers.
    client.release(true);
    throw error;
  }
}

/** Returns the sessions that have a due deadline, or a socket on an instance that is gone. */
export async function findDueSessions(pool: Pool): Promise<DueSession[]> {
  const { rows } = await pool.query<DueSession>(
    `SELECT id, ARRAY(SELECT unnest(instance_ids) EXCEPT SELECT id FROM instances) AS "deadInstanceIds"
     FROM sessions
     WHERE next_deadline <= $1 OR NOT instance_ids <@ ARRAY(SELECT id FROM instances)`,
    [new Date()],
  );
  return rows;
}
