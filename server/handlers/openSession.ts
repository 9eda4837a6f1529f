import { randomUUID } from 'node:crypto';

import type { DisplayCallResponse } from '../../common/protocol/calls';
import { isRefusal } from '../../common/protocol/errors';
import { ensureSession } from '../database/sessions';
import { createSession } from '../session/state';

import { type Caller, getSocketReference } from './call';
import { toPasswordResult } from './passwordResult';

export interface DisplayIdentity {
  code: string;
  displayToken: string;
}

/** Makes the caller the display of the live session of `display.code`, or of a new one. */
export async function openSession(
  caller: Caller,
  display: DisplayIdentity,
  name: string,
  receiverId: string | null,
): Promise<DisplayCallResponse<'register'>> {
  const { pool, sessions, config, logger } = caller.context;
  const sessionId = await ensureSession(
    pool,
    createSession(randomUUID(), display.code, Date.now()),
  );
  const socket = getSocketReference(caller);
  const session = await sessions.executeCommand(sessionId, {
    type: 'register',
    socket,
    name,
    receiverId,
  });
  if (isRefusal(session)) {
    // The stored session reached a deadline and is now deleted.
    return openSession(caller, display, name, receiverId);
  }
  caller.socket.data.displayToken = display.displayToken;
  logger.info({ sessionId }, 'Display registered');
  return { ...display, sessionId, ...toPasswordResult(config, session) };
}
