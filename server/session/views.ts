import type { JoinResult } from '../../common/protocol/calls';
import { NO_SLOT, type Participant, type SessionState } from '../../common/protocol/session';

import { findDisplayLockout } from './joinFailures';
import { findMember, type Session } from './state';

export function toParticipants(session: Session): Participant[] {
  return session.members.map(({ deviceId, displayName, role, connection, share }) => ({
    deviceId,
    displayName,
    role,
    sharing: share !== null && share.status !== 'reserved',
    slot: share?.slot ?? NO_SLOT,
    connected: connection.status === 'connected',
    paused: share?.status === 'paused',
  }));
}

export function toSessionState(session: Session): SessionState {
  return {
    channelName: session.channelName,
    approvalRequired: session.approvalRequired,
    slotCount: session.slotCount,
    drawingAllowed: session.drawingAllowed,
    controllerId: session.controllerId,
    typedJoinsLocked: findDisplayLockout(session.joinFailures) !== undefined,
    displayConnected: session.displayConnection.status === 'connected',
    receiverId: session.receiverId,
    requests: session.requests.map(({ id, deviceId, status, createdAt }) => ({
      id,
      deviceId,
      status,
      createdAt: new Date(createdAt).toISOString(),
    })),
  };
}

export function toJoinResult(session: Session, deviceId: string, resumeToken: string): JoinResult {
  const member = findMember(session, deviceId);
  if (!member) {
    throw new Error(`deviceId is not a member of session ${session.id}`);
  }
  const { id: sessionId, channelName, approvalRequired } = session;
  return { sessionId, channelName, role: member.role, approvalRequired, resumeToken };
}
