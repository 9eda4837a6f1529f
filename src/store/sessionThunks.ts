import { v4 as createUuid } from 'uuid';

import { type Pairing, parseAppLink } from '../../common/protocol/pairingUrl';
import { getNetworkHint } from '../../common/protocol/serverAddress';
import type { NetworkStatus } from '../services/DeviceServices';
import type { SessionStatus } from '../services/session/SessionConnection';
import { type CallFailure, isCallFailure } from '../services/session/SignalingClient';

import { abortBroadcast, reconcileBroadcast, releaseBroadcast } from './broadcastThunks';
import { initializeDevice, setDisplayName } from './deviceSlice';
import { enterForeground, selectIsOnline, setNetworkStatus } from './environmentSlice';
import { dismissNotice, showNotice } from './noticeSlice';
import { addRecentDisplay } from './recentDisplaysSlice';
import { type Membership, setMembership, setPendingLink, setSessionStatus } from './sessionSlice';
import { updateSettings } from './settingsSlice';
import type { AppThunk } from './types';

/** A typed code and password have no `networkHint`. */
export type JoinTarget = Omit<Pairing, 'networkHint'> & Partial<Pairing>;

/** Loads the device ID, and resumes the session that the last run of the app was in. */
export function restoreDevice(defaultName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentials, session }) => {
    const deviceId = await credentials.loadDeviceId();
    const storedSession = await credentials.loadSession();
    if (storedSession) {
      const { serverUrl, resumeToken, ...membership } = storedSession;
      dispatch(setMembership(membership));
      session.restoreSession({ serverUrl, deviceId, sessionId: membership.sessionId, resumeToken });
    }
    const createdAt = new Date().toISOString();
    dispatch(initializeDevice({ id: deviceId, displayName: defaultName, createdAt }));
  };
}

/** Resolves to null on success. */
export function joinDisplay(target: JoinTarget): AppThunk<Promise<CallFailure | null>> {
  return async (dispatch, getState, { credentials, device, session }) => {
    const { serverUrl, code, password, pairingToken } = target;
    const { id: deviceId, displayName } = getState().device;
    dispatch(dismissNotice());
    device.permissions.requestLocalNetwork();
    const payload = { code, password, pairingToken, deviceId, displayName };
    const response = await session.join(serverUrl, payload);
    if (isCallFailure(response)) {
      return response;
    }

    const { sessionId, channelName, resumeToken } = response;
    const joinedAt = new Date().toISOString();
    const membership = { sessionId, displayCode: code, channelName, joinedAt };
    credentials.saveSession({ ...membership, serverUrl, resumeToken });
    dispatch(recordDisplay(target, membership));
    dispatch(setMembership(membership));
    return null;
  };
}

function recordDisplay({ serverUrl, networkHint }: JoinTarget, membership: Membership): AppThunk {
  return (dispatch, getState, { device }) => {
    const { settings } = getState();
    if (!settings.serverUrl && !device.defaultServerUrl) {
      dispatch(updateSettings({ serverUrl }));
    }
    if (settings.keepRecent) {
      dispatch(
        addRecentDisplay({
          id: createUuid(),
          displayCode: membership.displayCode,
          displayName: membership.channelName,
          lastUsedAt: membership.joinedAt,
          networkHint: networkHint ?? getNetworkHint(serverUrl),
          serverUrl,
        }),
      );
    }
  };
}

/** Resolves to null on success. In a session, the name changes only once the server has it. */
export function renameDevice(displayName: string): AppThunk<Promise<CallFailure | null>> {
  return async (dispatch, getState, { session }) => {
    if (getState().session.membership) {
      const response = await session.sendCall('set-name', { displayName });
      if (isCallFailure(response)) {
        return response;
      }
    }
    dispatch(setDisplayName(displayName));
    return null;
  };
}

export function handleSessionStatus(status: SessionStatus): AppThunk {
  return (dispatch, _getState, { credentials, strokeAuthor }) => {
    dispatch(setSessionStatus(status));
    if (status === 'joined') {
      dispatch(reconcileBroadcast());
    } else if (status === 'failed') {
      dispatch(abortBroadcast());
    } else if (status === 'ended') {
      dispatch(releaseBroadcast());
      dispatch(dismissNotice());
      strokeAuthor.discardStrokes('display');
      credentials.clearSession();
    }
  };
}

function isDifferentNetwork(previous: NetworkStatus, current: NetworkStatus): boolean {
  // The address of an unchanged network can be reported late.
  const hasBothAddresses = previous.ipAddress !== null && current.ipAddress !== null;
  return (
    !previous.isConnected ||
    previous.type !== current.type ||
    (hasBothAddresses && previous.ipAddress !== current.ipAddress)
  );
}

export function handleNetworkStatus(status: NetworkStatus): AppThunk {
  return (dispatch, getState, { session }) => {
    const previousStatus = getState().environment.network;
    if (!status.isConnected) {
      session.handleNetworkLoss();
    } else if (previousStatus && isDifferentNetwork(previousStatus, status)) {
      session.handleNetworkChange();
    }
    dispatch(setNetworkStatus(status));
  };
}

export function handleForeground(): AppThunk {
  return (dispatch, getState, { session }) => {
    dispatch(enterForeground(Date.now()));
    const { status } = getState().session;
    if ((status === 'disconnected' || status === 'reconnecting') && selectIsOnline(getState())) {
      session.reconnectNow();
    }
  };
}

export function handleLink(link: string): AppThunk {
  return (dispatch, getState) => {
    const pairing = parseAppLink(link);
    const { membership } = getState().session;
    dispatch(setPendingLink(pairing));
    if (pairing && membership && pairing.code !== membership.displayCode) {
      dispatch(showNotice('leaveBeforeJoining'));
    }
  };
}
