import type { IsoDate } from '@fleet/domain';

/** The lists are stored in the order of `EVENT_TYPES` and of `TRIP_CONTEXTS`. */
export interface WeekFigures {
  safetyScore: number | null;
  /** The distance of the trips that have that score. */
  safetyKm: number;
  distractionScore: number | null;
  distractionKm: number;
  drivingMin: number;
  eventsByType: number[];
  eventsByContext: number[];
  drivingMinByContext: number[];
}

export interface StatsTables {
  /** Lets fleet averages read one row a driver and week, however many trips there were. */
  driverWeeks: WeekFigures & { userId: string; weekStart: IsoDate; companyId: string };
}
