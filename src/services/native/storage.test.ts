import './testing/installNativeModules';
import { NativeModules } from 'react-native';

import { secureStorage, storage } from './storage';

const mockSensitiveInfo = { deleteItem: jest.fn(), getItem: jest.fn(), setItem: jest.fn() };

jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () => jest.fn(() => mockSensitiveInfo),
}));

test('writes to the database named chalkbeam', async () => {
  await storage.setItem('settings', '{}');

  expect(NativeModules.RNAsyncStorage.setValues).toHaveBeenCalledWith('chalkbeam', [
    { key: 'settings', value: '{}' },
  ]);
});

test('stores a secret without biometric access control', async () => {
  await secureStorage.setItem('deviceId', 'device-1');

  expect(mockSensitiveInfo.setItem).toHaveBeenCalledWith({
    key: 'deviceId',
    value: 'device-1',
    service: 'chalkbeam',
    accessControl: 'none',
  });
});

test('returns the value of a stored secret', async () => {
  mockSensitiveInfo.getItem.mockResolvedValue({ key: 'deviceId', value: 'device-1' });

  expect(await secureStorage.getItem('deviceId')).toBe('device-1');
});

test('returns null for a missing secret', async () => {
  mockSensitiveInfo.getItem.mockResolvedValue(null);

  expect(await secureStorage.getItem('deviceId')).toBeNull();
});

test('deletes a secret from the service that stores it', async () => {
  await secureStorage.removeItem('deviceId');

  expect(mockSensitiveInfo.deleteItem).toHaveBeenCalledWith({
    key: 'deviceId',
    service: 'chalkbeam',
  });
});
