import { addDays, type IsoDate } from '@fleet/domain';
import type { Sum } from '../../../platform/db/tables/closedWeeks.ts';
import { addSums } from '../sums.ts';
import { whatIsShown } from './entries.ts';
import { formPools, type Member } from './pools.ts';
import type { Driver } from './readDrivers.ts';

export type Person = Member & { driver: Driver };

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
  return formPools(people);
}

/**
 * "All" or "none" would tell of each person in a pool. So all and all but one give the same count,
 * half-way between the two, as do none and one.
 */
export function countPeople(pools: Person[][], counts: (driver: Driver) => boolean): Sum {
  return addSums(
    pools.map((pool) => {
      const count = pool.filter(({ driver }) => counts(driver)).length;
      if (count >= pool.length - 1) return [pool.length - 0.5, pool.length];
      return [count <= 1 ? 0.5 : count, pool.length];
    }),
  );
}
