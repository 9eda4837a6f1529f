import * as v from 'valibot';

import { controlEventSchema } from './control';
import { slotCountSchema, slotSchema, uuidSchema } from './fields';
import { answerPayloadSchema, icePayloadSchema, offerPayloadSchema } from './negotiation';
import type { ShareRequestStatus } from './session';
import { strokePayloadSchema } from './strokes';

/** The `from` and `to` of the receiver, and the `from` of the server's own notices. */
export const DISPLAY_ADDRESS = 'display';

const addressSchema = v.union([v.literal(DISPLAY_ADDRESS), uuidSchema]);

/** Signals that the server forwards to their addressee. */
const relayedSignalSchema = v.variant('type', [
  v.object({ type: v.literal('offer'), to: addressSchema, payload: offerPayloadSchema }),
  v.object({ type: v.literal('answer'), to: addressSchema, payload: answerPayloadSchema }),
  v.object({ type: v.literal('ice'), to: addressSchema, payload: icePayloadSchema }),
  v.object({ type: v.literal('stroke'), to: addressSchema, payload: strokePayloadSchema }),
  v.object({ type: v.literal('control'), to: addressSchema, payload: controlEventSchema }),
]);
export type RelayedSignal = v.InferOutput<typeof relayedSignalSchema>;

const requestPayloadSchema = v.object({ action: v.picklist(['create', 'cancel']) });

const decisionPayloadSchema = v.variant('action', [
  v.object({ action: v.picklist(['approve', 'deny']), requestId: uuidSchema }),
  v.object({ action: v.literal('set-approval'), approvalRequired: v.boolean() }),
  v.object({ action: v.literal('revoke-control') }),
]);

const slotPayloadSchema = v.variant('action', [
  v.object({ action: v.literal('assign'), deviceId: uuidSchema, slot: slotSchema }),
  v.object({ action: v.literal('set-slot-count'), slotCount: slotCountSchema }),
  v.object({ action: v.literal('set-state'), state: v.picklist(['live', 'paused']) }),
]);

/** Signals that the server applies to the session. */
const appliedSignalSchema = v.variant('type', [
  v.object({ type: v.literal('request'), to: addressSchema, payload: requestPayloadSchema }),
  v.object({ type: v.literal('decision'), to: addressSchema, payload: decisionPayloadSchema }),
  v.object({ type: v.literal('slot'), to: addressSchema, payload: slotPayloadSchema }),
  v.object({
    type: v.literal('end'),
    to: addressSchema,
    payload: v.object({ deviceId: uuidSchema }),
  }),
]);
export type AppliedSignal = v.InferOutput<typeof appliedSignalSchema>;

/** A signal as a client sends it. The server sets `from`, and ignores the client's value. */
export const clientSignalSchema = v.variant('type', [
  ...relayedSignalSchema.options,
  ...appliedSignalSchema.options,
]);
export type ClientSignal = RelayedSignal | AppliedSignal;

export interface DecisionNotice {
  requestId: string;
  status: ShareRequestStatus;
  slot: number;
  reason?: 'display_full' | 'timeout';
}

export interface ShareEndNotice {
  deviceId: string;
  reason: 'stopped' | 'timeout';
}

/** Signals that originate at the server. */
export type NoticeSignal =
  | { type: 'decision'; to: string; payload: DecisionNotice }
  | { type: 'end'; to: string; payload: ShareEndNotice };

/** A signal as its addressee receives it. */
export type SignalMessage = (RelayedSignal | NoticeSignal) & { from: string };
