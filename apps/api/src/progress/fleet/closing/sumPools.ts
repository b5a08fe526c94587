import type { Sums, TopicSums, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums } from '../sums.ts';
import { TRIP_MEASURES } from './measures.ts';
import { areFew } from './pools.ts';
import type { TripPool } from './poolTrips.ts';
import type { Topic } from './topics.ts';

/** A pool counts towards a topic whole, or not at all. */
export function sumPools(pools: TripPool[], topics: Topic[]): Sums {
  const tooRare = new Map(TRIP_MEASURES.map((measure) => [measure, whereRare(measure, pools)]));
  function sumsOf(some: TripPool[], measures: readonly TripMeasure[]): TopicSums {
    const sums: TopicSums = {};
    for (const measure of measures) {
      const parts = some
        .filter((pool) => !tooRare.get(measure)?.has(pool))
        .flatMap((pool) => pool.measures.get(measure) ?? []);
      if (parts.length > 0) sums[measure] = addSums(parts.map(({ sum }) => sum));
    }
    return sums;
  }

  const sums: Sums = { all: sumsOf(pools, TRIP_MEASURES) };
  for (const topic of topics) {
    const inside = pools.filter(({ covered, trips }) => covered.get(topic) === trips.length);
    const [held, all] = [tripsOf(topic, inside), tripsOf(topic, pools)];
    const holdsEnough = held > 0 && held >= all * topic.leastShare;
    // A topic that nobody drove in is stored empty, which tells it from one that too few did.
    if (holdsEnough || all === 0) sums[topic.name] = sumsOf(inside, topic.measures);
  }
  return sums;
}

function tripsOf(topic: Topic, pools: TripPool[]): number {
  return pools.reduce((count, { covered }) => count + (covered.get(topic) ?? 0), 0);
}

/**
 * The pools in which a type of event does not count. Five drivers must have had it, or none: in the
 * whole, and in what remains once the teams that show it are taken away.
 */
function whereRare(measure: TripMeasure, pools: TripPool[]): Set<TripPool> {
  const isRareIn = (some: TripPool[]): boolean =>
    areFew(some.flatMap((pool) => pool.measures.get(measure)?.driversWithEvent ?? []));
  if (isRareIn(pools)) return new Set(pools);

  const teams = [...Map.groupBy(pools, ({ teamId }) => teamId).values()];
  const remaining = teams.filter(isRareIn).flat();
  return new Set(isRareIn(remaining) ? remaining : []);
}
