import type { JoinError } from '../services/session/joinErrors';

import { useCurrentTime } from './useCurrentTime';

/** Counts down the lockout that `error` reports. Returns 0 for any other error. */
export function useLockoutSeconds(error: JoinError | null): number {
  const lockedUntilMs = error?.name === 'locked' ? error.lockedUntilMs : 0;
  const nowMs = useCurrentTime(lockedUntilMs > 0 ? 1000 : null);
  return Math.max(0, Math.ceil((lockedUntilMs - nowMs) / 1000));
}
