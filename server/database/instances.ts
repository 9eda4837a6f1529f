import type { Pool } from 'pg';

const HEARTBEAT_TIMEOUT = '8 seconds';
/** A longer gap between an instance's own heartbeats counts as a database outage. */
const MAX_HEARTBEAT_GAP = '3 seconds';
/** The time that other instances get to reconnect after a database outage. */
const RECOVERY_PERIOD = '5 seconds';

export async function insertInstance(pool: Pool, id: string): Promise<void> {
  await pool.query('INSERT INTO instances (id) VALUES ($1)', [id]);
}

export async function deleteInstance(pool: Pool, id: string): Promise<void> {
  await pool.query('DELETE FROM instances WHERE id = $1', [id]);
}

/** Returns false when another instance has deleted this one as dead. */
export async function recordHeartbeat(pool: Pool, id: string): Promise<boolean> {
  const { rowCount } = await pool.query(
    `UPDATE instances
     SET heartbeat_at = now(),
         healthy_since = CASE WHEN heartbeat_at < now() - $2::interval THEN now() ELSE healthy_since END
     WHERE id = $1`,
    [id, MAX_HEARTBEAT_GAP],
  );
  return rowCount === 1;
}

/** After an outage every heartbeat is old, so this waits until `ownId` has been healthy for a while. */
export async function deleteDeadInstances(pool: Pool, ownId: string): Promise<void> {
  await pool.query(
    `DELETE FROM instances
     WHERE heartbeat_at < now() - $2::interval
       AND (SELECT healthy_since < now() - $3::interval AND heartbeat_at > now() - $4::interval
            FROM instances WHERE id = $1)`,
    [ownId, HEARTBEAT_TIMEOUT, RECOVERY_PERIOD, MAX_HEARTBEAT_GAP],
  );
}
