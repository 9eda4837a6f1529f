import * as v from 'valibot';

import type { LaunchOptions } from '../simulatorTypes';

const launchOptionsSchema = v.object({
  server: v.optional(v.string(), String(import.meta.env.VITE_SERVER_URL ?? '')),
  platform: v.optional(v.picklist(['android', 'ios']), 'android'),
  camera: v.optional(v.picklist(['undecided', 'granted', 'denied']), 'undecided'),
  network: v.optional(v.picklist(['online', 'airplane', 'unreachable']), 'online'),
  link: v.optional(v.string(), ''),
  profile: v.optional(v.string(), 'default'),
});

export const launchOptions: Required<LaunchOptions> = v.parse(
  launchOptionsSchema,
  Object.fromEntries(new URLSearchParams(location.search)),
);
