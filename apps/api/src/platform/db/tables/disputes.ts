import type { DisputeDeciders, DisputeReason, EventDispute, SharedEvent } from '@fleet/domain';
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
    mayGoToAdministrators: Generated<boolean>;
    /** Who was to decide it when `announceDisputes` last looked. */
    announcedTo: DisputeDeciders | null;
    createdAt: Instant;
    decidedAt: Instant | null;
    /** Null if an administrator decided, and again once that manager is erased. */
    decidedBy: string | null;
  };
}
