import './testing/installNativeModules';
import { PermissionsAndroid, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { permissions } from './permissions';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('checks the camera status %s as %s without a prompt', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await permissions.checkCamera()).toBe(expected);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('resolves when the user denies notifications on Android 13', async () => {
  setPlatform('android', 33);

  await expect(permissions.requestNotifications()).resolves.toBeUndefined();
  expect(requestPermission).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
});

test.each([
  ['android', 32],
  ['ios', '26.0'],
])('does not ask for notifications on %s %s', async (name, version) => {
  setPlatform(name, version);

  await permissions.requestNotifications();

  expect(requestPermission).not.toHaveBeenCalled();
});
