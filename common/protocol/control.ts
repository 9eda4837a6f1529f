import * as v from 'valibot';

import { coordinateSchema } from './fields';

const pointerEntries = {
  x: coordinateSchema,
  y: coordinateSchema,
  t: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
};

/** A fraction of the content's width or height. Positive values scroll right or down. */
const scrollDeltaSchema = v.pipe(v.number(), v.finite());

export const controlEventSchema = v.variant('type', [
  v.object({ type: v.picklist(['down', 'move', 'up']), ...pointerEntries }),
  v.object({
    type: v.literal('scroll'),
    ...pointerEntries,
    deltaX: scrollDeltaSchema,
    deltaY: scrollDeltaSchema,
  }),
]);
export type ControlEvent = v.InferOutput<typeof controlEventSchema>;
