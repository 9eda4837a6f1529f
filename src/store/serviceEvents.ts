import type { PhoneEndReason } from '../../common/protocol/pushes';
import type { StrokeRefusal } from '../../common/protocol/strokes';
import type { AppServices } from '../services/createAppServices';
import type { DeviceServices } from '../services/DeviceServices';
import type { Broadcaster, CaptureEndReason } from '../services/media/Broadcaster';
import type { SessionConnection } from '../services/session/SessionConnection';

import {
  setBroadcastPhase,
  setLinkStatus,
  setMeasurement,
  setPausedByUser,
} from './broadcastSlice';
import { handleDecision, handleShareEnd, stopBroadcast } from './broadcastThunks';
import { enterBackground } from './environmentSlice';
import { type Notice, showNotice } from './noticeSlice';
import { setParticipants, setSessionState } from './sessionSlice';
import {
  handleForeground,
  handleLink,
  handleNetworkStatus,
  handleSessionStatus,
} from './sessionThunks';
import type { AppDispatch } from './types';

const SESSION_END_NOTICES: Record<PhoneEndReason, Notice> = {
  ended: 'sessionEnded',
  removed: 'removed',
  display_offline: 'displayWentOffline',
};

const CAPTURE_END_NOTICES: Record<CaptureEndReason, Notice | undefined> = {
  cancelled: undefined,
  failed: 'captureFailed',
  stopped_by_system: 'stoppedBySystem',
};

const STROKE_REFUSAL_NOTICES: Record<StrokeRefusal, Notice> = {
  forbidden: 'drawingForbidden',
  receiver_hidden: 'drawingHidden',
  limit_reached: 'drawingLimit',
};

function forwardSessionEvents(session: SessionConnection, dispatch: AppDispatch): void {
  session.on('status', status => dispatch(handleSessionStatus(status)));
  session.on('participants', participants => dispatch(setParticipants(participants)));
  session.on('sessionState', state => dispatch(setSessionState(state)));
  session.on('end', reason => dispatch(showNotice(SESSION_END_NOTICES[reason])));
  session.on('signal', ({ type, payload }) => {
    if (type === 'decision') {
      dispatch(handleDecision(payload));
    } else if (type === 'end') {
      dispatch(handleShareEnd(payload));
    }
  });
}

function forwardBroadcasterEvents(broadcaster: Broadcaster, dispatch: AppDispatch): void {
  broadcaster.on('captureStart', () => dispatch(setBroadcastPhase({ name: 'starting' })));
  broadcaster.on('firstFrame', () =>
    dispatch(setBroadcastPhase({ name: 'live', startedAt: Date.now() })),
  );
  broadcaster.on('captureEnd', reason => dispatch(stopBroadcast(CAPTURE_END_NOTICES[reason])));
  broadcaster.on('linkStatus', status => dispatch(setLinkStatus(status)));
  broadcaster.on('sample', (sample, quality) => dispatch(setMeasurement({ sample, quality })));
}

function forwardDeviceEvents(device: DeviceServices, dispatch: AppDispatch): void {
  device.network.subscribe(status => dispatch(handleNetworkStatus(status)));
  device.appState.subscribe(isForeground =>
    dispatch(isForeground ? handleForeground() : enterBackground()),
  );
  device.links.subscribe(link => dispatch(handleLink(link)));
  device.notification.subscribe(action =>
    dispatch(action === 'stop' ? stopBroadcast() : setPausedByUser(action === 'pause')),
  );
}

/** Turns the services' events into actions, for as long as the app runs. */
export function forwardServiceEvents(services: AppServices, dispatch: AppDispatch): void {
  forwardSessionEvents(services.session, dispatch);
  forwardBroadcasterEvents(services.broadcaster, dispatch);
  forwardDeviceEvents(services.device, dispatch);
  services.strokeAuthor.on('refusal', refusal =>
    dispatch(showNotice(STROKE_REFUSAL_NOTICES[refusal])),
  );
}
