import { distance } from '@turf/distance';

export interface Position {
  lat: number;
  lon: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = 111_195;

export function metresBetween(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]) * 1000;
}

/** For places near enough to each other for the Earth to count as flat. */
export function offsetMetres(from: Position, to: Position): { east: number; north: number } {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return {
    east: degreesBetween(from.lon, to.lon) * metresPerDegreeEast,
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

/** The shorter way round from one heading or longitude to another: -180 to 180. */
export function degreesBetween(fromDeg: number, toDeg: number): number {
  const degrees = toDeg - fromDeg;
  return degrees - 360 * Math.round(degrees / 360);
}
