import type { Role, SlotCount } from './fields';

/** The `slot` of a participant who holds none. */
export const NO_SLOT = 0;

export interface Participant {
  deviceId: string;
  displayName: string;
  role: Role;
  /** False while `slot` is only reserved. */
  sharing: boolean;
  slot: number;
  connected: boolean;
  paused: boolean;
}

export type ShareRequestStatus = 'pending' | 'approved' | 'denied' | 'cancelled';

export interface ShareRequest {
  id: string;
  deviceId: string;
  status: ShareRequestStatus;
  createdAt: string;
}

export interface SessionState {
  channelName: string;
  approvalRequired: boolean;
  slotCount: SlotCount;
  drawingAllowed: boolean;
  controllerId: string | null;
  typedJoinsLocked: boolean;
  displayConnected: boolean;
  receiverId: string | null;
  /** The `pending` requests and the queued ones, whose status is `approved`, in order. */
  requests: ShareRequest[];
}
