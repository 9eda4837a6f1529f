import type { LaunchOptions } from '@playwright/test';

import { SENDER_FIELD_TRIALS } from '../../common/webrtc/mediaTuning';
import { findChromium } from '../../kiosk/findChromium';

/** Resolves to loopback in the test browser, where its pages are not a secure context. */
export const INSECURE_HOST_NAME = 'display.test';

// The flag replaces Playwright's own list, so the features that contact other hosts are repeated.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AutofillServerCommunication',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // Each window would preload the address bar's popups in a renderer process of their own.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export interface ChromiumOptions {
  /** Defaults to the field trials that the phone app ships. */
  fieldTrials?: Record<string, string>;
  /** Signals mDNS names instead of local addresses, as a display's browser does by default. */
  hidesLocalAddresses?: boolean;
}

/** Returns the argument for `chromium.launch`. */
export function getLaunchOptions({
  fieldTrials = SENDER_FIELD_TRIALS,
  hidesLocalAddresses = false,
}: ChromiumOptions = {}): LaunchOptions {
  const disabledFeatures = hidesLocalAddresses
    ? DISABLED_FEATURES
    : [...DISABLED_FEATURES, 'WebRtcHideLocalIpsWithMdns'];
  return {
    executablePath: findChromium(),
    args: [
      `--force-fieldtrials=${Object.entries(fieldTrials).flat().join('/')}`,
      `--disable-features=${disabledFeatures.join(',')}`,
      `--host-resolver-rules=MAP ${INSECURE_HOST_NAME} 127.0.0.1`,
      '--allow-loopback-in-peer-connection',
      '--disable-background-networking',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
