import type { Server as HttpServer } from 'node:http';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';

import { DISPLAY_NAMESPACE } from '../../common/protocol/calls';
import { MAX_MESSAGE_BYTES } from '../../common/protocol/limits';

import { parser } from './parser';

const PING_INTERVAL_MS = 4000;
const PING_TIMEOUT_MS = 4000;

export interface Membership {
  sessionId: string;
  /** A device ID, or `DISPLAY_ADDRESS`. */
  address: string;
}

interface SocketData {
  /** Can be out of date. Read it through `getMembership`. */
  membership?: Membership;
  /** Held in memory for the life of a display's socket, because `end` returns it. */
  displayToken?: string;
}

export type ClientSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export function createSocketServer(httpServer: HttpServer): Server {
  return new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    parser,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
}

/** Makes this instance's clients reconnect, which gives each of them the current state. */
export function closeLocalTransports(io: Server): void {
  for (const namespace of [io.sockets, io.of(DISPLAY_NAMESPACE)]) {
    namespace.sockets.forEach(socket => socket.conn.close());
  }
}
