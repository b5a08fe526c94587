import { isGap, KMH_PER_MPS, metresBetween, type Traffic } from '@fleet/domain';
import { isKnownLimit, type PointOnRoad } from './speedLimit.ts';

const LEAST_KNOWN_SHARE = 1 / 2;
const DENSE_SHARE_OF_TIME = 1 / 3;
const SLOW_SHARE_OF_LIMIT = 0.4;
/** Below this, a speed is the wander of a standing receiver. */
const MOVING_KMH = 3;
/** What free-flowing traffic does on a road with no limit. */
const OPEN_ROAD_KMH = 130;

/** Takes the unbroken parts of a trip. */
export function roadConditions(parts: PointOnRoad[][]): {
  knownLimitShare: number;
  traffic: Traffic;
} {
  const knownLimitShare = shareWithKnownLimit(parts);
  if (knownLimitShare < LEAST_KNOWN_SHARE) return { knownLimitShare, traffic: 'unknown' };
  return { knownLimitShare, traffic: trafficOn(parts.flat()) };
}

function shareWithKnownLimit(parts: PointOnRoad[][]): number {
  let totalM = 0;
  let knownM = 0;
  for (const road of parts) {
    for (let index = 1; index < road.length; index++) {
      const stepM = metresBetween(road[index - 1].point, road[index].point);
      totalM += stepM;
      if (isKnownLimit(road[index].limit)) knownM += stepM;
    }
  }
  return knownM === 0 ? 0 : knownM / totalM;
}

function trafficOn(road: PointOnRoad[]): Traffic {
  let movingMs = 0;
  let slowMs = 0;
  for (let index = 1; index < road.length; index++) {
    const { point, limit } = road[index];
    const previous = road[index - 1].point;
    const kmh = point.speedMps * KMH_PER_MPS;
    if (!limit || !isKnownLimit(limit) || kmh < MOVING_KMH || isGap(previous, point)) continue;
    const freeKmh = limit.kmh === Infinity ? OPEN_ROAD_KMH : limit.kmh;
    movingMs += point.t - previous.t;
    if (kmh < freeKmh * SLOW_SHARE_OF_LIMIT) slowMs += point.t - previous.t;
  }
  if (movingMs === 0) return 'unknown';
  return slowMs / movingMs > DENSE_SHARE_OF_TIME ? 'dense' : 'fluid';
}
