import { metresBetween, type Position } from '@fleet/domain';
import { pointsAround } from './pointAt.ts';

export type TimedPosition = Position & { t: number };

/** Where a point of the track lies on the route that is drawn: 2.5 is halfway from point 2 to 3. */
export function placeAlong(route: TimedPosition[], point: TimedPosition): number {
  const [from, to] = pointsAround(route, point.t) ?? [];
  // A very dense track is thinned, and may lose its last points.
  if (!from || !to) return route.length - 1;

  const [doneM, leftM] = [metresBetween(from, point), metresBetween(point, to)];
  const share = doneM === 0 ? 0 : doneM / (doneM + leftM);
  return Number((route.indexOf(from) + share).toFixed(3));
}
