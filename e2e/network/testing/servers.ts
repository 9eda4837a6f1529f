import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { dropDatabase } from '../../../dev/database';
import { PROJECT_DIRECTORY } from '../../support/paths';
import { createTestDatabase, launchServer } from '../../support/server';

import { createTemporaryDirectory, type Daemon, startDaemon } from './daemon';
import type { Namespace } from './Namespace';
import { ADDRESSES, type TestNetwork } from './topology';

export const TURN_SECRET = randomBytes(16).toString('hex');

const HTTP_PORT = '3000';
const DEFAULT_POSTGRESQL_PORT = '5432';

export interface Deployment extends Daemon {
  url: string;
}

/** Returns the path of a PEM file with a new self-signed certificate and its key. */
function createCertificate(): string {
  const pemPath = path.join(createTemporaryDirectory(), 'server.pem');
  const request = 'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=test';
  execFileSync('openssl', [...request.split(' '), '-keyout', pemPath, '-out', pemPath], {
    stdio: 'pipe',
  });
  return pemPath;
}

/** Runs the server in `host`. It reaches PostgreSQL through a Unix socket, which needs no route. */
async function launchServerIn(host: Namespace, env: Record<string, string>): Promise<Deployment> {
  const databaseUrl = await createTestDatabase();
  const socketUrl = new URL(databaseUrl);
  const port = socketUrl.port || DEFAULT_POSTGRESQL_PORT;
  const socketPath = path.join(createTemporaryDirectory(), `.s.PGSQL.${port}`);
  socketUrl.searchParams.set('host', path.dirname(socketPath));
  const forwarder = await startDaemon(
    [
      'socat',
      `UNIX-LISTEN:${socketPath},fork,backlog=64`,
      `TCP:${socketUrl.hostname}:${port},nodelay`,
    ],
    () => existsSync(socketPath),
  );
  const server = await launchServer({
    commandPrefix: host.commandPrefix,
    env: { DATABASE_URL: socketUrl.href, PORT: HTTP_PORT, ...env },
  });
  return {
    url: server.url,
    async close() {
      await server.close();
      await forwarder.close();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Runs coturn on the shipped configuration, with TLS on port 443. */
export function startTurnServer(
  network: TestNetwork,
  extraArguments: string[] = [],
): Promise<Daemon> {
  const pemPath = createCertificate();
  const directory = createTemporaryDirectory();
  return network.publicServer.startListener(
    [
      'turnserver',
      ...['-c', path.join(PROJECT_DIRECTORY, 'deploy/turnserver.conf')],
      `--static-auth-secret=${TURN_SECRET}`,
      `--cert=${pemPath}`,
      `--pkey=${pemPath}`,
      `--listening-ip=${ADDRESSES.turnServer}`,
      `--relay-ip=${ADDRESSES.turnServer}`,
      '--tls-listening-port=443',
      `--pidfile=${path.join(directory, 'pid')}`,
      `--db=${path.join(directory, 'database')}`,
      ...extraArguments,
    ],
    `${ADDRESSES.turnServer}:443`,
  );
}

/** The server on the school's own network, over HTTP and without a relay. */
export function startLanDeployment(network: TestNetwork): Promise<Deployment> {
  return launchServerIn(network.lanServer, {
    HOST: ADDRESSES.lanServer,
    PUBLIC_URL: `http://${ADDRESSES.lanServer}:${HTTP_PORT}`,
  });
}

/** The server behind a TLS proxy, and coturn, outside both NATs. */
export async function startPublicDeployment(network: TestNetwork): Promise<Deployment> {
  const { publicServer, turnServer } = ADDRESSES;
  const url = `https://${publicServer}`;
  const daemons = await Promise.all([
    startTurnServer(network),
    launchServerIn(network.publicServer, {
      PUBLIC_URL: url,
      TURN_SECRET,
      TURN_URLS: [
        `turn:${turnServer}:3478?transport=udp`,
        `turn:${turnServer}:3478?transport=tcp`,
        `turns:${turnServer}:443?transport=tcp`,
      ].join(),
    }),
    network.publicServer.startListener(
      [
        'socat',
        `OPENSSL-LISTEN:443,bind=${publicServer},cert=${createCertificate()},verify=0,fork,backlog=64,nodelay`,
        `TCP:127.0.0.1:${HTTP_PORT},nodelay`,
      ],
      `${publicServer}:443`,
    ),
  ]);
  return {
    url,
    async close() {
      await Promise.all(daemons.map(daemon => daemon.close()));
    },
  };
}
