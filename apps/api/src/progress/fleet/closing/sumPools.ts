import type { Sums, TopicSums, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums } from '../sums.ts';
import { isRareEvent, measuring, sumTrips, TRIP_MEASURES } from './measures.ts';
import { byTeam, isCrowd } from './pools.ts';
import type { PoolTrip } from './readTrips.ts';
import type { Topic } from './topics.ts';

type Pool = PoolTrip[];

const ALL_DRIVING: Topic = { name: 'all', measures: TRIP_MEASURES, covers: () => true };

/** A pool counts towards a topic whole, or not at all. */
export function sumPools(pools: Pool[], topics: Topic[]): Sums {
  const counting = new Map(TRIP_MEASURES.map((measure) => [measure, poolsFor(measure, pools)]));
  const sums: Sums = {};
  for (const { name, measures, covers } of [ALL_DRIVING, ...topics]) {
    const inside = pools.filter((pool) => pool.every(covers));
    // A topic that nobody drove in is stored empty, which tells it from one that too few did.
    if (inside.length === 0 && pools.some((pool) => pool.some(covers))) continue;

    const topicSums: TopicSums = {};
    for (const measure of measures) {
      const counted = inside.filter((pool) => counting.get(measure)?.has(pool));
      if (counted.length === 0) continue;
      topicSums[measure] = addSums(counted.map((pool) => sumTrips(pool, measure)));
    }
    sums[name] = topicSums;
  }
  return sums;
}

/**
 * A pool counts if five of its drivers' phones took the measure. A type of event must also be rare
 * neither in the whole, nor in what remains once the teams that show it are taken away.
 */
function poolsFor(measure: TripMeasure, pools: Pool[]): Set<Pool> {
  const measured = pools.filter((pool) => isCrowd(measuring(pool, measure)));
  if (isRareEvent(measured.flat(), measure)) return new Set();

  const teams = [...byTeam(measured).values()];
  const remaining = teams.filter((team) => isRareEvent(team.flat(), measure)).flat();
  const leftOut = isRareEvent(remaining.flat(), measure) ? remaining : [];
  return new Set(measured).difference(new Set(leftOut));
}
