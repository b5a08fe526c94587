import type { IsoDate } from '@fleet/domain';

export interface StatsTables {
  /** Lets fleet averages read one row a driver and week, however many trips there were. */
  driverWeeks: {
    userId: string;
    weekStart: IsoDate;
    companyId: string;
    safetyScore: number | null;
    /** The distance of the trips that have that score. */
    safetyKm: number;
    distractionScore: number | null;
    distractionKm: number;
  };
}
