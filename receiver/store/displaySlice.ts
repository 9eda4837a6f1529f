import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PasswordResult } from '../../common/protocol/calls';

export type ConnectionStatus =
  'connecting' | 'online' | 'reconnecting' | 'key_required' | 'key_refused' | 'replaced';

export interface Credentials extends PasswordResult {
  code: string;
  /** When the password is next rotated, in milliseconds since the epoch. */
  rotatesAt: number;
}

export type ActionFailure = 'unreachable' | 'refused' | 'screen_capture';

interface DisplayState {
  name: string;
  status: ConnectionStatus;
  credentials: Credentials | null;
  failure: ActionFailure | null;
}

const initialState: DisplayState = {
  name: '',
  status: 'connecting',
  credentials: null,
  failure: null,
};

export const displaySlice = createSlice({
  name: 'display',
  initialState,
  reducers: {
    setName(state, { payload }: PayloadAction<string>) {
      state.name = payload;
    },
    setStatus(state, { payload }: PayloadAction<ConnectionStatus>) {
      state.status = payload;
    },
    setCredentials(state, { payload }: PayloadAction<Credentials>) {
      state.credentials = payload;
    },
    setFailure(state, { payload }: PayloadAction<ActionFailure | null>) {
      state.failure = payload;
    },
  },
});

export const { setName, setStatus, setCredentials, setFailure } = displaySlice.actions;
