import type { EventType, IsoDate, SmoothDistance, TripContext } from '@fleet/domain';

/** A kind that is absent counts as zero. */
type Tally<Kind extends string> = Partial<Record<Kind, number>>;

export interface WeekFigures extends SmoothDistance {
  safetyScore: number | null;
  /** The distance of the trips that have that score. */
  safetyKm: number;
  distractionScore: number | null;
  distractionKm: number;
  drivingMin: number;
  eventsByType: Tally<EventType>;
  eventsByContext: Tally<TripContext>;
  drivingMinByContext: Tally<TripContext>;
}

export interface StatsTables {
  /** Lets fleet averages read one row a driver and week, however many trips there were. */
  driverWeeks: WeekFigures & { userId: string; weekStart: IsoDate; companyId: string };
}
