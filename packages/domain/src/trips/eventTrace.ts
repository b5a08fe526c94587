import { z } from 'zod';

export const TRACE_SEC = 10;

/** Evenly spaced from the trace's first moment to its last. Null where nothing was measured. */
const readingsSchema = z.array(z.int().nullable());

/** The ten seconds around an event's peak, or around the start of phone use. */
export const eventTraceSchema = z.object({
  speedKmh: readingsSchema,
  /** In hundredths of a g: in the direction of a harsh event, and in any direction for the rest. */
  forceCentiG: readingsSchema,
});
export type EventTrace = z.infer<typeof eventTraceSchema>;
