import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import type { PhoneCallResponse } from '../../common/protocol/calls';

import type { Credentials } from './Display';

/** Calls `join` without the app. The socket stays open until the server closes. */
export function joinOverSocket(
  serverUrl: string,
  credentials: Credentials,
  deviceId: string = randomUUID(),
): Promise<PhoneCallResponse<'join'>> {
  const socket = io(serverUrl, {
    auth: { deviceId },
    forceNew: true,
    reconnection: false,
    transports: ['websocket'],
  });
  return socket.emitWithAck('join', { ...credentials, deviceId, displayName: 'Pupil' });
}
