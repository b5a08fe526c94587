import type { IsoDate } from '@fleet/domain';
import type { Sums } from '../../../platform/db/tables/closedWeeks.ts';
import { countPeople, poolPeople } from './countPeople.ts';
import { byTeam, dividePool, formPools } from './pools.ts';
import type { Driver } from './readDrivers.ts';
import { mayBePooled, type WeekTrip } from './readTrips.ts';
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
    return { rows: [{ teamId: null, sums }], pooled: formPools(trips.filter(mayBePooled)).flat() };
  }

  const topics = opposedTopics(drivers, weekStart);
  let pools = formPools(trips.filter(mayBePooled));
  for (const opposed of topics) {
    const topicOf = (trip: WeekTrip): unknown => opposed.find(({ covers }) => covers(trip));
    pools = pools.flatMap((pool) => dividePool(pool, topicOf));
  }

  const [poolsOf, peopleOf] = [byTeam(pools), byTeam(people)];
  const teamIds = new Set([...poolsOf.keys(), ...peopleOf.keys()].filter((id) => id !== null));
  const teams = [...teamIds].map((teamId) => ({
    teamId,
    sums: withCounts(sumPools(poolsOf.get(teamId) ?? [], topics.flat()), peopleOf.get(teamId)),
  }));
  const company = { teamId: null, sums: withCounts(sumPools(pools, topics.flat()), people) };
  return { rows: [company, ...teams], pooled: pools.flat() };
}
