import type { Server } from 'socket.io';

import { DISPLAY_NAMESPACE } from '../../common/protocol/calls';
import { DISPLAY_ADDRESS, type SignalMessage } from '../../common/protocol/signals';
import type { Outcome } from '../session/applyCommand';
import { hasEnded, type Session, type SessionEvent } from '../session/state';
import { toParticipants, toSessionState } from '../session/views';

import { detachSocket, findLocalMember, getAddressRoom, getNamespace } from './membership';
import type { ClientSocket } from './socketServer';

const STATE_PUSHES = [
  { event: 'participants', toPayload: toParticipants },
  { event: 'session-state', toPayload: toSessionState },
];

/** Drops the message when its addressee is not connected to the session. */
export function sendSignal(io: Server, sessionId: string, message: SignalMessage): void {
  const addressee = { sessionId, address: message.to };
  const target =
    findLocalMember(io, addressee) ?? getNamespace(io, message.to).to(getAddressRoom(addressee));
  target.emit('signal', message);
}

export function pushWholeState(socket: ClientSocket, session: Session): void {
  for (const { event, toPayload } of STATE_PUSHES) {
    socket.emit(event, toPayload(session), session.revision, session.id);
  }
}

function pushChangedState(io: Server, previousState: Session, state: Session): void {
  const changedPushes = STATE_PUSHES.filter(
    ({ toPayload }) =>
      JSON.stringify(toPayload(state)) !== JSON.stringify(toPayload(previousState)),
  );
  // The display goes first, because it checks the phones' next signals against this state.
  for (const namespace of [io.of(DISPLAY_NAMESPACE), io.sockets]) {
    for (const { event, toPayload } of changedPushes) {
      namespace.to(state.id).emit(event, toPayload(state), state.revision, state.id);
    }
  }
}

function publishDetachment(
  io: Server,
  sessionId: string,
  { address, socketId, reason }: Extract<SessionEvent, { type: 'detached' }>,
): void {
  detachSocket(io, socketId, { sessionId, address });
  const target = getNamespace(io, address).to(socketId);
  if (reason === 'replaced' && address !== DISPLAY_ADDRESS) {
    // `end` would make the phone discard a resume token that is still valid.
    target.disconnectSockets(true);
  } else if (reason) {
    target.emit('end', { reason });
  }
}

/** Sends a committed change to the session's sockets on every instance. */
export function publishChange(
  io: Server,
  previousState: Session,
  { state, events }: Outcome,
): void {
  for (const event of events.filter(candidate => candidate.type === 'detached')) {
    publishDetachment(io, state.id, event);
  }
  if (state === previousState || hasEnded(events)) {
    return;
  }
  pushChangedState(io, previousState, state);
  for (const { signal } of events.filter(event => event.type === 'notice')) {
    sendSignal(io, state.id, { ...signal, from: DISPLAY_ADDRESS });
  }
}
