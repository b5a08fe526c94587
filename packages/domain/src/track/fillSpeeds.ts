import { TOP_SPEED_MPS } from '../samples/possibleFixes.ts';
import { secondsBetween, type GpsFix } from '../samples/samples.ts';
import { SECOND_MS } from '../time/units.ts';
import { metresBetween, offsetMetres, RADIANS_PER_DEGREE } from './position.ts';
import { USUAL_ACCURACY_M, type TrackPoint } from './trackPoint.ts';

/** Two fixes to each side at one a second: enough for a slow vehicle to outrun their error. */
const REACH_MS = 1.5 * SECOND_MS;
/** Bounds the search where fixes come faster than any receiver makes them. */
const REACH_FIXES = 50;

/** Takes speed and heading from the positions where the receiver gave none, or a false zero. */
export function fillSpeeds(fixes: GpsFix[]): TrackPoint[] {
  return fixes.map((fix, index) => {
    const reported = { ...fix, speedMps: fix.speedMps ?? 0, isSpeedMeasured: true };
    if (reported.speedMps > 0) return reported;

    const before = neighbour(fixes, index, -1);
    const after = neighbour(fixes, index, 1);
    const isPassingThrough = [before, after].every(
      (other) => other === fix || hasMoved(fix, other),
    );
    if (fix.speedMps === 0 && !isPassingThrough) return reported;
    return { ...reported, ...velocityBetween(before, after), isSpeedMeasured: false };
  });
}

function neighbour(fixes: GpsFix[], index: number, direction: 1 | -1): GpsFix {
  let found = fixes[index];
  for (let count = 1; count <= REACH_FIXES; count++) {
    found = fixes[index + direction * count] ?? found;
    if (Math.abs(found.t - fixes[index].t) >= REACH_MS) break;
  }
  return found;
}

function hasMoved(from: GpsFix, to: GpsFix): boolean {
  const errorM = Math.max(from.accuracyM ?? USUAL_ACCURACY_M, to.accuracyM ?? USUAL_ACCURACY_M);
  return metresBetween(from, to) > errorM;
}

function velocityBetween(from: GpsFix, to: GpsFix): Pick<TrackPoint, 'speedMps' | 'headingDeg'> {
  const speedMps = metresBetween(from, to) / secondsBetween(from, to);
  if (!hasMoved(from, to) || speedMps > TOP_SPEED_MPS) return { speedMps: 0, headingDeg: null };
  const { east, north } = offsetMetres(from, to);
  return { speedMps, headingDeg: (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360 };
}
