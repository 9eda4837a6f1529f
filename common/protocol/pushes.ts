import type { Participant, SessionState } from './session';
import type { SignalMessage } from './signals';

export type PhoneEndReason = 'ended' | 'removed' | 'display_offline';
export type DisplayEndReason = 'idle' | 'replaced';

export interface ConfirmActionRequest {
  action: string;
  deviceId: string;
}

interface SessionPushes {
  participants: (participants: Participant[], revision: number, sessionId: string) => void;
  'session-state': (state: SessionState, revision: number, sessionId: string) => void;
  signal: (message: SignalMessage) => void;
}

/** Socket.IO events from the server to a phone. */
export interface PhonePushes extends SessionPushes {
  end: (notice: { reason: PhoneEndReason }) => void;
}

/** Socket.IO events from the server to a receiver. */
export interface DisplayPushes extends SessionPushes {
  end: (notice: { reason: DisplayEndReason }) => void;
  'confirm-action': (
    request: ConfirmActionRequest,
    acknowledge: (response: { confirmed: boolean }) => void,
  ) => void;
}

/** Wraps the `listener` of one state push so that it skips older revisions of the same session. */
export function ignoreStaleRevisions<Payload>(
  listener: (payload: Payload, sessionId: string) => void,
): (payload: Payload, revision: number, sessionId: string) => void {
  let latest: { sessionId: string; revision: number } | undefined;
  return (payload, revision, sessionId) => {
    if (latest?.sessionId === sessionId && revision < latest.revision) {
      return;
    }
    latest = { sessionId, revision };
    listener(payload, sessionId);
  };
}
