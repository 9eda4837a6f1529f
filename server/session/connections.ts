import type { Refusal } from '../../common/protocol/errors';
import type { DisplayEndReason, PhoneEndReason } from '../../common/protocol/pushes';
import { DISPLAY_ADDRESS } from '../../common/protocol/signals';

import {
  type Connection,
  type Draft,
  findMember,
  type Session,
  type SessionEndReason,
  type SocketReference,
} from './state';

export type ConnectionPredicate = (address: string, socket: SocketReference) => boolean;

export function isConnectedAs(connection: Connection, socketId: string): boolean {
  return connection.status === 'connected' && connection.socketId === socketId;
}

export function openConnection(draft: Draft, address: string, socket: SocketReference): Connection {
  draft.events.push({ type: 'attached', address, socketId: socket.socketId });
  return { status: 'connected', ...socket };
}

export function closeConnection(
  draft: Draft,
  address: string,
  connection: Connection,
  reason?: PhoneEndReason | DisplayEndReason,
): void {
  if (connection.status === 'connected') {
    draft.events.push({ type: 'detached', address, socketId: connection.socketId, reason });
  }
}

export function revokeControl(session: Session, deviceId: string): void {
  if (session.controllerId === deviceId) {
    session.controllerId = null;
  }
}

export function connectDisplay(
  draft: Draft,
  socket: SocketReference,
  name: string,
  receiverId: string | null,
): undefined {
  const { session } = draft;
  if (!isConnectedAs(session.displayConnection, socket.socketId)) {
    closeConnection(draft, DISPLAY_ADDRESS, session.displayConnection, 'replaced');
  }
  session.displayConnection = openConnection(draft, DISPLAY_ADDRESS, socket);
  session.channelName = name;
  session.receiverId = receiverId ?? session.receiverId;
}

export function resumeMember(
  draft: Draft,
  deviceId: string,
  resumeTokenHash: string,
  socket: SocketReference,
): Refusal | undefined {
  const member = findMember(draft.session, deviceId);
  if (member?.resumeTokenHash !== resumeTokenHash) {
    return { error: 'session_ended' };
  }
  if (!isConnectedAs(member.connection, socket.socketId)) {
    closeConnection(draft, deviceId, member.connection, 'replaced');
    // The old socket was lost, even if its heartbeat has not timed out yet.
    revokeControl(draft.session, deviceId);
  }
  member.connection = openConnection(draft, deviceId, socket);
}

/** Marks as disconnected every socket for which `isConnected` returns false. */
export function checkConnections(
  { session, now }: Draft,
  isConnected: ConnectionPredicate,
): undefined {
  const isLost = (address: string, connection: Connection): boolean =>
    connection.status === 'connected' && !isConnected(address, connection);

  if (isLost(DISPLAY_ADDRESS, session.displayConnection)) {
    session.displayConnection = { status: 'disconnected', disconnectedAt: now };
  }
  for (const member of session.members) {
    if (isLost(member.deviceId, member.connection)) {
      member.connection = { status: 'disconnected', disconnectedAt: now };
      revokeControl(session, member.deviceId);
    }
  }
}

export function endSession(draft: Draft, reason: SessionEndReason): undefined {
  const { members, displayConnection } = draft.session;
  for (const member of members) {
    closeConnection(draft, member.deviceId, member.connection, reason);
  }
  // A display that ended the session itself gets no notice: its call returns the next session.
  closeConnection(
    draft,
    DISPLAY_ADDRESS,
    displayConnection,
    reason === 'idle' ? reason : undefined,
  );
  draft.events.push({ type: 'ended', reason });
}
