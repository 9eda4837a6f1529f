import type { LinkMonitor } from '../../../src/services/DeviceServices';
import { Emitter } from '../device/Emitter';
import { launchOptions } from '../device/launchOptions';
import { openApp } from '../screen/sampleApps';

const openedLinks = new Emitter<string>();

export function openLink(link: string): void {
  openApp('chalkbeam');
  openedLinks.emit(link);
}

export const links: LinkMonitor = {
  subscribe(listener) {
    if (launchOptions.link) {
      // `Linking.getInitialURL` is asynchronous too.
      window.setTimeout(() => listener(launchOptions.link));
    }
    return openedLinks.subscribe(listener);
  },
};
