import { KIOSK_BINDING_NAME, type KioskCommand } from '../../common/protocol/kiosk';

export type SendKioskCommand = (command: KioskCommand) => Promise<void>;

declare global {
  interface Window {
    [KIOSK_BINDING_NAME]?: SendKioskCommand;
  }
}

/** Returns undefined in a plain browser. */
export function getKioskBinding(): SendKioskCommand | undefined {
  return window[KIOSK_BINDING_NAME];
}
