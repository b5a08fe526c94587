import { METRES_PER_DEGREE, metresBetween, type Position } from '../track/position.ts';

/** Braking for one junction begins anywhere within about this. */
const SAME_PLACE_M = 100;
/** Twice may be chance. */
const LEAST_TRIPS = 3;
/** Each is compared with each, on a phone. */
const MOST_COMPARED = 200;

/**
 * The events around the one place where most trips had one, or none if no place recurs.
 * They are given, and come back, newest first.
 */
export function recurringPlace<Event extends Position & { tripId: string }>(
  events: Event[],
): Event[] {
  const newest = events.slice(0, MOST_COMPARED);
  const places = newest.map((centre) => {
    const around = newest.filter((event) => isSamePlace(centre, event));
    return { around, trips: new Set(around.map(({ tripId }) => tripId)).size };
  });
  const recurring = places.filter(({ trips }) => trips >= LEAST_TRIPS);
  return recurring.sort((first, second) => second.trips - first.trips).at(0)?.around ?? [];
}

function isSamePlace(one: Position, other: Position): boolean {
  const northM = Math.abs(one.lat - other.lat) * METRES_PER_DEGREE;
  return northM <= SAME_PLACE_M && metresBetween(one, other) <= SAME_PLACE_M;
}
