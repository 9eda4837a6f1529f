import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Server } from 'socket.io';

import type { Config } from './config';
import type { AddressLimits } from './database/AddressLimits';
import type { KeyedQueue } from './KeyedQueue';
import type { SessionService } from './SessionService';

/** The parts of one server instance that its handlers share. */
export interface ServerContext {
  instanceId: string;
  config: Config;
  logger: FastifyBaseLogger;
  pool: Pool;
  io: Server;
  sessions: SessionService;
  addressLimits: AddressLimits;
  /** Orders the calls that use the database, keyed by socket ID. */
  callQueue: KeyedQueue;
}
