import type { BroadcastMeasurement } from './broadcastSlice';
import { selectIsOnline } from './environmentSlice';
import type { RootState } from './types';

export type BroadcastStatus = 'idle' | 'starting' | 'live' | 'paused' | 'reconnecting';

export function selectIsCapturing({ broadcast }: RootState): boolean {
  return broadcast.phase.name === 'starting' || broadcast.phase.name === 'live';
}

export function selectIsVideoEnabled({ broadcast }: RootState): boolean {
  return !broadcast.isPausedByUser && broadcast.privateViews.length === 0;
}

export function selectCanAnnotate({ broadcast }: RootState): boolean {
  return broadcast.phase.name === 'live' && !broadcast.isPausedByUser;
}

function selectIsMediaConnected(state: RootState): boolean {
  return selectIsOnline(state) && state.broadcast.linkStatus === 'connected';
}

export function selectIsInterrupted(state: RootState): boolean {
  return state.broadcast.phase.name === 'live' && !selectIsMediaConnected(state);
}

/** Null in the background, so that a hidden screen does not render twice a second. */
export function selectVisibleMeasurement(state: RootState): BroadcastMeasurement | null {
  const isCurrent = state.environment.isForeground && selectIsMediaConnected(state);
  return isCurrent ? state.broadcast.measurement : null;
}

/** What the user is told about the broadcast. */
export function selectBroadcastStatus(state: RootState): BroadcastStatus {
  const { phase, isPausedByUser } = state.broadcast;
  if (!selectIsCapturing(state)) {
    return 'idle';
  }
  if (isPausedByUser) {
    return 'paused';
  }
  if (phase.name === 'starting') {
    return 'starting';
  }
  if (selectIsMediaConnected(state)) {
    return 'live';
  }
  return state.session.status === 'disconnected' ? 'paused' : 'reconnecting';
}

/** What the display is told about the slot, or null while there is nothing to report. */
export function selectSlotState(state: RootState): 'live' | 'paused' | null {
  const { phase, isPausedByUser, privateViews } = state.broadcast;
  if (!selectIsCapturing(state) || state.session.status !== 'joined') {
    return null;
  }
  // During annotation the display keeps its picture instead of showing "Paused".
  if (isPausedByUser || privateViews.some(view => view !== 'annotation')) {
    return 'paused';
  }
  return phase.name === 'live' ? 'live' : null;
}

/** True while no other participant's screen shares the display. */
export function selectIsFullScreen({ session, device }: RootState): boolean {
  return session.participants.every(({ deviceId, sharing }) => deviceId === device.id || !sharing);
}

export function selectNeedsWakeLock(state: RootState): boolean {
  const { phase, privateViews } = state.broadcast;
  // A phone that locks while it waits for its turn disconnects, and loses its request.
  return phase.name !== 'idle' || privateViews.includes('viewer');
}
