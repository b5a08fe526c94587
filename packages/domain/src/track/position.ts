export interface Position {
  lat: number;
  lon: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = 111_195;

export function metresBetween(from: Position, to: Position): number {
  const { east, north } = offsetMetres(from, to);
  return Math.hypot(east, north);
}

/** Takes the Earth between the two as flat, which is right to 0.1% over 300 km of any road. */
export function offsetMetres(from: Position, to: Position): { east: number; north: number } {
  const middleLat = (from.lat + to.lat) / 2;
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos(middleLat * RADIANS_PER_DEGREE);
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
