import notifee, { AndroidImportance, type Event, EventType } from '@notifee/react-native';

import { lightPalette } from '../../../common/theme/palettes';
import type {
  BroadcastNotification,
  NotificationAction,
  NotificationContent,
} from '../DeviceServices';

const CHANNEL_ID = 'broadcast';
const NOTIFICATION_ID = 'broadcast';

async function displayNotification(content: NotificationContent): Promise<void> {
  // Low importance makes no sound and no pop-up, which the room would see.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: content.channelName,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeHtml(content.title),
    body: escapeHtml(content.body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightPalette.danger,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: content.actions.map(({ id, label }) => ({ title: label, pressAction: { id } })),
    },
  });
}

/** Notifee renders text as HTML, and the text can contain a display's name. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function createBroadcastNotification(): BroadcastNotification {
  const listeners = new Set<(action: NotificationAction) => void>();
  let pendingUpdate = Promise.resolve();

  /** Runs updates in order, so that a slow `show` cannot complete after a later `hide`. */
  function enqueueUpdate(update: () => Promise<void>): void {
    pendingUpdate = pendingUpdate
      .then(update)
      .catch((error: unknown) => console.warn('Cannot update the broadcast notification', error));
  }

  function hideNotification(): void {
    enqueueUpdate(() => notifee.cancelDisplayedNotification(NOTIFICATION_ID));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.ACTION_PRESS) {
      listeners.forEach(listener => listener(detail.pressAction?.id as NotificationAction));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // The notification outlives a process that was killed during a broadcast.
  hideNotification();

  return {
    show: content => enqueueUpdate(() => displayNotification(content)),
    hide: hideNotification,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
