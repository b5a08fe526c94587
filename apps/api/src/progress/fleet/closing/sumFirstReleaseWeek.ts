import type { IsoDate } from '@fleet/domain';
import type { Db } from '../../../platform/db/database.ts';
import type { Sums, TopicSums, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { inGroups } from './inGroups.ts';
import { addUp, driversWhoHad, isMeasured, isRare, sumTrips, TRIP_MEASURES } from './measures.ts';
import { byWhatWasShown, isCrowd } from './pools.ts';
import type { Driver } from './readDrivers.ts';
import { readTrips, type WeekTrip } from './readTrips.ts';

/** One driver's trips of which the same was shown, summed. It starts when the last of them did. */
type Driving = Pick<WeekTrip, 'driver' | 'shown' | 'startAt'> & {
  sums: TopicSums;
  eventTypes: TripMeasure[];
};

/**
 * Managers have seen this week with every driver in it, so a figure that left a few out would give
 * those away. Each stays as it was if it hides everyone, and goes if it does not.
 */
export async function sumFirstReleaseWeek(
  db: Db,
  drivers: Driver[],
  weekStart: IsoDate,
): Promise<{ sums: Sums; pools: Driving[][] }> {
  const week: Driving[] = [];
  for (const group of inGroups(drivers)) {
    const trips = await readTrips(db, group, weekStart);
    const alike = Map.groupBy(trips, ({ driver, shown }) => `${driver.id} ${shown}`);
    week.push(...alike.values().map(toDriving));
  }
  const measures = TRIP_MEASURES.filter((measure) => hidesEveryone(measure, week));
  return {
    sums: { all: addUp(measures, () => week.map(({ sums }) => sums)) },
    pools: byWhatWasShown(week).filter(isCrowd),
  };
}

function hidesEveryone(measure: TripMeasure, week: Driving[]): boolean {
  const measured = week.filter(({ sums }) => sums[measure]);
  const pools = byWhatWasShown(measured);
  const pooled = pools.flat();
  const hidesThePooled = pools.length > 0 && pools.every(isCrowd);
  // The rest, such as managers, are hidden only by a pool that no leaderboard has shown.
  const hidesTheRest = pooled.length === measured.length || pooled.some(({ shown }) => !shown);
  const withEvent = pooled.filter(({ eventTypes }) => eventTypes.includes(measure));
  return hidesThePooled && hidesTheRest && !isRare(withEvent.map(({ driver }) => driver.id));
}

function toDriving(trips: WeekTrip[]): Driving {
  const { driver, shown, startAt } = trips.reduce((last, trip) =>
    trip.startAt > last.startAt ? trip : last,
  );
  const taken = TRIP_MEASURES.filter((measure) => trips.some((trip) => isMeasured(trip, measure)));
  return {
    driver,
    shown,
    startAt,
    sums: Object.fromEntries(taken.map((measure) => [measure, sumTrips(trips, measure)])),
    eventTypes: taken.filter((measure) => driversWhoHad(measure, trips).length > 0),
  };
}
