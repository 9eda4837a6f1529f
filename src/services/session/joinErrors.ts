import type { CallFailure } from './SignalingClient';

type ExplainedErrorCode = Exclude<
  CallFailure['error'],
  'locked' | 'invalid_payload' | 'not_found' | 'not_joined' | 'session_ended'
>;

/** Why a join failed. Each `name` is a key of `joinErrors`. */
export type JoinError =
  | {
      name: ExplainedErrorCode | 'locked_display' | 'insecure_server' | 'expired_qr' | 'foreign_qr';
    }
  | { name: 'locked'; lockedUntilMs: number };

export function describeJoinFailure(failure: CallFailure, nowMs: number): JoinError {
  switch (failure.error) {
    case 'locked':
      return failure.scope === 'display'
        ? { name: 'locked_display' }
        : { name: 'locked', lockedUntilMs: nowMs + failure.secondsRemaining * 1000 };
    case 'invalid_payload':
    case 'not_found':
    case 'not_joined':
    case 'session_ended':
      return { name: 'unavailable' };
    default:
      return { name: failure.error };
  }
}
