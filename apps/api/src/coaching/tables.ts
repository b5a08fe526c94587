import type { CoachingTip, IsoDate } from '@fleet/domain';
import type { Generated } from 'kysely';
import type { Instant } from '../db/columns.ts';

export interface CoachingTables {
  coachingTips: Pick<CoachingTip, 'focus' | 'context' | 'text'> & {
    userId: string;
    id: Generated<string>;
    /** The Monday, in UTC, of the week in which it was written. */
    weekStart: IsoDate;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
