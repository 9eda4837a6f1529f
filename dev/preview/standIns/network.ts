import type { NetworkMonitor, NetworkStatus } from '../../../src/services/DeviceServices';
import { getDeviceState, watchDeviceState } from '../device/deviceState';
import type { DeviceState } from '../simulatorTypes';

function selectIpAddress(state: DeviceState): string | null {
  return state.network === 'airplane' ? null : state.ipAddress;
}

function createStatus(ipAddress: string | null): NetworkStatus {
  return { isConnected: ipAddress !== null, type: ipAddress ? 'wifi' : 'none', ipAddress };
}

export const network: NetworkMonitor = {
  subscribe(listener) {
    listener(createStatus(selectIpAddress(getDeviceState())));
    return watchDeviceState(selectIpAddress, ipAddress => listener(createStatus(ipAddress)));
  },
};
