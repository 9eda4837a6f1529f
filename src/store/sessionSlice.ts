import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Pairing } from '../../common/protocol/pairingUrl';
import type { Participant, SessionState } from '../../common/protocol/session';
import type { SessionStatus } from '../services/session/SessionConnection';

/** The session that this phone belongs to, also while it is disconnected. */
export interface Membership {
  sessionId: string;
  displayCode: string;
  channelName: string;
  joinedAt: string;
}

interface SessionSliceState {
  status: SessionStatus;
  membership: Membership | null;
  participants: Participant[];
  /** The latest `session-state` push. */
  sessionState: SessionState | null;
  /** An opened `chalkbeam://join` link that Connect has not filled in yet. */
  pendingLink: Pairing | null;
}

const initialState: SessionSliceState = {
  status: 'idle',
  membership: null,
  participants: [],
  sessionState: null,
  pendingLink: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSessionStatus: (state, { payload: status }: PayloadAction<SessionStatus>) =>
      status === 'ended'
        ? { ...initialState, status, pendingLink: state.pendingLink }
        : { ...state, status },
    setMembership: (state, { payload }: PayloadAction<Membership>) => {
      state.membership = payload;
    },
    setParticipants: (state, { payload }: PayloadAction<Participant[]>) => {
      state.participants = payload;
    },
    setSessionState: (state, { payload }: PayloadAction<SessionState>) => {
      state.sessionState = payload;
    },
    setPendingLink: (state, { payload }: PayloadAction<Pairing | null>) => {
      state.pendingLink = payload;
    },
  },
});

export const { setSessionStatus, setMembership, setParticipants, setSessionState, setPendingLink } =
  sessionSlice.actions;
