import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LinkStatus } from '../services/media/MediaLink';
import type { MediaSample } from '../services/media/mediaSample';
import type { Quality } from '../services/qualityPresets';

export type BroadcastPhase =
  | { name: 'idle' }
  /** The server has not decided the share request yet. */
  | { name: 'requesting' }
  /** The request awaits approval or a free slot. */
  | { name: 'waiting' }
  /** A slot was reserved after a wait, and the user has not pressed Start. */
  | { name: 'ready' }
  /** The system picker is open. */
  | { name: 'picking' }
  /** The screen is being captured, and no frame has been sent. */
  | { name: 'starting' }
  | { name: 'live'; startedAt: number };

/** A view that must not appear in the broadcast. */
export type PrivateView = 'viewer' | 'annotation' | 'moderatorPanel';

export interface BroadcastMeasurement {
  sample: MediaSample;
  quality: Quality;
}

interface BroadcastState {
  phase: BroadcastPhase;
  isPausedByUser: boolean;
  linkStatus: LinkStatus;
  measurement: BroadcastMeasurement | null;
  /** Video is suspended while this is not empty. A view that is reopening is listed twice. */
  privateViews: PrivateView[];
}

const initialState: BroadcastState = {
  phase: { name: 'idle' },
  isPausedByUser: false,
  linkStatus: 'connecting',
  measurement: null,
  privateViews: [],
};

export const broadcastSlice = createSlice({
  name: 'broadcast',
  initialState,
  reducers: {
    setBroadcastPhase: (state, { payload }: PayloadAction<BroadcastPhase>) => {
      state.phase = payload;
    },
    setPausedByUser: (state, { payload }: PayloadAction<boolean>) => {
      state.isPausedByUser = payload;
    },
    setLinkStatus: (state, { payload }: PayloadAction<LinkStatus>) => {
      state.linkStatus = payload;
    },
    setMeasurement: (state, { payload }: PayloadAction<BroadcastMeasurement>) => {
      state.measurement = payload;
    },
    addPrivateView: (state, { payload }: PayloadAction<PrivateView>) => {
      state.privateViews.push(payload);
    },
    removePrivateView: (state, { payload }: PayloadAction<PrivateView>) => {
      state.privateViews.splice(state.privateViews.indexOf(payload), 1);
    },
    resetBroadcast: ({ privateViews }) => ({ ...initialState, privateViews }),
  },
});

export const {
  setBroadcastPhase,
  setPausedByUser,
  setLinkStatus,
  setMeasurement,
  addPrivateView,
  removePrivateView,
  resetBroadcast,
} = broadcastSlice.actions;
