import type { IsoDate } from '@fleet/domain';
import type { Sums } from '../../../platform/db/tables/closedWeeks.ts';
import { countPeople, poolPeople } from './countPeople.ts';
import { byWhatWasShown, isCrowd, teamOf } from './pools.ts';
import { poolTrips } from './poolTrips.ts';
import type { Driver } from './readDrivers.ts';
import type { WeekTrip } from './readTrips.ts';
import { sumFirstReleaseWeek } from './sumFirstReleaseWeek.ts';
import { sumPools } from './sumPools.ts';
import { opposedTopics } from './topics.ts';

interface Week {
  weekStart: IsoDate;
  drivers: Driver[];
  trips: WeekTrip[];
  isOfFirstRelease: boolean;
  /** Only a phone's latest report is kept, which says nothing of a week that closes weeks late. */
  isLatest: boolean;
}

interface SummedWeek {
  rows: { teamId: string | null; sums: Sums }[];
  /** The trips that are in its figures. */
  pooled: WeekTrip[];
}

export function sumWeek(week: Week): SummedWeek {
  const { weekStart, drivers, trips } = week;
  const people = poolPeople(drivers, weekStart);
  const drove = new Set(trips.map(({ driver }) => driver));
  function withCounts(sums: Sums, counted: typeof people = []): Sums {
    const counts = {
      drove: countPeople(counted, (driver) => drove.has(driver)),
      healthy: week.isLatest ? countPeople(counted, ({ isHealthy }) => isHealthy) : undefined,
    };
    return { ...sums, all: { ...sums.all, ...counts } };
  }

  if (week.isOfFirstRelease) {
    const sums = withCounts(sumFirstReleaseWeek(trips), people);
    const pooled = byWhatWasShown(trips).filter(isCrowd).flat();
    return { rows: [{ teamId: null, sums }], pooled };
  }

  const topics = opposedTopics(drivers, weekStart);
  const pools = poolTrips(trips, topics);
  const company = { teamId: null, sums: withCounts(sumPools(pools, topics.flat()), people) };

  const poolsOf = Map.groupBy(pools, ({ teamId }) => teamId);
  const peopleOf = Map.groupBy(people, teamOf);
  const teamIds = new Set([...poolsOf.keys(), ...peopleOf.keys()].filter((id) => id !== null));
  const teams = [...teamIds].map((teamId) => ({
    teamId,
    sums: withCounts(sumPools(poolsOf.get(teamId) ?? [], topics.flat()), peopleOf.get(teamId)),
  }));
  return { rows: [company, ...teams], pooled: pools.flatMap((pool) => pool.trips) };
}
