import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { getBuildDirectory } from '../builds';

import { reportReady } from './reportReady.mts';

await fastify()
  .register(fastifyStatic, { root: getBuildDirectory('preview') })
  .listen({ host: '127.0.0.1', port: Number(process.env.PORT) });
reportReady();
