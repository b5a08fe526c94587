import type { Sums, TopicSums } from '../../../platform/db/tables/closedWeeks.ts';
import { isRareEvent, measuring, sumTrips, TRIP_MEASURES } from './measures.ts';
import { byWhatWasShown, isCrowd } from './pools.ts';
import { mayBePooled, type WeekTrip } from './readTrips.ts';

/**
 * Managers have seen this week with every driver in it, so a figure that left a few out would give
 * those away. Each stays as it was if it hides everyone, and goes if it does not.
 */
export function sumFirstReleaseWeek(trips: WeekTrip[]): Sums {
  const all: TopicSums = {};
  for (const measure of TRIP_MEASURES) {
    const measured = measuring(trips, measure);
    const pooled = measured.filter(mayBePooled);
    const pools = byWhatWasShown(pooled);
    const hidesThePooled = pools.length > 0 && pools.every(isCrowd);
    const hidesTheRest = pooled.length === measured.length || pooled.some(({ shown }) => !shown);
    if (hidesThePooled && hidesTheRest && !isRareEvent(pooled, measure)) {
      all[measure] = sumTrips(measured, measure);
    }
  }
  return { all };
}
