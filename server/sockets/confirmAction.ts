import type { Server } from 'socket.io';

import type { Refusal } from '../../common/protocol/errors';
import type { ConfirmActionRequest } from '../../common/protocol/pushes';
import { DISPLAY_ADDRESS } from '../../common/protocol/signals';

import { findLocalMember, getAddressRoom, getNamespace } from './membership';
import type { Confirmation } from './parser';

const CONFIRMATION_TIMEOUT_MS = 3000;

/** Resolves to the display's acknowledgement, or to undefined when none arrives in time. */
function requestConfirmation(
  io: Server,
  sessionId: string,
  request: ConfirmActionRequest,
): Promise<Confirmation | undefined> {
  const display = { sessionId, address: DISPLAY_ADDRESS };
  const localSocket = findLocalMember(io, display);
  return new Promise(resolve => {
    if (localSocket) {
      localSocket
        .timeout(CONFIRMATION_TIMEOUT_MS)
        .emit('confirm-action', request, (_error: unknown, response?: Confirmation) =>
          resolve(response),
        );
    } else {
      getNamespace(io, DISPLAY_ADDRESS)
        .to(getAddressRoom(display))
        .timeout(CONFIRMATION_TIMEOUT_MS)
        .emit('confirm-action', request, (_error: unknown, responses: Confirmation[]) =>
          resolve(responses[0]),
        );
    }
  });
}

/** Returns undefined when the session's display confirms `request`. */
export async function confirmAction(
  io: Server,
  sessionId: string,
  request: ConfirmActionRequest,
): Promise<Refusal | undefined> {
  const response = await requestConfirmation(io, sessionId, request);
  if (response === undefined) {
    return { error: 'display_offline' };
  }
  return response.confirmed ? undefined : { error: 'forbidden' };
}
