import {
  byTime,
  estimatedKm,
  MINUTE_MS,
  totalMs,
  type EstimatedLeg,
  type ScoreDetails,
  type TrackPoint,
} from '@fleet/domain';
import type { TimedPosition } from './placeAlong.ts';

/** The route with both ends of each leg put in and nothing between them, and what the legs come to. */
export function withEstimatedLegs(
  route: TrackPoint[],
  legs: EstimatedLeg[],
): { points: TimedPosition[] } & Pick<ScoreDetails, 'estimated'> {
  if (legs.length === 0) return { points: route };

  const measured = route.filter(({ t }) => !legs.some((leg) => t >= leg.startAt && t <= leg.endAt));
  const ends = legs.flatMap(({ from, to, startAt, endAt }) => [
    { ...from, t: startAt, opensLeg: true },
    { ...to, t: endAt },
  ]);
  const points = [...measured, ...ends].sort(byTime);
  return {
    points,
    estimated: {
      distanceKm: estimatedKm(legs),
      durationMin: totalMs(legs) / MINUTE_MS,
      routeSegments: points.flatMap((point, index) => ('opensLeg' in point ? index : [])),
    },
  };
}
