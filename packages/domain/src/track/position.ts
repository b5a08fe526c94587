export interface Position {
  lat: number;
  lon: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = 111_195;
/** The way round a street corner is 1.41 times the straight line. */
const LONGEST_DETOUR = 1.5;

export function metresBetween(from: Position, to: Position): number {
  const { east, north } = offsetMetres(from, to);
  return lengthM(east, north);
}

/** `Math.hypot` gives the same, but takes many times as long. */
export function lengthM(eastM: number, northM: number): number {
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** Whether the way out to some places, and back from them, is far longer than the way past them. */
export function isDetour(from: Position, by: Position[], to: Position): boolean {
  const outAndBackM = metresBetween(from, by[0]) + metresBetween(by[by.length - 1], to);
  return outAndBackM > LONGEST_DETOUR * metresBetween(from, to);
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
