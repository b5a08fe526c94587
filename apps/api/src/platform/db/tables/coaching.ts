import type {
  CoachingTip,
  DrivingReview,
  GeneralAdvice,
  Goal,
  IsoDate,
  PersonalRecords,
} from '@fleet/domain';
import type { Generated, Selectable } from 'kysely';
import type { Instant } from './columns.ts';

/** What a tip says, in no language or unit. */
export interface TipFacts extends Pick<CoachingTip, 'focus' | 'context'> {
  review: DrivingReview;
  /** Null asks for the advice that best fits the context. */
  generalAdvice: GeneralAdvice | null;
}

export interface CoachingTables {
  coachingTips: TipFacts & {
    userId: string;
    id: Generated<string>;
    /** The Monday, in UTC, of the week in which it was written. */
    weekStart: IsoDate;
    createdAt: Instant;
    readAt: Instant | null;
    goal: Goal | null;
  };
  /** As they stood after each week with scored trips. The latest row holds today's. */
  personalRecords: { userId: string; weekStart: IsoDate; records: PersonalRecords };
}

export type TipRow = Selectable<CoachingTables['coachingTips']>;
