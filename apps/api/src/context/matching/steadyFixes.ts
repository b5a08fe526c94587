import { RADIANS_PER_DEGREE, SECOND_MS, type TrackPoint } from '@fleet/domain';
import {
  hypotenuse,
  METRES_PER_Y,
  metresPerX,
  toGridPoint,
  type GridPoint,
} from '../roads/grid.ts';

/** However good a fix claims to be, lanes and the map's own error put it this far off a centre line. */
const LEAST_ERROR_M = 6;
/** Below this a receiver's heading is mostly noise. */
const HEADING_SPEED_MPS = 2;
/** Across a longer gap, speed and heading no longer tell where the vehicle went. */
const MAX_RECKONING_SEC = 3;
/** The error of a steady velocity. Half of any change is added, as it may have come early or late. */
const VELOCITY_ERROR_MPS = 1;

interface Vector {
  east: number;
  north: number;
}

/** A track point in the terms that matching works in. */
export interface Fix {
  t: number;
  point: GridPoint;
  errorM: number;
  speedMps: number;
  /** Of length one. */
  direction: Vector | null;
}

interface Estimate {
  point: GridPoint;
  varianceM2: number;
}

/**
 * A receiver knows its velocity far better than its position, so each position is steadied by
 * dead reckoning from its neighbours: a Kalman filter forwards, then its smoothing pass backwards.
 */
export function steadyFixes(track: TrackPoint[]): Fix[] {
  const fixes = track.map(toFix);
  const reckoned: (Estimate | null)[] = [];
  const filtered: Estimate[] = [];
  fixes.forEach((fix, index) => {
    const expected = index > 0 ? reckon(filtered[index - 1], fixes[index - 1], fix) : null;
    const measured = { point: fix.point, varianceM2: fix.errorM ** 2 };
    reckoned.push(expected);
    filtered.push(expected ? combine(expected, measured) : measured);
  });

  for (let index = fixes.length - 1; index >= 0; index--) {
    const { point, varianceM2 } = filtered[index];
    const expected = reckoned.at(index + 1);
    fixes[index].point = expected
      ? shift(point, expected.point, fixes[index + 1].point, varianceM2 / expected.varianceM2)
      : point;
  }
  return fixes;
}

export function pointsOf(fixes: Fix[]): GridPoint[] {
  return fixes.map(({ point }) => point);
}

function toFix(trackPoint: TrackPoint): Fix {
  const { t, speedMps, isSpeedMeasured, headingDeg, accuracyM } = trackPoint;
  const hasHeading = headingDeg !== null && isSpeedMeasured && speedMps >= HEADING_SPEED_MPS;
  return {
    t,
    point: toGridPoint(trackPoint),
    errorM: Math.max(accuracyM ?? 0, LEAST_ERROR_M),
    speedMps,
    direction: hasHeading ? directionOf(headingDeg * RADIANS_PER_DEGREE) : null,
  };
}

function directionOf(headingRad: number): Vector {
  return { east: Math.sin(headingRad), north: Math.cos(headingRad) };
}

/** Where a vehicle that was at `start` at the time of `from` is at the time of `to`. */
function reckon(start: Estimate, from: Fix, to: Fix): Estimate | null {
  const seconds = (to.t - from.t) / SECOND_MS;
  if (!from.direction || !to.direction || seconds > MAX_RECKONING_SEC) return null;

  const before = scaled(from.direction, from.speedMps);
  const after = scaled(to.direction, to.speedMps);
  const eastM = ((before.east + after.east) / 2) * seconds;
  const northM = ((before.north + after.north) / 2) * seconds;
  const changeMps = hypotenuse(after.east - before.east, after.north - before.north);
  const errorM = (VELOCITY_ERROR_MPS + changeMps / 2) * seconds;
  const { x, y } = start.point;
  return {
    point: { x: Math.round(x + eastM / metresPerX(y)), y: Math.round(y + northM / METRES_PER_Y) },
    varianceM2: start.varianceM2 + errorM ** 2,
  };
}

function scaled({ east, north }: Vector, factor: number): Vector {
  return { east: east * factor, north: north * factor };
}

function combine(expected: Estimate, measured: Estimate): Estimate {
  const gain = expected.varianceM2 / (expected.varianceM2 + measured.varianceM2);
  return {
    point: shift(expected.point, expected.point, measured.point, gain),
    varianceM2: expected.varianceM2 * (1 - gain),
  };
}

/** Moves `point` by a share of the way from `from` to `to`. */
function shift(point: GridPoint, from: GridPoint, to: GridPoint, share: number): GridPoint {
  return {
    x: Math.round(point.x + (to.x - from.x) * share),
    y: Math.round(point.y + (to.y - from.y) * share),
  };
}
