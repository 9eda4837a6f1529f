import { createAdapter } from '@socket.io/redis-adapter';
import type { FastifyBaseLogger } from 'fastify';
import { Redis } from 'ioredis';
import type { Server } from 'socket.io';

import { StartupError } from '../StartupError';

import { closeLocalTransports } from './socketServer';

// The adapter does not handle rejected commands, so commands must wait instead of failing.
const CLIENT_OPTIONS = { lazyConnect: true, maxRetriesPerRequest: null };

/** Drops messages during an outage. Queued ones would grow without limit and replay old clicks. */
class Publisher extends Redis {
  override publish(channel: string | Buffer, message: string | Buffer): Promise<number> {
    return this.status === 'ready' ? super.publish(channel, message) : Promise.resolve(0);
  }
}

/** Connects `io` to the other instances. Returns a function that closes the Redis connections. */
export async function connectRedisAdapter(
  io: Server,
  redisUrl: string,
  logger: FastifyBaseLogger,
): Promise<() => Promise<unknown>> {
  const publisher = new Publisher(redisUrl, CLIENT_OPTIONS);
  const subscriber = new Redis(redisUrl, CLIENT_OPTIONS);
  const clients = [publisher, subscriber];
  const closeClients = (): Promise<unknown> =>
    Promise.all(
      clients.map(client => (client.status === 'ready' ? client.quit() : client.disconnect())),
    );

  for (const client of clients) {
    client.on('error', error => logger.warn({ err: error }, 'Redis connection failed'));
    await client.connect().catch(async error => {
      await closeClients();
      throw new StartupError('Cannot connect to Redis. Correct REDIS_URL or unset it.', error);
    });
  }
  for (const client of clients) {
    client.on('ready', () => {
      // Pushes and removals from other instances were lost during the outage.
      if (clients.every(({ status }) => status === 'ready')) {
        closeLocalTransports(io);
      }
    });
  }
  io.adapter(createAdapter(publisher, subscriber));
  return closeClients;
}
