import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_SLOT_COUNT } from '../../common/protocol/limits';
import type { Participant, SessionState } from '../../common/protocol/session';

interface Roster {
  /** Null until the server has pushed the first participant list. */
  sessionId: string | null;
  participants: Participant[];
}

const initialState: SessionState & Roster = {
  sessionId: null,
  participants: [],
  channelName: '',
  approvalRequired: false,
  slotCount: MAX_SLOT_COUNT,
  drawingAllowed: true,
  controllerId: null,
  typedJoinsLocked: false,
  displayConnected: false,
  receiverId: null,
  requests: [],
};

/** The latest state that the server has pushed. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    updateSession: (state, { payload }: PayloadAction<SessionState | Roster>) => ({
      ...state,
      ...payload,
    }),
    resetSession: () => initialState,
  },
  selectors: {
    selectParticipant: ({ participants }, deviceId: string | null) =>
      participants.find(participant => participant.deviceId === deviceId),
    selectController: ({ participants, controllerId }) =>
      participants.find(({ deviceId }) => deviceId === controllerId),
  },
});

export const { updateSession, resetSession } = sessionSlice.actions;
export const { selectParticipant, selectController } = sessionSlice.selectors;
