import type { Sum, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { driversWith, isMeasured, sumTrips, TRIP_MEASURES } from './measures.ts';
import { dividePool, formPools, isCrowd, teamOf } from './pools.ts';
import type { WeekTrip } from './readTrips.ts';
import type { Topic } from './topics.ts';

export interface TripPool {
  trips: WeekTrip[];
  teamId: string | null;
  /** How many of its trips each topic covers, if any. */
  covered: Map<Topic | undefined, number>;
  /** Those that the phones of five of its drivers took. */
  measures: Map<TripMeasure, { sum: Sum; driversWithEvent: string[] }>;
}

/** Pools are divided by each list of opposed topics in turn, as far as their size allows. */
export function poolTrips(trips: WeekTrip[], opposedTopics: Topic[][]): TripPool[] {
  const members = trips.map((trip) => ({
    trip,
    driver: trip.driver,
    shown: trip.shown,
    topics: opposedTopics.map((topics) => topics.find(({ covers }) => covers(trip))),
  }));
  let pools = formPools(members);
  for (const place of opposedTopics.keys()) {
    pools = pools.flatMap((pool) => dividePool(pool, ({ topics }) => topics[place]));
  }

  return pools.map((pool) => {
    const covered: TripPool['covered'] = new Map();
    for (const { topics } of pool) {
      for (const topic of topics) covered.set(topic, (covered.get(topic) ?? 0) + 1);
    }
    const pooled = pool.map(({ trip }) => trip);
    return { trips: pooled, teamId: teamOf(pool), covered, measures: measuresOf(pooled) };
  });
}

function measuresOf(trips: WeekTrip[]): TripPool['measures'] {
  const taken = TRIP_MEASURES.filter((measure) =>
    isCrowd(trips.values().filter((trip) => isMeasured(trip, measure))),
  );
  return new Map(
    taken.map((measure) => [
      measure,
      { sum: sumTrips(trips, measure), driversWithEvent: driversWith(measure, trips) },
    ]),
  );
}
