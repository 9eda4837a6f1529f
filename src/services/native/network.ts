import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkStatus } from '../DeviceServices';

import { appState } from './appState';

function toNetworkStatus({ isConnected, type, details }: NetInfoState): NetworkStatus {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : null;
  return {
    // null means not known yet, which must not disable joining.
    isConnected: isConnected ?? true,
    type,
    ipAddress: typeof ipAddress === 'string' ? ipAddress : null,
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe polls a Google host, and a LAN without internet access is enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS does not report a change that happened while the app was suspended.
  appState.subscribe(isForeground => {
    if (isForeground) {
      void NetInfo.refresh();
    }
  });

  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(toNetworkStatus(state))),
  };
}
