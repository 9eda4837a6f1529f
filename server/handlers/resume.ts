import * as v from 'valibot';

import { isRefusal } from '../../common/protocol/errors';
import { uuidSchema } from '../../common/protocol/fields';
import { hashToken } from '../session/credentials';
import { toJoinResult } from '../session/views';

import { getDeviceId, getSocketReference, type PhoneHandler } from './call';

export const handleResume: PhoneHandler<'resume'> = async (caller, { sessionId, resumeToken }) => {
  // PostgreSQL rejects other text as a uuid, and would match an uppercase ID that names no room.
  if (!v.is(uuidSchema, sessionId) || sessionId !== sessionId.toLowerCase()) {
    return { error: 'session_ended' };
  }
  const deviceId = getDeviceId(caller);
  const session = await caller.context.sessions.executeCommand(sessionId, {
    type: 'resume',
    socket: getSocketReference(caller),
    deviceId,
    resumeTokenHash: hashToken(resumeToken),
  });
  return isRefusal(session)
    ? { error: 'session_ended' }
    : toJoinResult(session, deviceId, resumeToken);
};
