import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuard {
  isBlocking: boolean;
  recordTap(): void;
}

const DoubleTapContext = createContext<DoubleTapGuard>({ isBlocking: false, recordTap() {} });

/**
 * A press often replaces its button with another: Stop with Start broadcast, for one. The guard is
 * shared by all buttons, so that the second tap of a double tap reaches none of them.
 */
export function DoubleTapProvider({ children }: PropsWithChildren): ReactNode {
  const [isBlocking, setIsBlocking] = useState(false);
  const guard = useMemo<DoubleTapGuard>(
    () => ({
      isBlocking,
      recordTap: () => {
        setIsBlocking(true);
        setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
      },
    }),
    [isBlocking],
  );
  return <DoubleTapContext value={guard}>{children}</DoubleTapContext>;
}

export function useDoubleTapGuard(): DoubleTapGuard {
  return useContext(DoubleTapContext);
}
