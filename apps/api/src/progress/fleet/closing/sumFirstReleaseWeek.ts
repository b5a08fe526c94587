import type { Sums, TopicSums } from '../../../platform/db/tables/closedWeeks.ts';
import { driversWhoHad, isMeasured, isRare, sumTrips, TRIP_MEASURES } from './measures.ts';
import { byWhatWasShown, isCrowd } from './pools.ts';
import type { WeekTrip } from './readTrips.ts';

/**
 * Managers have seen this week with every driver in it, so a figure that left a few out would give
 * those away. Each stays as it was if it hides everyone, and goes if it does not.
 */
export function sumFirstReleaseWeek(trips: WeekTrip[]): Sums {
  const all: TopicSums = {};
  for (const measure of TRIP_MEASURES) {
    const measured = trips.filter((trip) => isMeasured(trip, measure));
    const pools = byWhatWasShown(measured);
    const pooled = pools.flat();
    const hidesThePooled = pools.length > 0 && pools.every(isCrowd);
    // The rest, such as managers, are hidden only by a pool that no leaderboard has shown.
    const hidesTheRest = pooled.length === measured.length || pooled.some(({ shown }) => !shown);
    if (hidesThePooled && hidesTheRest && !isRare(driversWhoHad(measure, pooled))) {
      all[measure] = sumTrips(measured, measure);
    }
  }
  return { all };
}
