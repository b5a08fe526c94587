import { addDays, type IsoDate } from '@fleet/domain';
import type { Sum } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums } from '../sums.ts';
import { whatIsShown } from './entries.ts';
import { formPools } from './pools.ts';
import type { Driver } from './readDrivers.ts';
import { mayBePooled } from './readTrips.ts';

interface Person {
  driver: Driver;
  shown: string;
}

/** People are pooled as trips are, since a leaderboard shows whose phone is recording. */
export function poolPeople(drivers: Driver[], weekStart: IsoDate): Person[][] {
  const nextWeek = addDays(weekStart, 7);
  const people = drivers
    .filter(({ isOnRoll, isKnown }) => isOnRoll && !isKnown)
    .map((driver) => {
      const entries = driver.entries.filter(
        ({ startsAt, endsAt, withdrawnAt }) =>
          startsAt < nextWeek && (withdrawnAt ?? endsAt) > `${weekStart}T00:00:00.000Z`,
      );
      return { driver, shown: whatIsShown(entries) };
    });
  return formPools(people.filter(mayBePooled));
}

/** "All" or "none" would tell of each person in a pool, so those count as all but one, and one. */
export function countPeople(pools: Person[][], counts: (driver: Driver) => boolean): Sum {
  return addSums(
    pools.map((pool) => {
      const count = pool.filter(({ driver }) => counts(driver)).length;
      return [Math.min(Math.max(count, 1), pool.length - 1), pool.length];
    }),
  );
}
