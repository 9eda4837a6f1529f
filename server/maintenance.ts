import { setTimeout as delay } from 'node:timers/promises';

import type { ServerContext } from './context';
import { deleteUnusedDisplays } from './database/displays';
import { deleteDeadInstances, insertInstance, recordHeartbeat } from './database/instances';
import { closeLocalTransports } from './sockets/socketServer';

const HEARTBEAT_INTERVAL_MS = 1000;
const DEADLINE_CHECK_INTERVAL_MS = 500;
const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

async function exchangeHeartbeats({ pool, instanceId, io, logger }: ServerContext): Promise<void> {
  const isRegistered = await recordHeartbeat(pool, instanceId);
  if (!isRegistered) {
    logger.warn('Another instance declared this one dead; its clients must resume');
    await insertInstance(pool, instanceId);
    closeLocalTransports(io);
  }
  await deleteDeadInstances(pool, instanceId);
}

async function deleteExpiredRows({ pool, addressLimits }: ServerContext): Promise<void> {
  await deleteUnusedDisplays(pool);
  await addressLimits.deleteExpiredCounters();
}

/** Starts the periodic jobs, and returns a function that stops them. No session has a timer. */
export function startMaintenance(context: ServerContext): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatJob(
    job: string,
    intervalMs: number,
    run: () => Promise<void>,
  ): Promise<void> {
    while (!signal.aborted) {
      await run().catch(error => context.logger.warn({ err: error, job }, 'Periodic job failed'));
      await delay(intervalMs, undefined, { signal });
    }
  }

  const completion = Promise.allSettled([
    repeatJob('heartbeat', HEARTBEAT_INTERVAL_MS, () => exchangeHeartbeats(context)),
    repeatJob('deadlines', DEADLINE_CHECK_INTERVAL_MS, () => context.sessions.refreshDueSessions()),
    repeatJob('cleanup', CLEANUP_INTERVAL_MS, () => deleteExpiredRows(context)),
  ]);
  return async () => {
    controller.abort();
    await completion;
  };
}
