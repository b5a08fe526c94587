import { isKnownLimit } from '@fleet/analysis';
import type { LimitSource } from '@fleet/domain';

export const MOTORWAY = { highway: 'motorway', usualKmh: 140 } as const;

/**
 * OpenStreetMap's `highway` values that a motor vehicle can be on, each with the speed that its
 * traffic commonly reaches, in km/h. That speed weighs one road against another, and never lowers
 * a limit.
 */
export const ROAD_CLASSES = [
  MOTORWAY,
  { highway: 'motorway_link', usualKmh: 130 },
  { highway: 'trunk', usualKmh: 120 },
  { highway: 'trunk_link', usualKmh: 110 },
  { highway: 'primary', usualKmh: 100 },
  { highway: 'primary_link', usualKmh: 70 },
  { highway: 'secondary', usualKmh: 100 },
  { highway: 'secondary_link', usualKmh: 60 },
  { highway: 'tertiary', usualKmh: 90 },
  { highway: 'tertiary_link', usualKmh: 60 },
  { highway: 'unclassified', usualKmh: 80 },
  { highway: 'road', usualKmh: 80 },
  { highway: 'busway', usualKmh: 70 },
  { highway: 'residential', usualKmh: 45 },
  { highway: 'service', usualKmh: 30 },
  { highway: 'track', usualKmh: 30 },
  { highway: 'living_street', usualKmh: 20 },
  { highway: 'raceway', usualKmh: 200 },
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export type LimitedVehicle = 'car' | 'van' | 'truck';

/** A limit that holds only on a condition, which is in OpenStreetMap's words: `Mo-Fr`, `wet`. */
export interface Exception {
  kmh: number | null;
  condition: string;
}

export interface Limit {
  /** Null is unknown, and Infinity is no limit. */
  kmh: number | null;
  source: LimitSource;
  /** Of those that hold, the last counts. */
  exceptions: Exception[];
}

export interface Limits {
  /** The map gives a limit above a crawl, even if its figure is unknown, as that of `signals` is. */
  isMapped: boolean;
  car: Limit;
  /** A van or a truck is held to the lower of its own limit and that for cars. */
  van?: Limit;
  truck?: Limit;
  /** The road's own zone, in which conditions are read. Only a road with exceptions has one. */
  timeZone?: string;
}

export interface Road {
  roadClass: RoadClass;
  /** In the order of the road's points. Null where traffic may not go that way. */
  forward: Limits | null;
  backward: Limits | null;
}

/** For cars, in at least one direction. */
export function hasKnownLimit({ forward, backward }: Road): boolean {
  return [forward, backward].some((limits) => limits?.car.kmh && isKnownLimit(limits.car));
}
