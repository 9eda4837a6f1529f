import type { Refusal } from '../../common/protocol/errors';
import type { AppliedSignal } from '../../common/protocol/signals';

import { cancelRequest, createRequest, decideRequest, setApprovalRequired } from './requests';
import { assignSlot, setShareStatus, setSlotCount, stopShare } from './shares';
import type { Draft, Member } from './state';

/** Whether `signal`, sent by the phone `deviceId`, needs the moderator role. */
export function isModeratorAction(signal: AppliedSignal, deviceId: string): boolean {
  switch (signal.type) {
    case 'request':
      return false;
    case 'decision':
      return true;
    case 'slot':
      return signal.payload.action !== 'set-state';
    case 'end':
      return signal.payload.deviceId !== deviceId;
  }
}

/** `sender` is undefined for the display. `requestId` is used when the signal creates a request. */
export function applySignal(
  draft: Draft,
  sender: Member | undefined,
  signal: AppliedSignal,
  requestId: string,
): Refusal | undefined {
  if (sender && sender.role !== 'moderator' && isModeratorAction(signal, sender.deviceId)) {
    return { error: 'forbidden' };
  }
  if (signal.type === 'end') {
    if (sender?.deviceId !== signal.payload.deviceId) {
      return stopShare(draft, signal.payload.deviceId);
    }
    sender.share = null;
    return undefined;
  }

  const { payload } = signal;
  const canBroadcast = sender !== undefined && sender.role !== 'viewer';
  switch (payload.action) {
    case 'create':
      return canBroadcast ? createRequest(draft, sender, requestId) : { error: 'forbidden' };
    case 'cancel':
      return canBroadcast ? cancelRequest(draft, sender) : { error: 'forbidden' };
    case 'approve':
    case 'deny':
      return decideRequest(draft, payload.requestId, payload.action);
    case 'set-approval':
      return setApprovalRequired(draft, payload.approvalRequired);
    case 'revoke-control':
      draft.session.controllerId = null;
      return undefined;
    case 'assign':
      return assignSlot(draft, payload.deviceId, payload.slot);
    case 'set-slot-count':
      return setSlotCount(draft, payload.slotCount);
    case 'set-state':
      return setShareStatus(sender, payload.state);
  }
}
