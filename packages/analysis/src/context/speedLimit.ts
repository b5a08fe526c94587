import type { LimitSource, TrackPoint } from '@fleet/domain';

export interface SpeedLimit {
  /** `Infinity` on a road that has no limit. */
  kmh: number;
  source: LimitSource;
}

export interface PointOnRoad {
  point: TrackPoint;
  limit: SpeedLimit | null;
}

/** The highest that a road could have can give a speeding event, but is not the road's own limit. */
export function isKnownLimit(limit: { source: LimitSource } | null): boolean {
  return limit !== null && limit.source !== 'highest_legal';
}
