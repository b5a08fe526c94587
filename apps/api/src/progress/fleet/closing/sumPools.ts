import type { Sums, TopicSums, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums } from '../sums.ts';
import { isMeasured, isRareEvent, sumTrips, TRIP_MEASURES } from './measures.ts';
import { isCrowd, teamOf } from './pools.ts';
import type { WeekTrip } from './readTrips.ts';
import type { Topic } from './topics.ts';

type Pool = WeekTrip[];

/** The figures of a company or a team. A pool counts towards each whole, or not at all. */
export function sumPools(pools: Pool[], topics: Topic[]): Sums {
  const sumsOfPool = sumEachPool(pools);
  function addUp(some: Pool[], measures: readonly TripMeasure[]): TopicSums {
    const sums: TopicSums = {};
    for (const measure of measures) {
      const parts = some.map((pool) => sumsOfPool.get(pool)?.[measure]).filter((sum) => !!sum);
      if (parts.length > 0) sums[measure] = addSums(parts);
    }
    return sums;
  }

  const sums: Sums = { all: addUp(pools, TRIP_MEASURES) };
  for (const { name, measures, covers, leastShare } of topics) {
    const inside = pools.filter((pool) => pool.every(covers));
    const held = countTrips(inside);
    const driven = countTrips(pools.map((pool) => pool.filter(covers)));
    const holdsEnough = held > 0 && held >= driven * leastShare;
    // A topic that nobody drove in is stored empty, which tells it from one that too few did.
    if (holdsEnough || driven === 0) sums[name] = addUp(inside, measures);
  }
  return sums;
}

function countTrips(pools: Pool[]): number {
  return pools.reduce((count, pool) => count + pool.length, 0);
}

function sumEachPool(pools: Pool[]): Map<Pool, TopicSums> {
  const sums = new Map<Pool, TopicSums>();
  for (const measure of TRIP_MEASURES) {
    for (const pool of poolsThatCount(measure, pools)) {
      sums.set(pool, { ...sums.get(pool), [measure]: sumTrips(pool, measure) });
    }
  }
  return sums;
}

/** Five phones in a pool must have taken the measure, and an event must not be rare. */
function poolsThatCount(measure: TripMeasure, pools: Pool[]): Pool[] {
  const isRareIn = (some: Pool[]): boolean => isRareEvent(measure, some);
  const measured = pools.filter((pool) =>
    isCrowd(pool.filter((trip) => isMeasured(trip, measure))),
  );
  if (isRareIn(measured)) return [];

  // A team in which it is rare has no rate of its own. But the company's rate less the other teams'
  // is the rate of all such teams together, so it must not be rare there either.
  const teams = [...Map.groupBy(measured, teamOf).values()];
  const unrated = teams.filter(isRareIn).flat();
  return isRareIn(unrated) ? measured.filter((pool) => !unrated.includes(pool)) : measured;
}
