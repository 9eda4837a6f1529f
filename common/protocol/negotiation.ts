import * as v from 'valibot';

import { identifierSchema } from './fields';

const connectionTypeSchema = v.picklist(['broadcast', 'viewer']);
export type ConnectionType = v.InferOutput<typeof connectionTypeSchema>;

const sdpSchema = v.pipe(v.string(), v.nonEmpty());

export const offerPayloadSchema = v.object({
  connectionId: identifierSchema,
  connectionType: connectionTypeSchema,
  sdp: sdpSchema,
});
export type OfferPayload = v.InferOutput<typeof offerPayloadSchema>;

const answerErrorSchema = v.picklist(['forbidden', 'viewer_limit']);
export type AnswerError = v.InferOutput<typeof answerErrorSchema>;

export const answerPayloadSchema = v.union([
  v.object({ connectionId: identifierSchema, sdp: sdpSchema }),
  v.object({ connectionId: identifierSchema, error: answerErrorSchema }),
]);
export type AnswerPayload = v.InferOutput<typeof answerPayloadSchema>;

const iceCandidateSchema = v.object({
  candidate: v.optional(v.string()),
  sdpMid: v.nullish(v.string()),
  sdpMLineIndex: v.nullish(v.number()),
  usernameFragment: v.nullish(v.string()),
});
export type IceCandidate = v.InferOutput<typeof iceCandidateSchema>;

export const icePayloadSchema = v.union([
  v.object({ connectionId: identifierSchema, candidate: iceCandidateSchema }),
  v.object({ connectionId: identifierSchema, closed: v.literal(true) }),
]);
export type IcePayload = v.InferOutput<typeof icePayloadSchema>;
