import * as v from 'valibot';

import { coordinateSchema, identifierSchema, uuidSchema } from './fields';
import { MAX_POINTS_PER_BATCH, MAX_POINTS_PER_STROKE } from './limits';

const pointSchema = v.object({ x: coordinateSchema, y: coordinateSchema });
export type Point = v.InferOutput<typeof pointSchema>;

const strokeTargetSchema = v.picklist(['sender', 'display']);
export type StrokeTarget = v.InferOutput<typeof strokeTargetSchema>;

export const brushSchema = v.object({
  tool: v.picklist(['pen', 'highlighter', 'eraser']),
  color: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  width: v.picklist([2, 4, 8]),
});

const strokeBatchSchema = v.object({
  id: uuidSchema,
  ...brushSchema.entries,
  points: v.pipe(v.array(pointSchema), v.maxLength(MAX_POINTS_PER_BATCH)),
  target: strokeTargetSchema,
});
export type Stroke = v.InferOutput<typeof strokeBatchSchema>;

const pointCountSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_POINTS_PER_STROKE),
);

const strokeRefusalSchema = v.picklist(['forbidden', 'receiver_hidden', 'limit_reached']);
export type StrokeRefusal = v.InferOutput<typeof strokeRefusalSchema>;

export const strokePayloadSchema = v.variant('action', [
  v.object({
    action: v.literal('append'),
    stroke: strokeBatchSchema,
    startIndex: pointCountSchema,
    backgroundId: v.optional(identifierSchema),
    /** True on the batch that follows the lift, which may hold no point. */
    finished: v.optional(v.boolean()),
  }),
  v.object({ action: v.literal('undo'), strokeId: uuidSchema }),
  v.object({
    action: v.literal('clear'),
    target: strokeTargetSchema,
    backgroundId: v.optional(identifierSchema),
  }),
  v.object({ action: v.literal('request-sync') }),
  v.object({
    action: v.literal('sync'),
    strokeIds: v.array(uuidSchema),
    pointCounts: v.optional(v.array(pointCountSchema)),
    refusal: v.optional(strokeRefusalSchema),
  }),
]);
export type StrokePayload = v.InferOutput<typeof strokePayloadSchema>;
export type StrokeAppend = Extract<StrokePayload, { action: 'append' }>;
export type StrokeEdit = Extract<StrokePayload, { action: 'append' | 'undo' | 'clear' }>;
export type StrokeSync = Extract<StrokePayload, { action: 'sync' }>;
