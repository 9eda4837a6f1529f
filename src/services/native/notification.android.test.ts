import './testing/setAndroidPlatform';
import './testing/installNativeModules';
import notifee, { EventType } from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createBroadcastNotification } from './notification.android';
import { flushPromises } from './testing/nativeEvents';

const { cancelAllNotificationsWithIds, displayNotification } = NativeModules.NotifeeApiModule;

const CONTENT = {
  channelName: 'Broadcast',
  title: 'You are broadcasting',
  body: 'Room 12',
  actions: [
    { id: 'pause', label: 'Pause' },
    { id: 'stop', label: 'Stop' },
  ],
};
const STOP_EVENT = { type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'stop' } } };

async function showNotification(content) {
  createBroadcastNotification().show(content);
  await flushPromises();
  return displayNotification.mock.lastCall[0];
}

function emitForegroundEvent(event) {
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
}

test('posts an ongoing notification with its actions', async () => {
  const { android } = await showNotification(CONTENT);

  expect(android.ongoing).toBe(true);
  expect(android.actions).toEqual([
    { title: 'Pause', pressAction: { id: 'pause' } },
    { title: 'Stop', pressAction: { id: 'stop' } },
  ]);
});

test('opens the app on a tap and stays posted', async () => {
  const { android } = await showNotification(CONTENT);

  expect(android).toMatchObject({ autoCancel: false, pressAction: { launchActivity: 'default' } });
});

test('shows markup in a display name as text', async () => {
  const { body } = await showNotification({ ...CONTENT, body: '<b>Art & Design' });

  expect(body).toBe('&lt;b>Art &amp; Design');
});

test('removes the notification that a killed process left', async () => {
  createBroadcastNotification();
  await flushPromises();

  expect(cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['broadcast']);
});

test('ends hidden when hide directly follows show', async () => {
  const notification = createBroadcastNotification();

  notification.show(CONTENT);
  notification.hide();
  await flushPromises();

  const [displayOrder] = displayNotification.mock.invocationCallOrder;
  const cancelOrder = cancelAllNotificationsWithIds.mock.invocationCallOrder.at(-1);
  expect(cancelOrder).toBeGreaterThan(displayOrder);
});

test('posts again after a failed update', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  displayNotification.mockRejectedValueOnce(new Error('Notifications are blocked'));
  const notification = createBroadcastNotification();

  notification.show(CONTENT);
  notification.show({ ...CONTENT, title: 'Paused' });
  await flushPromises();

  expect(displayNotification.mock.lastCall[0].title).toBe('Paused');
});

test('reports an action pressed in the foreground', () => {
  const listener = jest.fn();
  createBroadcastNotification().subscribe(listener);

  emitForegroundEvent(STOP_EVENT);

  expect(listener.mock.calls).toEqual([['stop']]);
});

test('reports an action pressed in the background', async () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const listener = jest.fn();
  createBroadcastNotification().subscribe(listener);
  const [handleBackgroundEvent] = onBackgroundEvent.mock.lastCall;

  await handleBackgroundEvent(STOP_EVENT);

  expect(listener.mock.calls).toEqual([['stop']]);
});

test('does not report a tap on the notification as an action', () => {
  const listener = jest.fn();
  createBroadcastNotification().subscribe(listener);

  emitForegroundEvent({ type: EventType.PRESS, detail: { pressAction: { id: 'default' } } });

  expect(listener).not.toHaveBeenCalled();
});
