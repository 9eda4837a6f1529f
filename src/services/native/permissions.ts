import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { PermissionService } from '../DeviceServices';

import NativeChalkbeamDevice from './specs/NativeChalkbeamDevice';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export const permissions: PermissionService = {
  requestCamera: () => VisionCamera.requestCameraPermission(),
  checkCamera: async () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestLocalNetwork: () => NativeChalkbeamDevice.requestLocalNetworkAccess(),
  async requestNotifications() {
    if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
  },
  openSystemSettings: () => Linking.openSettings(),
};
