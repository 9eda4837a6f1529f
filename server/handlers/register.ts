import { isRefusal, type Refusal } from '../../common/protocol/errors';
import { insertDisplay, markDisplayUsed } from '../database/displays';
import { generateToken, hashToken, isSameSecret } from '../session/credentials';
import { resolveClientAddress } from '../sockets/clientAddress';

import type { Caller, DisplayHandler } from './call';
import { type DisplayIdentity, openSession } from './openSession';

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

/** Any website can open a WebSocket from a visitor's browser, and so from a private address. */
function isCrossOrigin({ socket, context }: Caller): boolean {
  const { origin, host } = socket.handshake.headers;
  const ownOrigins = [context.config.publicUrl, `http://${host}`, `https://${host}`];
  return origin !== undefined && !ownOrigins.includes(origin);
}

async function findKnownDisplay(
  { context }: Caller,
  displayToken: string | undefined,
): Promise<DisplayIdentity | undefined> {
  if (displayToken === undefined) {
    return undefined;
  }
  const code = await markDisplayUsed(context.pool, hashToken(displayToken));
  return code === undefined ? undefined : { code, displayToken };
}

async function createDisplay(
  caller: Caller,
  registrationKey: string | undefined,
): Promise<DisplayIdentity | Refusal> {
  const { config, pool, addressLimits } = caller.context;
  const client = resolveClientAddress(caller.socket.handshake, config.trustProxy);
  const needsKey = !client.isPrivate || isCrossOrigin(caller);
  if (needsKey && !registrationKey) {
    return { error: 'forbidden' };
  }
  // Counting before the comparison also limits guesses at the key.
  if (!(await addressLimits.countRegistration(client.rateLimitKey))) {
    return { error: 'rate_limited' };
  }
  const hasValidKey =
    registrationKey &&
    config.registrationKey &&
    isSameSecret(registrationKey, config.registrationKey);
  if (needsKey && !hasValidKey) {
    return { error: 'forbidden' };
  }
  const displayToken = generateToken();
  return { code: await insertDisplay(pool, hashToken(displayToken)), displayToken };
}

export const handleRegister: DisplayHandler<'register'> = async (caller, payload) => {
  if (UNSTORABLE_CHARACTER.test(payload.receiverId ?? '')) {
    return { error: 'invalid_payload' };
  }
  const display =
    (await findKnownDisplay(caller, payload.displayToken ?? caller.socket.data.displayToken)) ??
    (await createDisplay(caller, payload.registrationKey));
  return isRefusal(display)
    ? display
    : openSession(caller, display, payload.name, payload.receiverId ?? null);
};
