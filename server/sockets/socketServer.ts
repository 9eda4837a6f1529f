import type { FastifyBaseLogger } from 'fastify';
import type { Server as HttpServer } from 'node:http';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';

import { DISPLAY_NAMESPACE } from '../../common/protocol/calls';
import { MAX_MESSAGE_BYTES } from '../../common/protocol/limits';

import { parser } from './parser';

const PING_INTERVAL_MS = 4000;
const PING_TIMEOUT_MS = 4000;
const MAX_UNSENT_CHARACTERS = 4 * 1024 * 1024;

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

/** A client that stops reading but keeps sending pongs could otherwise exhaust the memory. */
function limitSendBuffer(connection: ClientSocket['conn'], logger: FastifyBaseLogger): void {
  let unsentCharacterCount = 0;
  connection.on('flush', () => {
    unsentCharacterCount = 0;
  });
  connection.on('packetCreate', ({ data = '' }: { data?: string }) => {
    unsentCharacterCount += data.length;
    if (unsentCharacterCount > MAX_UNSENT_CHARACTERS) {
      logger.warn('Closing a socket whose send buffer is full');
      connection.close(true);
    }
  });
}

export function createSocketServer(httpServer: HttpServer, logger: FastifyBaseLogger): Server {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    parser,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
  io.engine.on('connection', connection => limitSendBuffer(connection, logger));
  return io;
}

/** Makes this instance's clients reconnect, which gives each of them the current state. */
export function closeLocalTransports(io: Server): void {
  for (const namespace of [io.sockets, io.of(DISPLAY_NAMESPACE)]) {
    namespace.sockets.forEach(socket => socket.conn.close());
  }
}
