import type { DisputeReason, EventDispute, SharedEvent } from '@fleet/domain';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns.ts';
import type { TripKey } from './trips.ts';

export interface DisputeTables {
  /** Phones get a dispute with its trip, so follow each change with `changeTrip`. */
  disputes: TripKey & {
    id: Generated<string>;
    eventId: string;
    /** A copy of what the driver shared, so that nothing a manager reads comes from a trip. */
    event: Json<SharedEvent>;
    reason: DisputeReason;
    status: Generated<EventDispute['status']>;
    createdAt: Instant;
    decidedAt: Instant | null;
    /** Null again once that manager is erased. */
    decidedBy: string | null;
  };
}
