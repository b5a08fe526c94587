import {
  encodeSpeedChart,
  KMH_PER_MPS,
  SECOND_MS,
  type Period,
  type SpeedChart,
  type SpeedStep,
} from '@fleet/domain';
import { isKnownLimit, type PointOnRoad, type SpeedLimit } from './speedLimit.ts';

/** About two points each, across a phone. */
const MOST_STEPS = 180;
/** Long enough to hold a fix when GPS skips a few. */
const SHORTEST_STEP_MS = 5 * SECOND_MS;

/**
 * Each step is one real moment, so that a speed is never set against another road's limit.
 * Takes the unbroken parts of a trip, none of them empty.
 */
export function chartSpeeds(parts: PointOnRoad[][], { startAt, endAt }: Period): SpeedChart | null {
  const count = Math.min(MOST_STEPS, Math.floor((endAt - startAt) / SHORTEST_STEP_MS));
  if (count === 0 || parts.length === 0) return null;

  const stepMs = (endAt - startAt) / count;
  const steps = Array<SpeedStep>(count).fill({ speedKmh: null, limitKmh: null });
  for (const road of parts) {
    for (const { point, limit } of road) {
      const index = Math.min(count - 1, Math.floor((point.t - startAt) / stepMs));
      const speedKmh = point.speedMps * KMH_PER_MPS;
      if (speedKmh >= (steps[index].speedKmh ?? 0))
        steps[index] = { speedKmh, limitKmh: kmhOf(limit) };
    }
  }
  return encodeSpeedChart(steps);
}

function kmhOf(limit: SpeedLimit | null): number | null {
  return limit && isKnownLimit(limit) && Number.isFinite(limit.kmh) ? limit.kmh : null;
}
