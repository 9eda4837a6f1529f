import type { Refusal } from '../../common/protocol/errors';
import type { SlotCount } from '../../common/protocol/fields';
import type { ShareEndNotice } from '../../common/protocol/signals';

import { type Draft, findMember, listShares, type Member } from './state';

/** Frees the member's slot, if it holds one, and tells it why. */
export function endShare(draft: Draft, member: Member, reason: ShareEndNotice['reason']): void {
  if (member.share) {
    const { deviceId } = member;
    member.share = null;
    draft.events.push({
      type: 'notice',
      signal: { type: 'end', to: deviceId, payload: { deviceId, reason } },
    });
  }
}

export function stopShare(draft: Draft, deviceId: string): Refusal | undefined {
  const member = findMember(draft.session, deviceId);
  if (!member?.share) {
    return { error: 'not_found' };
  }
  endShare(draft, member, 'stopped');
}

export function setShareStatus(
  member: Member | undefined,
  status: 'live' | 'paused',
): Refusal | undefined {
  if (!member?.share) {
    return { error: 'forbidden' };
  }
  member.share = { requestId: member.share.requestId, slot: member.share.slot, status };
}

export function assignSlot(
  { session }: Draft,
  deviceId: string,
  slot: number,
): Refusal | undefined {
  const share = findMember(session, deviceId)?.share;
  if (!share) {
    return { error: 'not_found' };
  }
  if (slot > session.slotCount) {
    return { error: 'forbidden' };
  }
  const occupant = listShares(session).find(other => other.slot === slot);
  if (occupant) {
    occupant.slot = share.slot;
  }
  share.slot = slot;
}

export function setSlotCount({ session }: Draft, slotCount: SlotCount): Refusal | undefined {
  const shares = listShares(session).sort((first, second) => first.slot - second.slot);
  if (shares.length > slotCount) {
    return { error: 'forbidden' };
  }
  session.slotCount = slotCount;
  if (shares.some(share => share.slot > slotCount)) {
    shares.forEach((share, index) => {
      share.slot = index + 1;
    });
  }
}
