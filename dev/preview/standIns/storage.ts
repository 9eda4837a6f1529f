import type { KeyValueStorage } from '../../../src/services/DeviceServices';
import { launchOptions } from '../device/launchOptions';

/** Stores under the `localStorage` key `PROFILE/AREA/KEY`. */
export function createStorage(area: 'plain' | 'secure'): KeyValueStorage {
  const prefix = `${launchOptions.profile}/${area}/`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}
