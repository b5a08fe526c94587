/**
 * OpenStreetMap's `highway` values that a motor vehicle can be on, each with the speed that its
 * traffic commonly reaches, in km/h. That speed weighs one road against another and is never used
 * as a limit.
 */
export const ROAD_CLASSES = [
  { highway: 'motorway', usualKmh: 140 },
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

export type LimitedVehicle = 'car' | 'truck';

/** In km/h. Null is unknown, and Infinity is no limit. */
export interface Limits extends Record<LimitedVehicle, number | null> {
  /** The map gives a limit above a crawl, even if its figure is unknown, as that of `signals` is. */
  isMapped: boolean;
}

export interface Road {
  roadClass: RoadClass;
  /** In the order of the road's points. Null where traffic may not go that way. */
  forward: Limits | null;
  backward: Limits | null;
}
