import type { TrackPoint } from '@fleet/domain';

export interface SpeedLimit {
  /** `Infinity` on a road that has no limit. */
  kmh: number;
  /**
   * `country` is the country's highest limit, used where the road's own is unknown. It can give a
   * speeding event, but says nothing about traffic and does not count as a known limit.
   */
  source: 'road' | 'country';
}

export interface PointOnRoad {
  point: TrackPoint;
  limit: SpeedLimit | null;
}
