import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

import type { KeyValueStorage } from '../DeviceServices';

// Stored data is found by this name, so it must never change.
const STORAGE_NAME = 'chalkbeam';

// The library's default access control asks for biometrics on every read.
const SECURE_OPTIONS = { service: STORAGE_NAME, accessControl: 'none' } as const;

export const storage: KeyValueStorage = createAsyncStorage(STORAGE_NAME);

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const item = await getItem(key, SECURE_OPTIONS);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, SECURE_OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, SECURE_OPTIONS);
  },
};
