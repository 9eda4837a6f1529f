import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

import { tokenSchema } from '../common/protocol/fields';

const MIN_SECRET_LENGTH = 32;
const ICE_URL = /^(stun|turns?):([\w.-]+|\[[\da-fA-F:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

function isHttpOrigin(text: string): boolean {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    return false;
  }
  const { href, origin } = new URL(text);
  return href === `${origin}/`;
}

/** Returns a hop count, or a list of addresses and subnets. */
function parseTrustProxy(text: string): number | string[] {
  if (text === 'true' || text === 'false') {
    return text === 'true' ? 1 : 0;
  }
  return /^\d+$/.test(text) ? Number(text) : splitList(text);
}

const environmentSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
    SERVER_SECRET: v.pipe(
      v.string(),
      v.minLength(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} characters or more`),
    ),
    PUBLIC_URL: v.pipe(
      v.string(),
      v.check(isHttpOrigin, 'must be an http:// or https:// origin, without a path'),
      v.transform(url => new URL(url).origin),
    ),
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.check(port => /^\d+$/.test(port) && Number(port) <= 65535, 'must be from 0 to 65535'),
      v.transform(Number),
    ),
    TURN_URLS: v.pipe(
      v.optional(v.string(), ''),
      v.transform(splitList),
      v.everyItem(url => ICE_URL.test(url), 'must list turn:, turns: or stun: URLs'),
    ),
    TURN_SECRET: v.optional(v.string()),
    REGISTRATION_KEY: v.optional(v.message(tokenSchema, 'must have 256 characters or fewer')),
    REDIS_URL: v.optional(v.pipe(v.string(), v.regex(/^rediss?:\/\//, 'must be a redis:// URL'))),
    TRUST_PROXY: v.pipe(
      v.optional(v.string(), '0'),
      v.transform(parseTrustProxy),
      v.check(
        proxies =>
          typeof proxies === 'number' ||
          proxies.every(proxy => ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy)),
        'must be a number of proxies, or list their addresses or subnets',
      ),
    ),
    LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be ${LOG_LEVELS.join(' or ')}`), 'info'),
  },
  'is required',
);

export interface Config {
  databaseUrl: string;
  serverSecret: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  turn?: { urls: string[]; secret: string };
  registrationKey?: string;
  redisUrl?: string;
  /** The number of reverse proxies in front of the server, or their addresses and subnets. */
  trustProxy: number | string[];
  logLevel: (typeof LOG_LEVELS)[number];
}

/** Treats a blank variable as unset. Throws an error that names each invalid one, without its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = v.safeParse(environmentSchema, Object.fromEntries(entries));
  if (!result.success) {
    const messages = result.issues.map(issue => `${v.getDotPath(issue)} ${issue.message}.`);
    throw new Error(messages.join(' '));
  }

  const settings = result.output;
  const { TURN_URLS: urls, TURN_SECRET: secret } = settings;
  if (urls.length > 0 && !secret) {
    throw new Error('TURN_SECRET is required when TURN_URLS is set.');
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    serverSecret: settings.SERVER_SECRET,
    publicUrl: settings.PUBLIC_URL,
    host: settings.HOST,
    port: settings.PORT,
    turn: urls.length > 0 && secret ? { urls, secret } : undefined,
    registrationKey: settings.REGISTRATION_KEY,
    redisUrl: settings.REDIS_URL,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  };
}
