import type { IsoDate } from '@fleet/domain';
import type { TopicSums, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addUp, driversWhoHad, isMeasured, sumTrips, TRIP_MEASURES } from './measures.ts';
import { dividePool, isCrowd, teamOf } from './pools.ts';
import type { WeekTrip } from './readTrips.ts';
import { ALL_DRIVING, opposedTopics, type Topic } from './topics.ts';

type Pool = WeekTrip[];

/** All that the figures need of some pools, all of one team or all across teams. It holds no trip. */
export interface Tally {
  teamId: string | null;
  topics: TopicTally[];
  /** For each type of event, the ids of the drivers who had it. */
  driversWith: Map<TripMeasure, string[]>;
}

interface TopicTally {
  topic: Topic;
  /** How many trips the topic covers. */
  driven: number;
  /** How many of those are in pools that it covers whole, and so in its sums. */
  held: number;
  sums: TopicSums;
}

/** A pool counts towards a figure whole, or not at all. */
export function tallyPools(pools: Pool[], weekStart: IsoDate): Tally {
  const allTrips = pools.flat();
  const drivers = [...new Set(allTrips.map(({ driver }) => driver))];
  const opposed = opposedTopics(drivers, weekStart);
  const summed = dividePools(pools, opposed).map((trips) => ({ trips, sums: sumPool(trips) }));

  function tallyTopic(topic: Topic): TopicTally {
    const { covers, measures } = topic;
    const inside = summed.filter(({ trips }) => trips.every(covers));
    const parts = inside.map(({ sums }) => sums);
    return {
      topic,
      driven: allTrips.filter(covers).length,
      held: inside.reduce((count, { trips }) => count + trips.length, 0),
      sums: addUp(measures, () => parts),
    };
  }

  function driversWith(measure: TripMeasure): string[] {
    const counted = summed.filter(({ sums }) => sums[measure]);
    return [...new Set(counted.flatMap(({ trips }) => driversWhoHad(measure, trips)))];
  }

  return {
    teamId: teamOf(allTrips),
    topics: [ALL_DRIVING, ...opposed.flat()].map(tallyTopic),
    driversWith: new Map(TRIP_MEASURES.map((measure) => [measure, driversWith(measure)])),
  };
}

/** By each list of opposed topics in turn, as far as their size allows. */
function dividePools(whole: Pool[], topics: Topic[][]): Pool[] {
  let pools = whole;
  for (const opposed of topics) {
    const topicOf = (trip: WeekTrip): Topic | undefined =>
      opposed.find(({ covers }) => covers(trip));
    pools = pools.flatMap((pool) => dividePool(pool, topicOf));
  }
  return pools;
}

/** Five phones in a pool must have taken a measure. */
function sumPool(pool: Pool): TopicSums {
  const sums: TopicSums = {};
  for (const measure of TRIP_MEASURES) {
    const measured = pool.filter((trip) => isMeasured(trip, measure));
    if (isCrowd(measured)) sums[measure] = sumTrips(pool, measure);
  }
  return sums;
}
