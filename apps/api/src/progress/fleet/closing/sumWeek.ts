import type { IsoDate } from '@fleet/domain';
import type { Sums } from '../../../platform/db/tables/closedWeeks.ts';
import { countPeople, poolPeople, type Person } from './countPeople.ts';
import { byWhatWasShown, dividePool, formPools, isCrowd, teamOf } from './pools.ts';
import type { Driver } from './readDrivers.ts';
import type { WeekTrip } from './readTrips.ts';
import { sumFirstReleaseWeek } from './sumFirstReleaseWeek.ts';
import { sumPools } from './sumPools.ts';
import { opposedTopics, type Topic } from './topics.ts';

interface Week {
  weekStart: IsoDate;
  drivers: Driver[];
  trips: WeekTrip[];
  isOfFirstRelease: boolean;
  /** Only a phone's latest report is kept, which says nothing of a week that closes weeks late. */
  isLatest: boolean;
}

export interface SummedWeek {
  /** The company's, which has no team, and one for each team that has a figure. */
  rows: { teamId: string | null; sums: Sums }[];
  pooledPeople: Person[];
  pooledTrips: WeekTrip[];
}

/**
 * Sorts a week's trips into pools, by the rule in `pools.ts`, and sums all the pools for the company
 * and a team's own for each team. People are pooled and counted in the same way.
 */
export function sumWeek(week: Week): SummedWeek {
  const { weekStart, drivers, trips } = week;
  const people = poolPeople(drivers, weekStart);
  const pooledPeople = people.flat();
  const drove = new Set(trips.map(({ driver }) => driver));
  function withCounts(sums: Sums, counted: Person[][] = []): Sums {
    const counts = {
      drove: countPeople(counted, (driver) => drove.has(driver)),
      healthy: week.isLatest ? countPeople(counted, ({ isHealthy }) => isHealthy) : undefined,
    };
    return { ...sums, all: { ...sums.all, ...counts } };
  }

  if (week.isOfFirstRelease) {
    const sums = withCounts(sumFirstReleaseWeek(trips), people);
    const pooledTrips = byWhatWasShown(trips).filter(isCrowd).flat();
    return { rows: [{ teamId: null, sums }], pooledPeople, pooledTrips };
  }

  const topics = opposedTopics(drivers, weekStart);
  const pools = poolTrips(trips, topics);
  const company = { teamId: null, sums: withCounts(sumPools(pools, topics.flat()), people) };

  const poolsOf = Map.groupBy(pools, teamOf);
  const peopleOf = Map.groupBy(people, teamOf);
  const teamIds = new Set([...poolsOf.keys(), ...peopleOf.keys()].filter((id) => id !== null));
  const teams = [...teamIds].map((teamId) => ({
    teamId,
    sums: withCounts(sumPools(poolsOf.get(teamId) ?? [], topics.flat()), peopleOf.get(teamId)),
  }));
  return { rows: [company, ...teams], pooledPeople, pooledTrips: pools.flat() };
}

/** Pools are divided by each list of opposed topics in turn, as far as their size allows. */
function poolTrips(trips: WeekTrip[], topics: Topic[][]): WeekTrip[][] {
  let pools = formPools(trips);
  for (const opposed of topics) {
    const topicOf = (trip: WeekTrip): Topic | undefined =>
      opposed.find(({ covers }) => covers(trip));
    pools = pools.flatMap((pool) => dividePool(pool, topicOf));
  }
  return pools;
}
