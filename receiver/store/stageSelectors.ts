import { createSelector } from '@reduxjs/toolkit';

import { fitContent, type Rectangle } from '../../common/annotation/coordinates';
import { computeLayout, type SlotLayout } from '../stage/layout';

import type { ShareView } from './stageSlice';
import type { ReceiverState } from './store';

export type VisibleSlot = ShareView & SlotLayout & { displayName: string };

const createStateSelector = createSelector.withTypes<ReceiverState>();

/**
 * Returns the shares that take up space, in slot order. A share does so from its first decoded
 * frame, which precedes the server's `sharing`.
 */
export const selectVisibleSlots = createStateSelector(
  [state => state.session.participants, state => state.stage.shares, state => state.stage.size],
  (participants, shares, stageSize): VisibleSlot[] => {
    const visibleShares = [...participants]
      .sort((first, second) => first.slot - second.slot)
      .flatMap(({ deviceId, displayName, sharing }) => {
        const share = shares.find(candidate => candidate.deviceId === deviceId);
        return share && (sharing || share.status !== 'connecting') ? { ...share, displayName } : [];
      });
    return computeLayout(visibleShares, stageSize);
  },
);

/** Returns the part of the stage that viewers see, and that strokes and control events map to. */
export const selectDisplayArea = createStateSelector(
  [state => state.stage.size, state => state.stage.screenShare],
  (stageSize, screenShare): Rectangle =>
    fitContent(screenShare.status === 'off' ? stageSize : screenShare.size, stageSize),
);
