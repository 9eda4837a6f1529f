import { BackHandler } from 'react-native';

import type { DeviceServices } from '../DeviceServices';

export const backButton: DeviceServices['backButton'] = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};
