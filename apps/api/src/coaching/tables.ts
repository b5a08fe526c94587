import type { IsoDate } from '@fleet/domain';
import type { Generated, Selectable } from 'kysely';
import type { Instant } from '../db/columns.ts';
import type { TipFacts } from './chooseTip.ts';

export interface CoachingTables {
  coachingTips: TipFacts & {
    userId: string;
    id: Generated<string>;
    /** The Monday, in UTC, of the week in which it was written. */
    weekStart: IsoDate;
    createdAt: Instant;
    readAt: Instant | null;
  };
}

export type TipRow = Selectable<CoachingTables['coachingTips']>;
