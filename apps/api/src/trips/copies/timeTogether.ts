import { isWithin, metresBetween, overlapOf, SECOND_MS, type Period } from '@fleet/domain';
import type { Waypoint } from '../../platform/db/tables/trips.ts';
import { periodOf, waypointAt } from './waypoints.ts';

/** Two phones' clocks may be up to two minutes apart. The smaller lags are tried first. */
const CLOCK_LAGS_MS = Array.from({ length: 25 }, (_, step) => (step - 12) * 10 * SECOND_MS).sort(
  (first, second) => Math.abs(first) - Math.abs(second),
);
/** What a motorway covers in half a step of the lag, and more than two receivers differ by. */
const SAME_PLACE_M = 200;
/** The rest allows for a receiver that was wrong for a while. */
const LEAST_SHARE_IN_SAME_PLACE = 0.6;
/** Strict, since a false match erases a trip, while a missed copy need only be deleted too. */
const MOST_DISTANCE_SHARE_APART = 0.15;

/** Where two recordings were at one moment. */
type Pair = [Waypoint, Waypoint];

/** When two phones were in one vehicle, by the clock of the first. Null if they were not. */
export function timeTogether(own: Waypoint[], other: Waypoint[]): Period | null {
  if (!overlapOf(periodOf(own), periodOf(other))) return null;
  for (const lagMs of CLOCK_LAGS_MS) {
    const aligned = other.map((waypoint) => ({ ...waypoint, t: waypoint.t + lagMs }));
    const period = overlapOf(periodOf(own), periodOf(aligned));
    if (period && keepTogether(pairsDuring(period, own, aligned))) return period;
  }
  return null;
}

/** At the moments of the one with fewer waypoints, whose way between them is only a guess. */
function pairsDuring(period: Period, own: Waypoint[], other: Waypoint[]): Pair[] {
  const [sparser] = [own, other]
    .map((waypoints) => waypoints.map(({ t }) => t).filter((t) => isWithin(period, t)))
    .sort((first, second) => first.length - second.length);
  const moments = new Set([period.startAt, ...sparser, period.endAt]);
  return [...moments].map((t) => [waypointAt(own, t), waypointAt(other, t)]);
}

/** Distances decide only where places are not known, as for a deleted trip. */
function keepTogether(pairs: Pair[]): boolean {
  const gapsM = pairs.flatMap(([own, other]) =>
    own.place && other.place ? [metresBetween(own.place, other.place)] : [],
  );
  if (gapsM.length === 0) return coverSameDistances(pairs);
  const near = gapsM.filter((gapM) => gapM <= SAME_PLACE_M);
  return near.length >= LEAST_SHARE_IN_SAME_PLACE * gapsM.length;
}

function coverSameDistances(pairs: Pair[]): boolean {
  let apartM = 0;
  let totalM = 0;
  for (let index = 1; index < pairs.length; index++) {
    const [ownM, otherM] = pairs[index].map(
      ({ metres }, side) => metres - pairs[index - 1][side].metres,
    );
    apartM += Math.abs(ownM - otherM);
    totalM += Math.max(ownM, otherM);
  }
  return apartM <= MOST_DISTANCE_SHARE_APART * totalM;
}
