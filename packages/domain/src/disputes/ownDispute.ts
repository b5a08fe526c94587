import { z } from 'zod';
import { eventDisputeSchema } from '../trips/eventDispute.ts';
import { sharedEventSchema } from './dispute.ts';

/** Years of them. The export has any older ones. */
export const MOST_OWN_DISPUTES = 200;

/** A disputed event as its driver sees it, without needing its trip. */
export const ownDisputeSchema = sharedEventSchema.extend({
  /** The event's. */
  id: z.string(),
  dispute: eventDisputeSchema,
  tripId: z.uuid(),
  tripStatus: z.string(),
  timeZone: z.string(),
});
export type OwnDispute = z.infer<typeof ownDisputeSchema>;

export const ownDisputesSchema = z.object({ disputes: z.array(ownDisputeSchema) });
