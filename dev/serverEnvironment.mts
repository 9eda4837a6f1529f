import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { isPrivateAddress } from '../common/protocol/addresses';

import { getDevelopmentDatabaseUrl } from './database';

const DEFAULT_PORT = '3000';
/** Container bridges and VPN tunnels, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_NAME = /^(br-|bridge|docker|tun|utun|vboxnet|veth|virbr|vmnet|wg)/i;

function findLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(
      ({ family, internal, address }) =>
        family === 'IPv4' && !internal && isPrivateAddress(address),
    )?.address;
}

/** The secret is kept between runs, because the passwords of stored sessions derive from it. */
function loadSecret(secretPath: string): string {
  if (!existsSync(secretPath)) {
    mkdirSync(path.dirname(secretPath), { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

/** Returns `process.env` with development defaults for the server's settings. */
export function getServerEnvironment(stateDirectory: string): NodeJS.ProcessEnv {
  const { PORT = DEFAULT_PORT, PUBLIC_URL, SERVER_SECRET } = process.env;
  return {
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    SERVER_SECRET: SERVER_SECRET || loadSecret(path.join(stateDirectory, 'server-secret')),
    PUBLIC_URL: PUBLIC_URL || `http://${findLanAddress() ?? 'localhost'}:${PORT}`,
  };
}
