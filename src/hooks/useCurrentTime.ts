import { useEffect, useReducer } from 'react';

import { useAppSelector } from './useStore';

/** Returns the epoch time, and renders again every `intervalMs` while the app is visible. */
export function useCurrentTime(intervalMs: number | null): number {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isForeground = useAppSelector(state => state.environment.isForeground);
  useEffect(() => {
    if (intervalMs !== null && isForeground) {
      const timer = setInterval(forceRender, intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs, isForeground]);
  return Date.now();
}
