import { useEffect, useState } from 'react';

import { type PrivateView, removePrivateView } from '../store/broadcastSlice';
import { suspendVideo } from '../store/broadcastThunks';

import { useAppDispatch } from './useStore';

// The capture still holds frames of a view for a moment after it has unmounted.
const RESUME_DELAY_MS = 400;

/** Suspends the outgoing video while mounted. Render `view` only once this returns true. */
export function useVideoSuspension(view: PrivateView): boolean {
  const dispatch = useAppDispatch();
  const [isSuspended, setIsSuspended] = useState(false);
  useEffect(() => {
    void dispatch(suspendVideo(view)).then(() => setIsSuspended(true));
    return () => {
      setTimeout(() => dispatch(removePrivateView(view)), RESUME_DELAY_MS);
    };
  }, [dispatch, view]);
  return isSuspended;
}
