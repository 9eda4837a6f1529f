import { NO_SLOT } from '../../common/protocol/session';
import type { AppliedSignal, DecisionNotice, ShareEndNotice } from '../../common/protocol/signals';
import type { Unaddressed } from '../services/session/SessionConnection';
import { isCallFailure } from '../services/session/SignalingClient';

import { selectIsCapturing, selectSlotState } from './broadcastSelectors';
import {
  addPrivateView,
  type PrivateView,
  resetBroadcast,
  setBroadcastPhase,
  setLinkStatus,
} from './broadcastSlice';
import { dismissNotice, type Notice, showNotice } from './noticeSlice';
import { selectHasSlot } from './sessionSelectors';
import type { AppThunk, RootState } from './types';

const REPORT_RETRY_DELAY_MS = 2000;

export function requestBroadcast(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    if (getState().broadcast.phase.name !== 'idle') {
      return;
    }
    dispatch(dismissNotice());
    dispatch(setBroadcastPhase({ name: 'requesting' }));
    const response = await session.applySignal({ type: 'request', payload: { action: 'create' } });
    if (getState().broadcast.phase.name !== 'requesting') {
      return;
    }
    if (isCallFailure(response)) {
      dispatch(releaseBroadcast('requestFailed'));
    } else {
      // The server sends no decision when it still holds this phone's previous slot or request.
      dispatch(selectHasSlot(getState()) ? openPicker() : setBroadcastPhase({ name: 'waiting' }));
    }
  };
}

/** Requires a reserved slot. */
export function openPicker(): AppThunk {
  return (dispatch, getState, { broadcaster }) => {
    dispatch(setBroadcastPhase({ name: 'picking' }));
    dispatch(setLinkStatus('connecting'));
    void broadcaster.start(getState().settings.quality);
  };
}

/** Ends the broadcast on this phone only. */
export function releaseBroadcast(notice?: Notice): AppThunk {
  return (dispatch, _getState, { broadcaster, strokeAuthor }) => {
    broadcaster.stop();
    strokeAuthor.discardStrokes('sender');
    dispatch(resetBroadcast());
    if (notice) {
      dispatch(showNotice(notice));
    }
  };
}

/** Ends the broadcast or its request, and frees the slot. */
export function stopBroadcast(notice?: Notice): AppThunk {
  return dispatch => {
    dispatch(releaseBroadcast(notice));
    void dispatch(reportShareState());
  };
}

function selectShareSignal(state: RootState): Unaddressed<AppliedSignal> | null {
  if (state.broadcast.phase.name === 'idle') {
    return selectHasSlot(state)
      ? { type: 'end', payload: { deviceId: state.device.id } }
      : { type: 'request', payload: { action: 'cancel' } };
  }
  const slotState = selectSlotState(state);
  return slotState && { type: 'slot', payload: { action: 'set-state', state: slotState } };
}

/** Tells the server where this phone's share stands, and repeats that while its database is down. */
export function reportShareState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const signal = selectShareSignal(getState());
    const response = signal && (await session.applySignal(signal));
    if (response && isCallFailure(response) && response.error === 'unavailable') {
      setTimeout(() => dispatch(reportShareState()), REPORT_RETRY_DELAY_MS);
    }
  };
}

/** Resolves once no further frame is sent. `removePrivateView` ends the suspension. */
export function suspendVideo(view: PrivateView): AppThunk<Promise<void>> {
  return (dispatch, _getState, { broadcaster }) => {
    dispatch(addPrivateView(view));
    return broadcaster.setVideoEnabled(false);
  };
}

export function handleDecision({ status, slot, reason }: DecisionNotice): AppThunk {
  return (dispatch, getState) => {
    const phase = getState().broadcast.phase.name;
    if (phase === 'idle') {
      return;
    }
    if (status === 'denied') {
      dispatch(releaseBroadcast('requestDenied'));
    } else if (status === 'cancelled') {
      // During `requesting` this confirms the cancellation of the previous request.
      if (phase !== 'requesting') {
        dispatch(releaseBroadcast(reason === 'timeout' ? 'requestTimedOut' : 'requestCancelled'));
      }
    } else if (slot === NO_SLOT) {
      dispatch(setBroadcastPhase({ name: 'waiting' }));
    } else if (phase === 'requesting') {
      dispatch(openPicker());
    } else if (phase === 'waiting') {
      dispatch(setBroadcastPhase({ name: 'ready' }));
    }
  };
}

export function handleShareEnd({ reason }: ShareEndNotice): AppThunk {
  return (dispatch, getState, { device }) => {
    const phase = getState().broadcast.phase.name;
    const isPickerDismissed =
      reason === 'timeout' && phase === 'picking' && !device.screenCapture.reportsPickerCancel;
    if (isPickerDismissed) {
      dispatch(releaseBroadcast());
    } else if (phase !== 'idle') {
      dispatch(
        releaseBroadcast(reason === 'timeout' ? 'reservationExpired' : 'stoppedByModerator'),
      );
    }
  };
}

/** Aligns the broadcast with the pushed state after a resume, since notices are not replayed. */
export function reconcileBroadcast(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const phase = state.broadcast.phase.name;
    const hasSlot = selectHasSlot(state);
    const hasRequest = state.session.sessionState?.requests.some(
      ({ deviceId }) => deviceId === state.device.id,
    );
    if (phase === 'idle') {
      if (hasSlot || hasRequest) {
        dispatch(stopBroadcast());
      }
    } else if (phase === 'waiting' && hasSlot) {
      dispatch(setBroadcastPhase({ name: 'ready' }));
    } else if (!hasSlot && !hasRequest) {
      dispatch(abortBroadcast());
    }
  };
}

/** Ends whatever a lost connection interrupted, and tells the user. */
export function abortBroadcast(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsCapturing(getState())) {
      dispatch(releaseBroadcast('stoppedByConnectionLoss'));
    } else if (getState().broadcast.phase.name !== 'idle') {
      dispatch(releaseBroadcast('requestCancelled'));
    }
  };
}
