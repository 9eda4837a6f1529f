import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance, LogController } from 'fastify';
import path from 'node:path';

import { JOIN_PATH } from '../common/protocol/pairingUrl';

import type { Config } from './config';
import type { ServerContext } from './context';
import { isDatabaseAvailable } from './database/connection';

export function createHttpApp(config: Config): FastifyInstance {
  return fastify({
    forceCloseConnections: true,
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: config.logLevel,
      serializers: {
        // Other properties of a driver's error can quote a row, a message or a password.
        err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      },
    },
  });
}

export async function registerHttpRoutes(
  app: FastifyInstance,
  { config, pool }: ServerContext,
  receiverDirectory: string,
): Promise<void> {
  const isHttps = config.publicUrl.startsWith('https:');
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks an http: LAN origin.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Older browsers do not match a WebSocket against 'self'.
        connectSrc: ["'self'", config.publicUrl.replace(/^http/, 'ws')],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    // On an http: origin, browsers ignore these three or report them as errors.
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  await app.register(fastifyStatic, { root: path.resolve(receiverDirectory) });

  app.get(JOIN_PATH, (_request, reply) => reply.sendFile('join.html'));

  app.get('/healthz', async (_request, reply) => {
    const isAvailable = await isDatabaseAvailable(pool);
    return reply
      .code(isAvailable ? 200 : 503)
      .headers({ 'access-control-allow-origin': '*', 'cache-control': 'no-store' })
      .send({ service: 'chalkbeam', status: isAvailable ? 'ok' : 'unavailable' });
  });
}
