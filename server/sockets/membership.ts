import type { Namespace, Server } from 'socket.io';

import { DISPLAY_NAMESPACE } from '../../common/protocol/calls';
import { DISPLAY_ADDRESS } from '../../common/protocol/signals';

import type { ClientSocket, Membership } from './socketServer';

// A member's socket is in two rooms: one named by the session ID, and one for its own address.
// Any instance can take a socket out of its rooms, so a membership check needs no query.

export function getAddressRoom({ sessionId, address }: Membership): string {
  return `${sessionId}:${address}`;
}

function listRooms(membership: Membership): string[] {
  return [membership.sessionId, getAddressRoom(membership)];
}

function leaveRooms(socket: ClientSocket, membership: Membership): void {
  listRooms(membership).forEach(room => socket.leave(room));
}

export function getNamespace(io: Server, address: string): Namespace {
  return address === DISPLAY_ADDRESS ? io.of(DISPLAY_NAMESPACE) : io.sockets;
}

export function findLocalSocket(
  io: Server,
  address: string,
  socketId: string,
): ClientSocket | undefined {
  return getNamespace(io, address).sockets.get(socketId);
}

/** Returns undefined when the member is disconnected, or connected to another instance. */
export function findLocalMember(io: Server, membership: Membership): ClientSocket | undefined {
  const { adapter, sockets } = getNamespace(io, membership.address);
  const [socketId] = adapter.rooms.get(getAddressRoom(membership)) ?? [];
  return socketId === undefined ? undefined : sockets.get(socketId);
}

export function getMembership(socket: ClientSocket): Membership | undefined {
  const { membership } = socket.data;
  return membership && socket.rooms.has(membership.sessionId) ? membership : undefined;
}

export function attachSocket(socket: ClientSocket, membership: Membership): void {
  if (socket.data.membership) {
    leaveRooms(socket, socket.data.membership);
  }
  socket.data.membership = membership;
  void socket.join(listRooms(membership));
}

export function detachSocket(io: Server, socketId: string, membership: Membership): void {
  const socket = findLocalSocket(io, membership.address, socketId);
  if (socket) {
    // Through the Redis adapter, this would take effect only after a round trip.
    leaveRooms(socket, membership);
  } else {
    getNamespace(io, membership.address).in(socketId).socketsLeave(listRooms(membership));
  }
}
