import type { Refusal } from '../../common/protocol/errors';
import { APPROVAL_TIMEOUT_MS, RESERVATION_TIMEOUT_MS } from '../../common/protocol/limits';
import { NO_SLOT } from '../../common/protocol/session';
import type { DecisionNotice } from '../../common/protocol/signals';

import {
  type Draft,
  findMember,
  findRequest,
  listShares,
  type Member,
  type OpenRequest,
  type Session,
} from './state';

type RequestIdentity = Pick<OpenRequest, 'id' | 'deviceId' | 'createdAt'>;

function sendDecision(draft: Draft, to: string, payload: DecisionNotice): void {
  draft.events.push({ type: 'notice', signal: { type: 'decision', to, payload } });
}

function deleteRequest(session: Session, id: string): void {
  session.requests = session.requests.filter(request => request.id !== id);
}

function isModerator(session: Session, deviceId: string): boolean {
  return findMember(session, deviceId)?.role === 'moderator';
}

function listQueuedRequests(session: Session): OpenRequest[] {
  return session.requests.filter(request => request.status === 'approved');
}

function listFreeSlots(session: Session): number[] {
  const heldSlots = listShares(session).map(share => share.slot);
  const slots = Array.from({ length: session.slotCount }, (_, index) => index + 1);
  return slots.filter(slot => !heldSlots.includes(slot));
}

function requireApproval(draft: Draft, { id, deviceId, createdAt }: RequestIdentity): void {
  const expiresAt = draft.now + APPROVAL_TIMEOUT_MS;
  deleteRequest(draft.session, id);
  draft.session.requests.push({ id, deviceId, createdAt, status: 'pending', expiresAt });
  sendDecision(draft, deviceId, { requestId: id, status: 'pending', slot: NO_SLOT });
}

/** Approves the request. `advanceQueue` then tells the requester whether a slot was free. */
export function enqueueRequest(
  { session }: Draft,
  { id, deviceId, createdAt }: RequestIdentity,
): void {
  const request: OpenRequest = { id, deviceId, createdAt, status: 'approved' };
  deleteRequest(session, id);
  if (isModerator(session, deviceId)) {
    session.requests.unshift(request);
  } else {
    session.requests.push(request);
  }
}

/** Reserves the free slots for the head of the queue, and notifies those who newly have to wait. */
export function advanceQueue(draft: Draft, previousState: Session): void {
  const { session, now } = draft;
  const freeSlots = listFreeSlots(session);
  const previouslyQueuedIds = listQueuedRequests(previousState).map(request => request.id);

  for (const { id: requestId, deviceId } of listQueuedRequests(session)) {
    const member = findMember(session, deviceId);
    const slot = freeSlots.shift();
    if (member && slot) {
      deleteRequest(session, requestId);
      member.share = {
        requestId,
        slot,
        status: 'reserved',
        expiresAt: now + RESERVATION_TIMEOUT_MS,
      };
      sendDecision(draft, deviceId, { requestId, status: 'approved', slot });
    } else if (!previouslyQueuedIds.includes(requestId)) {
      sendDecision(draft, deviceId, {
        requestId,
        status: 'approved',
        slot: NO_SLOT,
        reason: 'display_full',
      });
    }
  }
}

export function closeRequest(
  draft: Draft,
  { id, deviceId }: Pick<OpenRequest, 'id' | 'deviceId'>,
  status: 'denied' | 'cancelled',
  reason?: 'timeout',
): void {
  deleteRequest(draft.session, id);
  sendDecision(draft, deviceId, { requestId: id, status, slot: NO_SLOT, reason });
}

export function createRequest(draft: Draft, member: Member, id: string): undefined {
  if (member.share || findRequest(draft.session, member.deviceId)) {
    return;
  }
  const request = { id, deviceId: member.deviceId, createdAt: draft.now };
  if (draft.session.approvalRequired && member.role !== 'moderator') {
    requireApproval(draft, request);
  } else {
    enqueueRequest(draft, request);
  }
}

export function cancelRequest(draft: Draft, member: Member): undefined {
  const { deviceId, share } = member;
  const request = findRequest(draft.session, deviceId);
  if (request) {
    closeRequest(draft, request, 'cancelled');
  } else if (share?.status === 'reserved') {
    member.share = null;
    closeRequest(draft, { id: share.requestId, deviceId }, 'cancelled');
  }
}

export function decideRequest(
  draft: Draft,
  requestId: string,
  action: 'approve' | 'deny',
): Refusal | undefined {
  const request = draft.session.requests.find(({ id }) => id === requestId);
  if (!request) {
    return { error: 'not_found' };
  }
  if (action === 'deny') {
    closeRequest(draft, request, 'denied');
  } else if (request.status === 'pending') {
    enqueueRequest(draft, request);
  }
}

export function setApprovalRequired(draft: Draft, approvalRequired: boolean): undefined {
  const { session } = draft;
  if (session.approvalRequired === approvalRequired) {
    return;
  }
  session.approvalRequired = approvalRequired;
  const affectedRequests = session.requests.filter(
    ({ deviceId }) => !isModerator(session, deviceId),
  );
  for (const request of affectedRequests) {
    if (approvalRequired) {
      requireApproval(draft, request);
    } else if (request.status === 'pending') {
      enqueueRequest(draft, request);
    }
  }
}
