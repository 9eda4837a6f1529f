import type { BroadcastNotification } from '../DeviceServices';

export function createBroadcastNotification(): BroadcastNotification;
