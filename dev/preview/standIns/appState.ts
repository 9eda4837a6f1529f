import type { AppStateMonitor } from '../../../src/services/DeviceServices';
import { watchDeviceState } from '../device/deviceState';

export const appState: AppStateMonitor = {
  subscribe: listener => watchDeviceState(state => state.foregroundApp === 'chalkbeam', listener),
};
