export type LockoutScope = 'device' | 'display' | 'address';

export interface LockedRefusal {
  error: 'locked';
  secondsRemaining: number;
  scope: LockoutScope;
}

/** Errors that any call can answer. */
type GeneralErrorCode =
  | 'invalid_payload'
  | 'not_joined'
  | 'not_found'
  | 'forbidden'
  | 'rate_limited'
  | 'display_offline'
  | 'unavailable';

type JoinErrorCode =
  'unknown_code' | 'bad_password' | 'expired' | 'session_full' | 'already_joined';

export type Refusal = { error: GeneralErrorCode | JoinErrorCode | 'session_ended' } | LockedRefusal;

export function isRefusal(response: object): response is Refusal {
  return 'error' in response;
}
