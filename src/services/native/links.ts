import { Linking } from 'react-native';

import type { LinkMonitor } from '../DeviceServices';

export const links: LinkMonitor = {
  subscribe(listener) {
    let isSubscribed = true;
    void Linking.getInitialURL().then(link => {
      if (link && isSubscribed) {
        listener(link);
      }
    });
    const subscription = Linking.addEventListener('url', event => listener(event.url));

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
