import type { LockedRefusal } from '../../common/protocol/errors';

const MAX_DEVICE_FAILURES = 5;
const MAX_DISPLAY_FAILURES = 30;
const DEVICE_LOCKOUT_MS = 60 * 1000;
const FAILURE_WINDOW_MS = 24 * 60 * 60 * 1000;
/** The display's lockout stops typed joins first, so only holders of the QR code reach this. */
const MAX_TRACKED_DEVICES = 100;
/** The display's lockout has no deadline. This is only the suggested time until a retry. */
const DISPLAY_RETRY_SECONDS = 60;

/** The wrong passwords that one display has received. */
export interface JoinFailures {
  devices: { deviceId: string; count: number; lastFailedAt: number }[];
  /** The times of the failures that count towards the display's lockout. */
  failureTimes: number[];
}

export function findDeviceLockout(
  failures: JoinFailures,
  deviceId: string,
  now: number,
): LockedRefusal | undefined {
  const device = failures.devices.find(entry => entry.deviceId === deviceId);
  if (!device || device.count < MAX_DEVICE_FAILURES) {
    return undefined;
  }
  const secondsRemaining = Math.ceil((device.lastFailedAt + DEVICE_LOCKOUT_MS - now) / 1000);
  return secondsRemaining > 0 ? { error: 'locked', scope: 'device', secondsRemaining } : undefined;
}

export function findDisplayLockout(failures: JoinFailures): LockedRefusal | undefined {
  return failures.failureTimes.length >= MAX_DISPLAY_FAILURES
    ? { error: 'locked', scope: 'display', secondsRemaining: DISPLAY_RETRY_SECONDS }
    : undefined;
}

export function recordFailure(failures: JoinFailures, deviceId: string, now: number): void {
  const isRecent = (time: number): boolean => now - time < FAILURE_WINDOW_MS;

  const recentDevices = failures.devices.filter(device => isRecent(device.lastFailedAt));
  const previousCount = recentDevices.find(device => device.deviceId === deviceId)?.count ?? 0;
  const count = previousCount < MAX_DEVICE_FAILURES ? previousCount + 1 : 1;
  failures.devices = recentDevices
    .filter(device => device.deviceId !== deviceId)
    .concat({ deviceId, count, lastFailedAt: now })
    .slice(-MAX_TRACKED_DEVICES);

  // A full list is never pruned, which keeps the display locked until it is reset.
  if (!findDisplayLockout(failures)) {
    failures.failureTimes = [...failures.failureTimes.filter(isRecent), now];
  }
}

export function resetDeviceFailures(failures: JoinFailures, deviceId: string): void {
  failures.devices = failures.devices.filter(device => device.deviceId !== deviceId);
}

export function resetDisplayFailures(failures: JoinFailures): void {
  failures.failureTimes = [];
}
