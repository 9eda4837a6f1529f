import * as v from 'valibot';

import { controlEventSchema } from './control';

/** The global function through which the receiver page sends a `KioskCommand` to the launcher. */
export const KIOSK_BINDING_NAME = 'sendKioskCommand';

export const kioskCommandSchema = v.variant('action', [
  v.object({ action: v.literal('inject-pointer'), event: controlEventSchema }),
  v.object({ action: v.picklist(['raise-window', 'restore-window']) }),
]);
export type KioskCommand = v.InferOutput<typeof kioskCommandSchema>;
