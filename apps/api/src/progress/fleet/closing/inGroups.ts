import type { Driver } from './readDrivers.ts';

/** A large company's trips of a week do not fit in a worker's memory. Those of this many drivers do. */
const MOST_DRIVERS_IN_GROUP = 1000;

/** The drivers whose trips are read together: each team, or each equal part of a large one. */
export function inGroups(drivers: Driver[]): Driver[][] {
  // Those with no team come last, so that the few whom the teams leave over can join their pools.
  const ordered = drivers.toSorted(
    (first, second) => Number(!first.teamId) - Number(!second.teamId),
  );
  return [...Map.groupBy(ordered, ({ teamId }) => teamId).values()].flatMap(inEqualParts);
}

function inEqualParts(team: Driver[]): Driver[][] {
  const parts = Math.ceil(team.length / MOST_DRIVERS_IN_GROUP);
  // A small challenge's entrants would be too few in every part, if they were scattered.
  const ordered = [...Map.groupBy(team, challengesOf).values()].flat();
  const partAt = (place: number): number => Math.floor((place * parts) / team.length);
  return [...Map.groupBy(ordered, (_, place) => partAt(place)).values()];
}

function challengesOf({ entries }: Driver): string {
  return entries.map(({ challengeId }) => challengeId).join();
}
