import type { PhoneCallPayload } from '../../common/protocol/calls';
import type { LockedRefusal, Refusal } from '../../common/protocol/errors';
import { MAX_PARTICIPANTS } from '../../common/protocol/limits';

import { openConnection } from './connections';
import { derivePairingToken, derivePassword, isSameSecret } from './credentials';
import {
  findDeviceLockout,
  findDisplayLockout,
  recordFailure,
  resetDeviceFailures,
} from './joinFailures';
import { deleteMember, makeNameUnique } from './members';
import { type Draft, findMember, type Session, type SocketReference } from './state';

export interface JoinAttempt extends PhoneCallPayload<'join'> {
  /** Present while the caller's address is locked out of typed joins. */
  addressLockout?: LockedRefusal;
}

function verifyCredentials(
  { session, now, serverSecret }: Draft,
  attempt: JoinAttempt,
): Refusal | undefined {
  const { id, passwordCounter, joinFailures } = session;
  const { deviceId, password, pairingToken = '' } = attempt;
  const isTyped = !isSameSecret(
    pairingToken,
    derivePairingToken(serverSecret, id, passwordCounter),
  );
  const findLockout = (): LockedRefusal | undefined =>
    findDeviceLockout(joinFailures, deviceId, now) ??
    (isTyped ? (attempt.addressLockout ?? findDisplayLockout(joinFailures)) : undefined);
  const matchesPassword = (counter: number): boolean =>
    isSameSecret(password, derivePassword(serverSecret, id, counter));

  const lockout = findLockout();
  if (lockout) {
    return lockout;
  }
  if (matchesPassword(passwordCounter)) {
    return undefined;
  }
  if (passwordCounter > 0 && matchesPassword(passwordCounter - 1)) {
    return { error: 'expired' };
  }
  recordFailure(joinFailures, deviceId, now);
  return findLockout() ?? { error: 'bad_password' };
}

function verifyAdmission(session: Session, deviceId: string): Refusal | undefined {
  const existingMember = findMember(session, deviceId);
  if (session.removedDeviceIds.includes(deviceId)) {
    return { error: 'forbidden' };
  }
  if (existingMember?.connection.status === 'connected') {
    return { error: 'already_joined' };
  }
  if (!existingMember && session.members.length >= MAX_PARTICIPANTS) {
    return { error: 'session_full' };
  }
  if (session.displayConnection.status === 'disconnected') {
    return { error: 'display_offline' };
  }
}

/** Returns the refusal for `attempt`, if any, and counts a wrong password. */
export function verifyJoin(draft: Draft, attempt: JoinAttempt): Refusal | undefined {
  return verifyCredentials(draft, attempt) ?? verifyAdmission(draft.session, attempt.deviceId);
}

export function joinSession(
  draft: Draft,
  attempt: JoinAttempt,
  resumeTokenHash: string,
  socket: SocketReference,
): Refusal | undefined {
  const refusal = verifyJoin(draft, attempt);
  if (refusal) {
    return refusal;
  }
  const { session } = draft;
  const { deviceId } = attempt;
  const replacedMember = findMember(session, deviceId);
  if (replacedMember) {
    deleteMember(draft, replacedMember);
  }
  session.members.push({
    deviceId,
    displayName: makeNameUnique(session, deviceId, attempt.displayName),
    role: 'presenter',
    resumeTokenHash,
    connection: openConnection(draft, deviceId, socket),
    share: null,
  });
  session.emptiedAt = null;
  resetDeviceFailures(session.joinFailures, deviceId);
}
