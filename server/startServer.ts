import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import type { Config } from './config';
import type { ServerContext } from './context';
import { AddressLimits } from './database/AddressLimits';
import { createPool, migrateDatabase } from './database/connection';
import { deleteInstance, insertInstance } from './database/instances';
import { registerHandlers } from './handlers/registerHandlers';
import { createHttpApp, registerHttpRoutes } from './httpApp';
import { KeyedQueue } from './KeyedQueue';
import { startMaintenance } from './maintenance';
import { SessionService } from './SessionService';
import { connectRedisAdapter } from './sockets/redisAdapter';
import { createSocketServer } from './sockets/socketServer';
import { StartupError } from './StartupError';

/** A phone that has lost its network never completes the WebSocket closing handshake. */
const SOCKET_CLOSE_TIMEOUT_MS = 1000;

export interface RunningServer {
  port: number;
  /** Closes every connection and finishes the calls in progress. Sessions stay in the database. */
  close(): Promise<void>;
}

/** Migrates the database, then serves Socket.IO and the receiver build in `receiverDirectory`. */
export async function startServer(
  config: Config,
  { receiverDirectory }: { receiverDirectory: string },
): Promise<RunningServer> {
  const instanceId = randomUUID();
  const app = createHttpApp(config);
  const logger = app.log;
  const pool = createPool(config.databaseUrl, logger);
  const io = createSocketServer(app.server, logger);
  const sessions = new SessionService({ instanceId, config, logger, pool, io });
  const context: ServerContext = {
    instanceId,
    config,
    logger,
    pool,
    io,
    sessions,
    addressLimits: new AddressLimits(pool),
    callQueue: new KeyedQueue(),
  };

  const cleanupSteps: (() => Promise<unknown>)[] = [() => pool.end()];
  async function closeServer(): Promise<void> {
    for (const step of cleanupSteps.splice(0).reverse()) {
      await step().catch(error => logger.warn({ err: error }, 'A shutdown step failed'));
    }
  }

  try {
    await migrateDatabase(config.databaseUrl, logger);
    await insertInstance(pool, instanceId);
    cleanupSteps.push(() => deleteInstance(pool, instanceId));
    if (config.redisUrl) {
      cleanupSteps.push(await connectRedisAdapter(io, config.redisUrl, logger));
    }
    registerHandlers(context);
    await registerHttpRoutes(app, context, receiverDirectory);
    await app.listen({ host: config.host, port: config.port }).catch(error => {
      throw new StartupError('Cannot listen. Set HOST and PORT to a free local address.', error);
    });
    cleanupSteps.push(
      () => sessions.waitUntilIdle(),
      () => context.callQueue.waitUntilIdle(),
      () =>
        Promise.race([
          Promise.all([io.close(), app.close()]),
          delay(SOCKET_CLOSE_TIMEOUT_MS, undefined, { ref: false }),
        ]),
      startMaintenance(context),
    );
  } catch (error) {
    await closeServer();
    throw error;
  }
  return { port: (app.server.address() as AddressInfo).port, close: closeServer };
}
