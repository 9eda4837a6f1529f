import type { Role, SlotCount } from '../../common/protocol/fields';
import { MAX_SLOT_COUNT } from '../../common/protocol/limits';
import type { DisplayEndReason, PhoneEndReason } from '../../common/protocol/pushes';
import type { NoticeSignal } from '../../common/protocol/signals';

import type { JoinFailures } from './joinFailures';

// A session is stored as JSON, so a change to these shapes needs a migration.
// Times are milliseconds since the epoch.

export interface SocketReference {
  instanceId: string;
  socketId: string;
}

export type Connection =
  ({ status: 'connected' } & SocketReference) | { status: 'disconnected'; disconnectedAt: number };

export type Share = { requestId: string; slot: number } & (
  { status: 'reserved'; expiresAt: number } | { status: 'live' | 'paused' }
);

/** A request that has no slot yet. An `approved` one is in the queue. */
export type OpenRequest = { id: string; deviceId: string; createdAt: number } & (
  { status: 'pending'; expiresAt: number } | { status: 'approved' }
);

export interface Member {
  deviceId: string;
  displayName: string;
  role: Role;
  resumeTokenHash: string;
  connection: Connection;
  share: Share | null;
}

export interface Session {
  id: string;
  code: string;
  revision: number;
  channelName: string;
  receiverId: string | null;
  displayConnection: Connection;
  passwordCounter: number;
  approvalRequired: boolean;
  hasHadModerator: boolean;
  slotCount: SlotCount;
  drawingAllowed: boolean;
  controllerId: string | null;
  members: Member[];
  requests: OpenRequest[];
  removedDeviceIds: string[];
  /** When the last member left. Null while there are members, and before the first join. */
  emptiedAt: number | null;
  /** Stored with the display, because a lockout outlives a session that times out. */
  joinFailures: JoinFailures;
}

export type StoredSession = Omit<Session, 'joinFailures'>;

export type SessionEndReason = 'ended' | 'idle' | 'display_offline';

/** `address` is a device ID or `DISPLAY_ADDRESS`. */
export type SessionEvent =
  | { type: 'attached'; address: string; socketId: string }
  | {
      type: 'detached';
      address: string;
      socketId: string;
      reason?: PhoneEndReason | DisplayEndReason;
    }
  | { type: 'notice'; signal: NoticeSignal }
  | { type: 'ended'; reason: SessionEndReason };

/** The working copy that the rules modify while one command is applied. */
export interface Draft {
  session: Session;
  events: SessionEvent[];
  now: number;
  serverSecret: string;
}

export function createSession(id: string, code: string, now: number): StoredSession {
  return {
    id,
    code,
    revision: 0,
    channelName: '',
    receiverId: null,
    displayConnection: { status: 'disconnected', disconnectedAt: now },
    passwordCounter: 0,
    approvalRequired: false,
    hasHadModerator: false,
    slotCount: MAX_SLOT_COUNT,
    drawingAllowed: true,
    controllerId: null,
    members: [],
    requests: [],
    removedDeviceIds: [],
    emptiedAt: null,
  };
}

export function findMember(session: Session, deviceId: string): Member | undefined {
  return session.members.find(member => member.deviceId === deviceId);
}

export function findRequest(session: StoredSession, deviceId: string): OpenRequest | undefined {
  return session.requests.find(request => request.deviceId === deviceId);
}

export function listShares(session: Session): Share[] {
  return session.members.flatMap(member => member.share ?? []);
}

export function hasEnded(events: SessionEvent[]): boolean {
  return events.some(event => event.type === 'ended');
}
