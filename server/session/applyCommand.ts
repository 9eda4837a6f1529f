import type { DisplayCallPayload, PhoneCallPayload } from '../../common/protocol/calls';
import type { Refusal } from '../../common/protocol/errors';
import type { AppliedSignal } from '../../common/protocol/signals';

import {
  checkConnections,
  connectDisplay,
  type ConnectionPredicate,
  endSession,
  isConnectedAs,
  resumeMember,
} from './connections';
import { rotatePassword } from './credentials';
import { expireDeadlines } from './deadlines';
import { type JoinAttempt, joinSession, verifyJoin } from './join';
import { resetDisplayFailures } from './joinFailures';
import { deleteMember, makeNameUnique, removeParticipant, setController, setRole } from './members';
import { advanceQueue } from './requests';
import { applySignal } from './signals';
import {
  type Draft,
  hasEnded,
  type Session,
  type SessionEvent,
  type SocketReference,
} from './state';

type SignalAction = { type: 'signal'; signal: AppliedSignal; requestId: string };

export type PhoneAction =
  ({ type: 'set-name' } & PhoneCallPayload<'set-name'>) | { type: 'leave' } | SignalAction;

export type DisplayAction =
  | ({ type: 'rotate-password' } & DisplayCallPayload<'rotate-password'>)
  | ({ type: 'set-role' } & DisplayCallPayload<'set-role'>)
  | ({ type: 'set-controller' } & DisplayCallPayload<'set-controller'>)
  | ({ type: 'set-drawing' } & DisplayCallPayload<'set-drawing'>)
  | ({ type: 'remove-participant' } & DisplayCallPayload<'remove-participant'>)
  | { type: 'end' }
  | SignalAction;

export type Command =
  | { type: 'register'; socket: SocketReference; name: string; receiverId: string | null }
  | { type: 'verify-join'; attempt: JoinAttempt }
  | { type: 'join'; socket: SocketReference; attempt: JoinAttempt; resumeTokenHash: string }
  | { type: 'resume'; socket: SocketReference; deviceId: string; resumeTokenHash: string }
  | { type: 'check-connections'; isConnected: ConnectionPredicate }
  | { type: 'phone-action'; socketId: string; action: PhoneAction }
  | { type: 'display-action'; socketId: string; action: DisplayAction };

export interface Outcome {
  /** The input object when nothing changed. A refused join can change the failure counters. */
  state: Session;
  events: SessionEvent[];
  refusal?: Refusal;
}

function applyPhoneAction(
  draft: Draft,
  socketId: string,
  action: PhoneAction,
): Refusal | undefined {
  const member = draft.session.members.find(({ connection }) =>
    isConnectedAs(connection, socketId),
  );
  if (!member) {
    return { error: 'not_joined' };
  }
  switch (action.type) {
    case 'set-name':
      member.displayName = makeNameUnique(draft.session, member.deviceId, action.displayName);
      return undefined;
    case 'leave':
      return deleteMember(draft, member);
    case 'signal':
      return applySignal(draft, member, action.signal, action.requestId);
  }
}

function applyDisplayAction(
  draft: Draft,
  socketId: string,
  action: DisplayAction,
): Refusal | undefined {
  const { session } = draft;
  if (!isConnectedAs(session.displayConnection, socketId)) {
    return { error: 'not_joined' };
  }
  switch (action.type) {
    case 'rotate-password':
      rotatePassword(draft);
      if (action.resetFailureCount) {
        resetDisplayFailures(session.joinFailures);
      }
      return undefined;
    case 'set-role':
      return setRole(draft, action.deviceId, action.role);
    case 'set-controller':
      return setController(draft, action.deviceId);
    case 'set-drawing':
      session.drawingAllowed = action.drawingAllowed;
      return undefined;
    case 'remove-participant':
      return removeParticipant(draft, action.deviceId);
    case 'end':
      resetDisplayFailures(session.joinFailures);
      return endSession(draft, 'ended');
    case 'signal':
      return applySignal(draft, undefined, action.signal, action.requestId);
  }
}

function dispatchCommand(draft: Draft, command: Command): Refusal | undefined {
  switch (command.type) {
    case 'register':
      return connectDisplay(draft, command.socket, command.name, command.receiverId);
    case 'verify-join':
      return verifyJoin(draft, command.attempt);
    case 'join':
      return joinSession(draft, command.attempt, command.resumeTokenHash, command.socket);
    case 'resume':
      return resumeMember(draft, command.deviceId, command.resumeTokenHash, command.socket);
    case 'check-connections':
      return checkConnections(draft, command.isConnected);
    case 'phone-action':
      return applyPhoneAction(draft, command.socketId, command.action);
    case 'display-action':
      return applyDisplayAction(draft, command.socketId, command.action);
  }
}

/** Applies the deadlines that are due at `now`, then `command`. Does not modify `state`. */
export function applyCommand(
  state: Session,
  command: Command,
  now: number,
  serverSecret: string,
): Outcome {
  const session = structuredClone(state);
  const events: SessionEvent[] = [];
  const draft: Draft = { session, events, now, serverSecret };

  expireDeadlines(draft);
  if (hasEnded(events)) {
    return { state: session, events, refusal: { error: 'not_joined' } };
  }
  const refusal = dispatchCommand(draft, command);
  advanceQueue(draft, state);

  if (JSON.stringify(session) === JSON.stringify(state)) {
    return { state, events, refusal };
  }
  session.revision += 1;
  return { state: session, events, refusal };
}
