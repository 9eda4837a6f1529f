import type { NetworkMonitor, NetworkStatus } from '../../../src/services/DeviceServices';
import { getDeviceState, watchDeviceState } from '../device/deviceState';
import type { DeviceState } from '../simulatorTypes';

const WIFI_STATUS: NetworkStatus = { isConnected: true, type: 'wifi', ipAddress: '127.0.0.1' };
const OFFLINE_STATUS: NetworkStatus = { isConnected: false, type: 'none', ipAddress: null };

function selectStatus(state: DeviceState): NetworkStatus {
  return state.network === 'airplane' ? OFFLINE_STATUS : WIFI_STATUS;
}

export const network: NetworkMonitor = {
  subscribe(listener) {
    listener(selectStatus(getDeviceState()));
    return watchDeviceState(selectStatus, listener);
  },
};
