import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Size } from '../../common/annotation/coordinates';
import type { Point } from '../../common/protocol/strokes';

export type VideoStatus = 'connecting' | 'live' | 'paused' | 'reconnecting';

export interface ShareView {
  deviceId: string;
  status: VideoStatus | 'background';
  contentSize: Size;
}

export type ScreenShareState = { status: 'off' } | { status: 'live' | 'frozen'; size: Size };

export type RemotePointer = Point & { pressed: boolean };

interface StageState {
  /** In CSS pixels. */
  size: Size;
  /** In order of creation, so that React never moves a video element. */
  shares: ShareView[];
  screenShare: ScreenShareState;
  pointer: RemotePointer | null;
}

const initialState: StageState = {
  size: { width: 1280, height: 720 },
  shares: [],
  screenShare: { status: 'off' },
  pointer: null,
};

export const stageSlice = createSlice({
  name: 'stage',
  initialState,
  reducers: {
    setStageSize(state, { payload }: PayloadAction<Size>) {
      state.size = payload;
    },
    setShareViews(state, { payload }: PayloadAction<ShareView[]>) {
      state.shares = payload;
    },
    setScreenShare(state, { payload }: PayloadAction<ScreenShareState>) {
      state.screenShare = payload;
    },
    setPointer(state, { payload }: PayloadAction<RemotePointer | null>) {
      state.pointer = payload;
    },
  },
});

export const { setStageSize, setShareViews, setScreenShare, setPointer } = stageSlice.actions;
