import type { EventType, IsoDate } from '@fleet/domain';
import type { GeneratedAlways } from 'kysely';
import type { Instant, Json } from './columns.ts';

type ScoreMeasure = 'safety' | 'distraction' | 'smooth';
export type TripMeasure = ScoreMeasure | EventType;
export type Measure = TripMeasure | 'drove' | 'healthy';

/** A figure is the total divided by the weight, which is in kilometres, minutes or people. */
export type Sum = [total: number, weight: number];

export type TopicSums = Partial<Record<Measure, Sum | null>>;

/** By topic, such as `all` or `night`. What too few drivers stood behind is absent. */
export type Sums = Partial<Record<string, TopicSums>>;

export interface ClosedWeekTables {
  /** Written once. Each closed week has a row with no team, which is the whole company's. */
  closedWeeks: {
    companyId: string;
    teamId: string | null;
    weekStart: IsoDate;
    sums: Json<Sums>;
  } & Record<ScoreMeasure, GeneratedAlways<Sum | null>>;
  /** The weeks whose figures include this driver. No `lastTripAt` if only the counts of people do. */
  pooledWeeks: { userId: string; weekStart: IsoDate; lastTripAt: Instant | null };
  /** A manager may remember what an entry showed before it was withdrawn. */
  withdrawnEntries: { userId: string; challengeId: string; withdrawnAt: Instant };
  /** The weeks whose figures the first release showed, with every driver in them. */
  firstReleaseWeeks: { companyId: string; weekStart: IsoDate };
}
