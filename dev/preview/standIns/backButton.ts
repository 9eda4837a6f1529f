import type { BackButton } from '../../../src/services/DeviceServices';
import { openApp } from '../screen/sampleApps';

const listeners = new Set<() => void>();

/** React Navigation does not see this button, so without a listener it always leaves the app. */
export function pressBack(): void {
  const newestListener = [...listeners].at(-1);
  if (newestListener) {
    newestListener();
  } else {
    openApp('switcher');
  }
}

export const backButton: BackButton = {
  subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
