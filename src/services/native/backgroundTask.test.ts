import './testing/installNativeModules';
import { AppRegistry, NativeModules } from 'react-native';

import { createBackgroundTask } from './backgroundTask';
import { flushPromises } from './testing/nativeEvents';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

test.each([
  ['start', 'startBackgroundExecution'],
  ['stop', 'stopBackgroundExecution'],
])('%s calls %s of the native module', (methodName, nativeMethodName) => {
  createBackgroundTask()[methodName]();

  expect(NativeModules.ChalkbeamDevice[nativeMethodName]).toHaveBeenCalledTimes(1);
});

test('registers a headless task that does not finish by itself', async () => {
  createBackgroundTask();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  const onSettled = jest.fn();

  void getTask()({}).finally(onSettled);
  await flushPromises();

  expect(onSettled).not.toHaveBeenCalled();
});
