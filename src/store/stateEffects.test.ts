import { setBroadcastPhase, setLinkStatus } from './broadcastSlice';
import { launchTestStore } from './testing/launchTestStore';

jest.useFakeTimers();

async function launchInterruptedBroadcast() {
  const { store } = await launchTestStore();
  store.dispatch(setLinkStatus('connected'));
  store.dispatch(setBroadcastPhase({ name: 'live', startedAt: 0 }));
  store.dispatch(setLinkStatus('connecting'));
  return store;
}

test('stops a broadcast whose video has not reached the display for 30 s', async () => {
  const store = await launchInterruptedBroadcast();
  jest.advanceTimersByTime(30_000);
  expect(store.getState()).toMatchObject({
    broadcast: { phase: { name: 'idle' } },
    notice: { current: 'stoppedByConnectionLoss' },
  });
});

test('keeps a broadcast that recovers within 30 s', async () => {
  const store = await launchInterruptedBroadcast();
  jest.advanceTimersByTime(29_000);
  store.dispatch(setLinkStatus('connected'));
  jest.advanceTimersByTime(60_000);
  expect(store.getState().broadcast.phase.name).toBe('live');
});

test('keeps the screen awake while a request waits', async () => {
  const { store, device } = await launchTestStore();
  store.dispatch(setBroadcastPhase({ name: 'waiting' }));
  expect(device.wakeLock.setEnabled).toHaveBeenLastCalledWith(true);
});
