import type { IsoDate } from '@fleet/domain';
import type { Instant } from './columns.ts';

export interface HelpTables {
  /** A row stays after its driver has stopped it, since a manager may remember what they saw. */
  helpRequests: {
    id: string;
    userId: string;
    /** The Monday from which the driver's weeks are shared. */
    firstWeek: IsoDate;
    askedAt: Instant;
    stoppedAt: Instant | null;
  };
}
