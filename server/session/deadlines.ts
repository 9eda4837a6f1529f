import { endSession } from './connections';
import { deleteMember } from './members';
import { closeRequest } from './requests';
import { endShare } from './shares';
import { type Draft, findRequest, type Member, type StoredSession } from './state';

const MINUTE_MS = 60 * 1000;
const DISCONNECTED_SHARE_TIMEOUT_MS = 30 * 1000;
const DISCONNECTED_MEMBER_TIMEOUT_MS = 20 * MINUTE_MS;
const DISCONNECTED_MODERATOR_TIMEOUT_MS = 120 * MINUTE_MS;
const DISCONNECTED_DISPLAY_TIMEOUT_MS = 30 * MINUTE_MS;
const EMPTY_SESSION_TIMEOUT_MS = 10 * MINUTE_MS;

interface Deadline {
  /** `Infinity` while the condition that starts the timeout does not hold. */
  dueAt: number;
  expire: (draft: Draft) => void;
}

function listMemberDeadlines(session: StoredSession, member: Member): Deadline[] {
  const { connection, share, role } = member;
  const request = findRequest(session, member.deviceId);
  const disconnectedAt =
    connection.status === 'disconnected' ? connection.disconnectedAt : Infinity;
  const releaseAt = disconnectedAt + DISCONNECTED_SHARE_TIMEOUT_MS;

  const deadlines: Deadline[] = [];
  if (request) {
    deadlines.push({
      dueAt: request.status === 'pending' ? Math.min(request.expiresAt, releaseAt) : releaseAt,
      expire: draft => closeRequest(draft, request, 'cancelled', 'timeout'),
    });
  }
  if (share) {
    deadlines.push({
      dueAt: share.status === 'reserved' ? Math.min(share.expiresAt, releaseAt) : releaseAt,
      expire: draft => endShare(draft, member, 'timeout'),
    });
  }
  const timeoutMs =
    role === 'moderator' ? DISCONNECTED_MODERATOR_TIMEOUT_MS : DISCONNECTED_MEMBER_TIMEOUT_MS;
  deadlines.push({
    dueAt: disconnectedAt + timeoutMs,
    expire: draft => deleteMember(draft, member),
  });
  return deadlines;
}

function listDeadlines(session: StoredSession): Deadline[] {
  const { displayConnection, emptiedAt } = session;
  const idleAt = emptiedAt === null ? Infinity : emptiedAt + EMPTY_SESSION_TIMEOUT_MS;
  const offlineAt =
    displayConnection.status === 'disconnected'
      ? displayConnection.disconnectedAt + DISCONNECTED_DISPLAY_TIMEOUT_MS
      : Infinity;
  return [
    ...session.members.flatMap(member => listMemberDeadlines(session, member)),
    {
      dueAt: Math.min(idleAt, offlineAt),
      expire: draft => endSession(draft, idleAt < offlineAt ? 'idle' : 'display_offline'),
    },
  ];
}

export function expireDeadlines(draft: Draft): void {
  for (const deadline of listDeadlines(draft.session)) {
    if (deadline.dueAt <= draft.now) {
      deadline.expire(draft);
    }
  }
}

export function findNextDeadline(session: StoredSession): Date | null {
  const dueAt = Math.min(...listDeadlines(session).map(deadline => deadline.dueAt));
  return Number.isFinite(dueAt) ? new Date(dueAt) : null;
}
