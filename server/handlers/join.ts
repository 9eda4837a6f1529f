import type { PhoneCallResponse } from '../../common/protocol/calls';
import { isRefusal } from '../../common/protocol/errors';
import { findDisplay } from '../database/displays';
import { generateToken, hashToken } from '../session/credentials';
import type { JoinAttempt } from '../session/join';
import { toJoinResult } from '../session/views';
import { resolveClientAddress } from '../sockets/clientAddress';
import { confirmAction } from '../sockets/confirmAction';

import { type Caller, getDeviceId, getSocketReference, type PhoneHandler } from './call';

/** Uses two transactions, so that no lock is held while the display confirms. */
async function admitPhone(
  caller: Caller,
  sessionId: string,
  attempt: JoinAttempt,
): Promise<PhoneCallResponse<'join'>> {
  const { sessions, io } = caller.context;
  const { deviceId } = attempt;
  const verification = await sessions.executeCommand(sessionId, { type: 'verify-join', attempt });
  if (isRefusal(verification)) {
    return verification;
  }
  const refusal = await confirmAction(io, sessionId, { action: 'join', deviceId });
  if (refusal) {
    return refusal;
  }
  const resumeToken = generateToken();
  const session = await sessions.executeCommand(sessionId, {
    type: 'join',
    socket: getSocketReference(caller),
    attempt,
    resumeTokenHash: hashToken(resumeToken),
  });
  return isRefusal(session) ? session : toJoinResult(session, deviceId, resumeToken);
}

export const handleJoin: PhoneHandler<'join'> = async (caller, payload) => {
  if (payload.deviceId !== getDeviceId(caller)) {
    return { error: 'invalid_payload' };
  }
  const { config, pool, addressLimits } = caller.context;
  const { rateLimitKey } = resolveClientAddress(caller.socket.handshake, config.trustProxy);
  const addressLockout = await addressLimits.findLockout(rateLimitKey);
  const display = await findDisplay(pool, payload.code);
  if (!display) {
    const lockout = addressLockout ?? (await addressLimits.countUnknownCode(rateLimitKey));
    return lockout ?? { error: 'unknown_code' };
  }
  if (!display.sessionId) {
    return addressLockout ?? { error: 'display_offline' };
  }

  const response = await admitPhone(caller, display.sessionId, { ...payload, addressLockout });
  const hasSessionEnded = isRefusal(response) && response.error === 'not_joined';
  return hasSessionEnded ? { error: 'expired' } : response;
};
