import { FLEET_MIN_DRIVERS } from '@fleet/domain';

// The rule of anonymity. A week's trips go into pools that do not overlap. A pool holds trips of at
// least five drivers, and managers were shown the same of every trip in it. Each figure is a sum of
// whole pools. So whatever a manager adds or takes away, five drivers remain, or none.

/** A trip or, for a count of people, a driver. */
export interface Member {
  driver: { id: string; teamId: string | null };
  /**
   * What leaderboards have shown of it, such as "safety" or "safety,smooth". Empty for nothing, and
   * null if it may be in no pool.
   */
  shown: string | null;
}

/** The ids of their first five drivers, or of all if there are fewer. */
function firstDrivers(members: Member[]): string[] {
  const ids = new Set<string>();
  for (const { driver } of members) {
    if (ids.add(driver.id).size === FLEET_MIN_DRIVERS) break;
  }
  return [...ids];
}

/** Whether at least five drivers are among them. */
export function isCrowd(members: Member[]): boolean {
  return firstDrivers(members).length === FLEET_MIN_DRIVERS;
}

export function byWhatWasShown<M extends Member>(members: M[]): M[][] {
  const poolable = members.filter(({ shown }) => shown !== null);
  return [...Map.groupBy(poolable, ({ shown }) => shown).values()];
}

/** Those who are too few in their team share a pool across teams. The last few are left out. */
export function formPools<M extends Member>(members: M[]): M[][] {
  return byWhatWasShown(members).flatMap((alike) => {
    const { crowds, rest } = sortOut(alike, ({ driver }) => driver.teamId);
    return isCrowd(rest) ? [...crowds, rest] : crowds;
  });
}

/** Null unless the whole pool is of one team. */
export function teamOf(pool: Member[]): string | null {
  const { teamId } = pool[0].driver;
  return pool.every(({ driver }) => driver.teamId === teamId) ? teamId : null;
}

/**
 * Divides a pool into one for each kind, and a mixed one. It loses no trip: where the mixed pool
 * would be too small, drivers from the largest join it.
 */
export function dividePool<M extends Member>(pool: M[], kindOf: (member: M) => unknown): M[][] {
  const { crowds, rest } = sortOut(pool, kindOf);
  if (rest.length === 0) return crowds;
  if (isCrowd(rest)) return [...crowds, rest];

  const [largest, ...others] = crowds.sort((first, second) => second.length - first.length);
  const mixedDrivers = firstDrivers([...rest, ...largest]);
  const moved = largest.filter(({ driver }) => mixedDrivers.includes(driver.id));
  const kept = largest.filter(({ driver }) => !mixedDrivers.includes(driver.id));
  return isCrowd(kept)
    ? [...others, kept, [...rest, ...moved]]
    : [...others, [...rest, ...largest]];
}

/** The rest are of no kind, or of one that too few drivers share. */
function sortOut<M extends Member>(
  members: M[],
  kindOf: (member: M) => unknown,
): { crowds: M[][]; rest: M[] } {
  const crowds: M[][] = [];
  const rest: M[][] = [];
  for (const [kind, group] of Map.groupBy(members, kindOf)) {
    (kind && isCrowd(group) ? crowds : rest).push(group);
  }
  return { crowds, rest: rest.flat() };
}
