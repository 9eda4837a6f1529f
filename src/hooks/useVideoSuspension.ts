import { useEffect, useEffectEvent, useState } from 'react';

import { selectIsCapturing } from '../store/broadcastSelectors';
import { type PrivateView, removePrivateView } from '../store/broadcastSlice';
import { suspendVideo } from '../store/broadcastThunks';

import { useAppDispatch, useAppSelector } from './useStore';

// The capture still holds frames of a view for a moment after it has unmounted.
const RESUME_DELAY_MS = 400;

/**
 * Suspends the outgoing video while mounted. Render `view` only once this returns true.
 * `closeView` is called when the presenter switches to another app, which they expect to be shown.
 */
export function useVideoSuspension(view: PrivateView, closeView: () => void): boolean {
  const dispatch = useAppDispatch();
  const [isSuspended, setIsSuspended] = useState(false);
  useEffect(() => {
    void dispatch(suspendVideo(view)).then(() => setIsSuspended(true));
    return () => {
      setTimeout(() => dispatch(removePrivateView(view)), RESUME_DELAY_MS);
    };
  }, [dispatch, view]);

  const isPresentingOtherApp = useAppSelector(
    state => selectIsCapturing(state) && !state.environment.isForeground,
  );
  const handleAppSwitch = useEffectEvent(closeView);
  useEffect(() => {
    if (isPresentingOtherApp) {
      handleAppSwitch();
    }
  }, [isPresentingOtherApp]);

  return isSuspended;
}
