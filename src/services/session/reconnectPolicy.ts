const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];
const LAST_ATTEMPT_TIMEOUT_MS = 4000;

interface RetryOptions {
  /** Skips the delay before the first attempt. */
  isImmediate: boolean;
  /** Abandons the previous attempt and starts the next. */
  onAttempt(): void;
  onExhausted(): void;
}

/**
 * Schedules the reconnection attempts, and returns a function that cancels them. Each timer is
 * set when the previous one fires, so the time that the app spends suspended skips no attempt.
 */
export function scheduleRetries({ isImmediate, onAttempt, onExhausted }: RetryOptions): () => void {
  let timer = setTimeout(() => startAttempt(0), isImmediate ? 0 : RETRY_DELAYS_MS[0]);

  function startAttempt(attemptIndex: number): void {
    const nextDelayMs = RETRY_DELAYS_MS[attemptIndex + 1];
    timer =
      nextDelayMs === undefined
        ? setTimeout(onExhausted, LAST_ATTEMPT_TIMEOUT_MS)
        : setTimeout(() => startAttempt(attemptIndex + 1), nextDelayMs);
    onAttempt();
  }

  return () => clearTimeout(timer);
}
