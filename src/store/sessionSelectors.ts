import { createSelector } from '@reduxjs/toolkit';

import { NO_SLOT, type Participant } from '../../common/protocol/session';

import type { RootState } from './types';

export function selectParticipant(state: RootState, id: string | null): Participant | undefined {
  return state.session.participants.find(({ deviceId }) => deviceId === id);
}

export function selectOwnParticipant(state: RootState): Participant | undefined {
  return selectParticipant(state, state.device.id);
}

export function selectHasSlot(state: RootState): boolean {
  return (selectOwnParticipant(state)?.slot ?? NO_SLOT) !== NO_SLOT;
}

export const selectSlotHolders = createSelector(
  (state: RootState) => state.session.participants,
  participants =>
    participants.filter(({ slot }) => slot !== NO_SLOT).sort((a, b) => a.slot - b.slot),
);

export function selectIsModerator(state: RootState): boolean {
  return selectOwnParticipant(state)?.role === 'moderator';
}

export function selectChannelName({ session }: RootState): string {
  return session.sessionState?.channelName ?? session.membership?.channelName ?? '';
}

/** True while signals get through to the receiver. */
export function selectIsDisplayReachable({ session }: RootState): boolean {
  return session.status === 'joined' && session.sessionState?.displayConnected === true;
}

export function selectHasControlGrant(state: RootState): boolean {
  return (
    selectIsDisplayReachable(state) && state.session.sessionState?.controllerId === state.device.id
  );
}

export function selectCanDrawOnDisplay(state: RootState): boolean {
  return state.session.sessionState?.drawingAllowed === true || selectIsModerator(state);
}

export const selectPendingRequests = createSelector(
  (state: RootState) => state.session.sessionState?.requests,
  (requests = []) => requests.filter(({ status }) => status === 'pending'),
);

/** The position of this phone among the queued requests, from 1, or 0 when it is not queued. */
export function selectQueuePosition({ session, device }: RootState): number {
  const queue = session.sessionState?.requests.filter(({ status }) => status === 'approved') ?? [];
  return queue.findIndex(({ deviceId }) => deviceId === device.id) + 1;
}
