import type { Refusal } from '../../common/protocol/errors';
import type { Role } from '../../common/protocol/fields';
import { MAX_NAME_CODE_POINTS } from '../../common/protocol/limits';

import { closeConnection, revokeControl } from './connections';
import { rotatePassword } from './credentials';
import { closeRequest, enqueueRequest, setApprovalRequired } from './requests';
import { endShare } from './shares';
import { type Draft, findMember, findRequest, type Member, type Session } from './state';

/** Appends a number to `name` when a member other than `deviceId` has it, in any letter case. */
export function makeNameUnique(session: Session, deviceId: string, name: string): string {
  const usedNames = session.members
    .filter(member => member.deviceId !== deviceId)
    .map(member => member.displayName.toLowerCase());
  let uniqueName = name;
  for (let number = 2; usedNames.includes(uniqueName.toLowerCase()); number += 1) {
    const suffix = ` ${number}`;
    const codePoints = Array.from(name).slice(0, MAX_NAME_CODE_POINTS - suffix.length);
    uniqueName = codePoints.join('').trimEnd() + suffix;
  }
  return uniqueName;
}

export function deleteMember(draft: Draft, member: Member, reason?: 'removed'): undefined {
  const { session } = draft;
  closeConnection(draft, member.deviceId, member.connection, reason);
  revokeControl(session, member.deviceId);
  session.requests = session.requests.filter(request => request.deviceId !== member.deviceId);
  session.members = session.members.filter(other => other !== member);
  if (session.members.length === 0) {
    session.emptiedAt = draft.now;
  }
}

export function removeParticipant(draft: Draft, deviceId: string): Refusal | undefined {
  const member = findMember(draft.session, deviceId);
  if (!member) {
    return { error: 'not_found' };
  }
  deleteMember(draft, member, 'removed');
  draft.session.removedDeviceIds.push(deviceId);
  rotatePassword(draft);
}

export function setRole(draft: Draft, deviceId: string, role: Role): Refusal | undefined {
  const { session } = draft;
  const member = findMember(session, deviceId);
  if (!member) {
    return { error: 'not_found' };
  }
  if (member.role === role) {
    return undefined;
  }
  member.role = role;
  const request = findRequest(session, deviceId);
  if (role === 'viewer') {
    endShare(draft, member, 'stopped');
    if (request) {
      closeRequest(draft, request, 'cancelled');
    }
  }
  if (role === 'moderator') {
    if (request) {
      enqueueRequest(draft, request);
    }
    if (!session.hasHadModerator) {
      session.hasHadModerator = true;
      setApprovalRequired(draft, true);
    }
  }
}

export function setController({ session }: Draft, deviceId: string | null): Refusal | undefined {
  if (deviceId !== null && findMember(session, deviceId)?.connection.status !== 'connected') {
    return { error: 'not_found' };
  }
  session.controllerId = deviceId;
}
