import type { Namespace } from 'socket.io';
import * as v from 'valibot';

import {
  DISPLAY_NAMESPACE,
  type DisplayCall,
  displayCallSchemas as display,
  type PhoneCall,
  phoneCallSchemas as phone,
  phoneHandshakeSchema,
} from '../../common/protocol/calls';
import { MAX_PHONE_MESSAGES_PER_SECOND } from '../../common/protocol/limits';
import type { ServerContext } from '../context';
import { getMembership } from '../sockets/membership';
import type { ClientSocket } from '../sockets/socketServer';

import { queueHandler } from './call';
import { createDispatcher, createRoute, type Route } from './dispatch';
import { handleEnd } from './end';
import { handleIceConfig } from './iceConfig';
import { handleJoin } from './join';
import { handleLeave } from './leave';
import { handleRegister } from './register';
import { handleRemoveParticipant } from './removeParticipant';
import { handleResume } from './resume';
import { handleRotatePassword } from './rotatePassword';
import { handleSetController } from './setController';
import { handleSetDrawing } from './setDrawing';
import { handleSetName } from './setName';
import { handleSetRole } from './setRole';
import { handleSignal } from './signal';

/** After a reload, a display negotiates with every sender and viewer at once. */
const MAX_DISPLAY_MESSAGES_PER_SECOND = 2000;

const PHONE_ROUTES: Record<PhoneCall, Route> = {
  join: createRoute(phone.join, queueHandler(handleJoin)),
  resume: createRoute(phone.resume, queueHandler(handleResume)),
  'set-name': createRoute(phone['set-name'], queueHandler(handleSetName)),
  leave: createRoute(phone.leave, queueHandler(handleLeave)),
  'ice-config': createRoute(phone['ice-config'], handleIceConfig),
  signal: createRoute(phone.signal, handleSignal),
};

const DISPLAY_ROUTES: Record<DisplayCall, Route> = {
  register: createRoute(display.register, queueHandler(handleRegister)),
  'rotate-password': createRoute(display['rotate-password'], queueHandler(handleRotatePassword)),
  'set-role': createRoute(display['set-role'], queueHandler(handleSetRole)),
  'set-controller': createRoute(display['set-controller'], queueHandler(handleSetController)),
  'set-drawing': createRoute(display['set-drawing'], queueHandler(handleSetDrawing)),
  'remove-participant': createRoute(
    display['remove-participant'],
    queueHandler(handleRemoveParticipant),
  ),
  end: createRoute(display.end, queueHandler(handleEnd)),
  'ice-config': createRoute(display['ice-config'], handleIceConfig),
  signal: createRoute(display.signal, handleSignal),
};

function serveNamespace(
  context: ServerContext,
  namespace: Namespace,
  routes: Record<string, Route>,
  maxMessagesPerSecond: number,
): void {
  // Unlike an object, a Map has no inherited key that a client could use as an event name.
  const routeMap = new Map(Object.entries(routes));
  namespace.on('connection', (socket: ClientSocket) => {
    socket.onAny(createDispatcher({ socket, context }, routeMap, maxMessagesPerSecond));
    socket.on('disconnecting', reason => {
      const membership = getMembership(socket);
      // At shutdown, deleting the instance's row disconnects all of its sockets in one write.
      if (membership && reason !== 'server shutting down') {
        void context.sessions.refreshSession(membership.sessionId);
      }
    });
  });
}

export function registerHandlers(context: ServerContext): void {
  const { io } = context;
  io.use((socket, next) =>
    v.is(phoneHandshakeSchema, socket.handshake.auth) ? next() : next(new Error('invalid_payload')),
  );
  serveNamespace(context, io.sockets, PHONE_ROUTES, MAX_PHONE_MESSAGES_PER_SECOND);
  serveNamespace(
    context,
    io.of(DISPLAY_NAMESPACE),
    DISPLAY_ROUTES,
    MAX_DISPLAY_MESSAGES_PER_SECOND,
  );
}
