import type {
  DisplayCall,
  DisplayCallPayload,
  DisplayCallResults,
  EmptyResult,
  PhoneCall,
  PhoneCallPayload,
  PhoneCallResults,
} from '../../common/protocol/calls';
import { isRefusal, type Refusal } from '../../common/protocol/errors';
import type { ServerContext } from '../context';
import type { Command, DisplayAction, PhoneAction } from '../session/applyCommand';
import type { Session, SocketReference } from '../session/state';
import { getMembership } from '../sockets/membership';
import type { ClientSocket } from '../sockets/socketServer';

export interface Caller {
  socket: ClientSocket;
  context: ServerContext;
}

export type Handler<Payload, Result> = (
  caller: Caller,
  payload: Payload,
) => Result | Refusal | Promise<Result | Refusal>;

export type PhoneHandler<Call extends PhoneCall> = Handler<
  PhoneCallPayload<Call>,
  PhoneCallResults[Call]
>;

export type DisplayHandler<Call extends DisplayCall> = Handler<
  DisplayCallPayload<Call>,
  DisplayCallResults[Call]
>;

/** Makes `handler` wait for the socket's earlier queued calls, so that they take effect in order. */
export function queueHandler<Payload, Result>(
  handler: Handler<Payload, Result>,
): Handler<Payload, Result> {
  return (caller, payload) =>
    caller.context.callQueue.runTask(caller.socket.id, () => handler(caller, payload));
}

/** Returns a phone's device ID, which the handshake has validated. */
export function getDeviceId({ socket }: Caller): string {
  return socket.handshake.auth.deviceId;
}

export function getSocketReference({ socket, context }: Caller): SocketReference {
  return { instanceId: context.instanceId, socketId: socket.id };
}

async function applyToOwnSession(
  { socket, context }: Caller,
  command: Command,
): Promise<Session | Refusal> {
  const membership = getMembership(socket);
  return membership
    ? context.sessions.executeCommand(membership.sessionId, command)
    : { error: 'not_joined' };
}

export function applyAsPhone(caller: Caller, action: PhoneAction): Promise<Session | Refusal> {
  return applyToOwnSession(caller, { type: 'phone-action', socketId: caller.socket.id, action });
}

export function applyAsDisplay(caller: Caller, action: DisplayAction): Promise<Session | Refusal> {
  return applyToOwnSession(caller, { type: 'display-action', socketId: caller.socket.id, action });
}

export function toEmptyResponse(result: Session | Refusal): EmptyResult | Refusal {
  return isRefusal(result) ? result : {};
}
