import type { TFunction } from 'i18next';

import { watchState } from '../../common/watchState';
import type { AppServices } from '../services/createAppServices';
import type { NotificationAction, NotificationContent } from '../services/DeviceServices';

import {
  selectIsCapturing,
  selectIsInterrupted,
  selectIsVideoEnabled,
  selectNeedsWakeLock,
  selectSlotState,
} from './broadcastSelectors';
import { reportShareState, stopBroadcast } from './broadcastThunks';
import { selectChannelName } from './sessionSelectors';
import type { AppStore, RootState } from './types';

// Otherwise a display that was switched off would show the phone again when it is switched on.
const INTERRUPTION_TIMEOUT_MS = 30_000;

type NotificationKind = 'live' | 'paused';

function selectNotificationKind(state: RootState): NotificationKind | null {
  if (!selectIsCapturing(state)) {
    return null;
  }
  return state.broadcast.isPausedByUser ? 'paused' : 'live';
}

function createNotification(
  kind: NotificationKind,
  channelName: string,
  t: TFunction,
): NotificationContent {
  const actions: NotificationAction[] = [kind === 'paused' ? 'resume' : 'pause', 'stop'];
  return {
    channelName: t('notification.channel'),
    title: t(`privacyBanner.${kind}`),
    body: t(`notification.${kind}`, { channelName }),
    actions: actions.map(id => ({ id, label: t(`broadcast.${id}`) })),
  };
}

/** Applies the state to the services. It runs outside React, so it also works in the background. */
export function startStateEffects(store: AppStore, services: AppServices, t: TFunction): void {
  const { broadcaster, device } = services;

  watchState(store, selectIsVideoEnabled, isEnabled => broadcaster.setVideoEnabled(isEnabled));

  watchState(store, selectNeedsWakeLock, isEnabled => device.wakeLock.setEnabled(isEnabled));

  watchState(store, selectSlotState, slotState => {
    if (slotState) {
      void store.dispatch(reportShareState());
    }
  });

  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;
  watchState(store, selectIsInterrupted, isInterrupted => {
    clearTimeout(interruptionTimer);
    if (isInterrupted) {
      interruptionTimer = setTimeout(
        () => store.dispatch(stopBroadcast('stoppedByConnectionLoss')),
        INTERRUPTION_TIMEOUT_MS,
      );
    }
  });

  watchState(store, selectNotificationKind, kind => {
    if (kind) {
      device.notification.show(createNotification(kind, selectChannelName(store.getState()), t));
    } else {
      device.notification.hide();
    }
  });
}
