import type {
  BroadcastNotification,
  NotificationAction,
} from '../../../src/services/DeviceServices';
import { getDeviceState, updateDeviceState } from '../device/deviceState';
import { Emitter } from '../device/Emitter';

const pressedActions = new Emitter<NotificationAction>();

export function pressNotificationAction(action: NotificationAction): void {
  if (!getDeviceState().notification?.actions.some(({ id }) => id === action)) {
    throw new Error(`No notification offers the action "${action}".`);
  }
  pressedActions.emit(action);
}

export const notification: BroadcastNotification = {
  show(content) {
    if (getDeviceState().permissions.notifications === 'granted') {
      updateDeviceState({ notification: content });
    }
  },
  hide: () => updateDeviceState({ notification: null }),
  subscribe: pressedActions.subscribe,
};
