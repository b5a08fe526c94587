import type { CoachingFocus, IsoDate, SharedWeek, TripContext } from '@fleet/domain';
import type { Generated } from 'kysely';
import type { Instant } from './columns.ts';

export interface HelpTables {
  /** A row stays after its driver has stopped it, since a manager may remember what they saw. */
  helpRequests: {
    id: string;
    userId: string;
    /** The tip and its topic are null where only the request's stopping has reached the server. */
    tipId: string | null;
    focus: CoachingFocus | null;
    context: TripContext | null;
    /** The Monday from which the driver's weeks are shared. */
    firstWeek: IsoDate;
    askedAt: Instant;
    /** Null in at most one of a driver's requests. */
    stoppedAt: Instant | null;
  };
  helpNotes: {
    id: Generated<string>;
    requestId: string;
    authorId: string;
    text: string;
    createdAt: Instant;
  };
  /** Those of the driver's open request. A row never changes, so no trip shows as a difference. */
  sharedWeeks: SharedWeek & { userId: string };
}
