import type { IsoDate } from '@fleet/domain';
import type { Db } from '../../../platform/db/database.ts';
import type { Sums } from '../../../platform/db/tables/closedWeeks.ts';
import { countPeople, poolPeople, type Person } from './countPeople.ts';
import { teamOf } from './pools.ts';
import type { Driver } from './readDrivers.ts';
import { readPools } from './readPools.ts';
import type { WeekTrip } from './readTrips.ts';
import { sumFirstReleaseWeek } from './sumFirstReleaseWeek.ts';
import { sumTallies } from './sumTallies.ts';
import { tallyPools, type Tally } from './tallyPools.ts';

interface Week {
  weekStart: IsoDate;
  drivers: Driver[];
  isOfFirstRelease: boolean;
  /** Only a phone's latest report is kept, which says nothing of a week that closes weeks late. */
  isLatest: boolean;
}

export interface SummedWeek {
  /** The company's, which has no team, and one for each team that has a figure. */
  rows: { teamId: string | null; sums: Sums }[];
  /** By the id of each driver in a pool, when their last pooled trip began, if they have one. */
  lastTripAt: Map<string, string | null>;
}

/**
 * Sorts a week's trips into pools, by the rule in `pools.ts`, and sums all the pools for the company
 * and a team's own for each team. People are pooled and counted in the same way.
 */
export async function sumWeek(db: Db, week: Week): Promise<SummedWeek> {
  const { weekStart, drivers } = week;
  const people = poolPeople(drivers, weekStart);
  const lastTripAt: SummedWeek['lastTripAt'] = new Map(
    people.flat().map(({ driver }) => [driver.id, null]),
  );
  function notePooled(pools: Pick<WeekTrip, 'driver' | 'startAt'>[][]): void {
    for (const { driver, startAt } of pools.flat()) {
      if (startAt > (lastTripAt.get(driver.id) ?? '')) lastTripAt.set(driver.id, startAt);
    }
  }

  if (week.isOfFirstRelease) {
    const { sums, pools } = await sumFirstReleaseWeek(db, drivers, weekStart);
    notePooled(pools);
    return { rows: [{ teamId: null, sums: withCounts(sums, people, week) }], lastTripAt };
  }

  const tallies: Tally[] = [];
  for await (const pools of readPools(db, drivers, weekStart)) {
    notePooled(pools);
    for (const ofTeam of Map.groupBy(pools, teamOf).values()) {
      tallies.push(tallyPools(ofTeam, weekStart));
    }
  }

  const sumUp = (some: Tally[] = [], counted: Person[][] = []): Sums =>
    withCounts(sumTallies(some), counted, week);
  const company = { teamId: null, sums: sumUp(tallies, people) };
  const talliesOf = Map.groupBy(tallies, ({ teamId }) => teamId);
  const peopleOf = Map.groupBy(people, teamOf);
  const teamIds = new Set([...talliesOf.keys(), ...peopleOf.keys()].filter((id) => id !== null));
  const teams = [...teamIds].map((teamId) => ({
    teamId,
    sums: sumUp(talliesOf.get(teamId), peopleOf.get(teamId)),
  }));
  return { rows: [company, ...teams], lastTripAt };
}

function withCounts(sums: Sums, people: Person[][], { isLatest }: Week): Sums {
  const counts = {
    drove: countPeople(people, ({ hasDriven }) => hasDriven),
    healthy: isLatest ? countPeople(people, ({ isHealthy }) => isHealthy) : undefined,
  };
  return { ...sums, all: { ...sums.all, ...counts } };
}
