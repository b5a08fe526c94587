import type { IsoDate } from '@fleet/domain';
import type { Db } from '../../../platform/db/database.ts';
import { inGroups } from './inGroups.ts';
import { formPools } from './pools.ts';
import type { Driver } from './readDrivers.ts';
import { readTrips, type WeekTrip } from './readTrips.ts';

/** In a company without teams every trip is left over, so they cannot all wait until the end. */
const MOST_TRIPS_LEFT_OVER = 10_000;

/** Each team's own pools, and those of the trips left over. They come a few at a time, to save memory. */
export async function* readPools(
  db: Db,
  drivers: Driver[],
  weekStart: IsoDate,
): AsyncGenerator<WeekTrip[][]> {
  let leftOver: WeekTrip[] = [];
  for (const group of inGroups(drivers)) {
    if (leftOver.length > MOST_TRIPS_LEFT_OVER) {
      const shared = formPools(leftOver);
      leftOver = notIn(shared, leftOver);
      yield shared;
    }
    const trips = await readTrips(db, group, weekStart);
    const own = group[0].teamId ? formPools(trips) : [];
    leftOver = leftOver.concat(notIn(own, trips));
    yield own;
  }
  yield formPools(leftOver);
}

function notIn(pools: WeekTrip[][], trips: WeekTrip[]): WeekTrip[] {
  const pooled = new Set(pools.flat());
  return trips.filter((trip) => !pooled.has(trip));
}
