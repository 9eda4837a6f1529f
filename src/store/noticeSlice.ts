import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Something that the user did not do and has to be told. Each is a key of `notices`. */
export type Notice =
  | 'sessionEnded'
  | 'removed'
  | 'displayWentOffline'
  | 'leaveBeforeJoining'
  | 'requestFailed'
  | 'requestDenied'
  | 'requestTimedOut'
  | 'requestCancelled'
  | 'reservationExpired'
  | 'stoppedByModerator'
  | 'stoppedBySystem'
  | 'stoppedByConnectionLoss'
  | 'captureFailed'
  | 'drawingForbidden'
  | 'drawingHidden'
  | 'drawingLimit';

const initialState: { current: Notice | null } = { current: null };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    showNotice: (_state, { payload }: PayloadAction<Notice>) => ({ current: payload }),
    dismissNotice: () => initialState,
  },
});

export const { showNotice, dismissNotice } = noticeSlice.actions;
