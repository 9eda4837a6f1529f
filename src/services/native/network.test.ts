import './testing/installNativeModules';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetworkMonitor } from './network';
import { emitAppState, flushPromises } from './testing/nativeEvents';

const { getCurrentState } = NativeModules.RNCNetInfo;
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

const WIFI_STATE = { type: 'wifi', isConnected: true, details: { ipAddress: '192.168.1.20' } };
const OFFLINE_STATE = { type: 'none', isConnected: false, details: null };

async function subscribeInState(nativeState) {
  getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  await flushPromises();
  return listener;
}

test('reports Wi-Fi without internet access as connected', async () => {
  const listener = await subscribeInState({ ...WIFI_STATE, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith({
    isConnected: true,
    type: 'wifi',
    ipAddress: '192.168.1.20',
  });
});

test('reports the loss of the network', async () => {
  const listener = await subscribeInState(WIFI_STATE);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', OFFLINE_STATE);

  expect(listener).toHaveBeenLastCalledWith({ isConnected: false, type: 'none', ipAddress: null });
});

test('reports a change that happened in the background', async () => {
  const listener = await subscribeInState(WIFI_STATE);
  emitAppState('background');
  getCurrentState.mockResolvedValue(OFFLINE_STATE);

  emitAppState('active');
  await flushPromises();

  expect(listener.mock.lastCall[0].isConnected).toBe(false);
});

test('sends no reachability probe', async () => {
  await subscribeInState(WIFI_STATE);

  expect(fetchSpy).not.toHaveBeenCalled();
});
