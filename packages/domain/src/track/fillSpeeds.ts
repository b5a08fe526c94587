import { TOP_SPEED_MPS } from '../samples/possibleFixes.ts';
import { secondsBetween, type GpsFix } from '../samples/samples.ts';
import { SECOND_MS } from '../time/units.ts';
import { lengthM, metresBetween, offsetMetres, RADIANS_PER_DEGREE } from './position.ts';
import { paceMps } from './reach.ts';
import { isGap, USUAL_ACCURACY_M, type KeptFix, type TrackPoint } from './trackPoint.ts';

/** Two fixes to each side at one a second: enough for a slow vehicle to outrun their error. */
const REACH_MS = 1.5 * SECOND_MS;
/** Bounds the search where fixes come faster than any receiver makes them. */
const REACH_FIXES = 50;
/** Enough fixes to each side to show how widely the positions scatter. */
const SCATTER_FIXES = 5;
/** Within a few seconds a position drifts this many times as far as it jitters. */
const SCATTER_MARGIN = 3;

/** Takes speed and heading from the positions where the receiver gave none, or a false zero. */
export function fillSpeeds(fixes: KeptFix[]): TrackPoint[] {
  const scattersM = fixes.map((_fix, index) => scatterM(fixes, index));
  return fixes.map((fix, index) => {
    const reported = asReported(fix);
    if (reported.speedMps > 0) return reported;

    const before = neighbour(fixes, index, -1);
    const after = neighbour(fixes, index, 1);
    const errorM = Math.max(
      ...[before, fix, after].map(({ accuracyM }) => accuracyM ?? USUAL_ACCURACY_M),
      ...scattersM.slice(Math.max(0, index - SCATTER_FIXES), index + SCATTER_FIXES + 1),
    );
    const isPassingThrough = [before, after].every(
      (other) => other === fix || metresBetween(fix, other) > errorM,
    );
    if (fix.speedMps === 0 && !isPassingThrough) return reported;
    return { ...reported, ...velocityBetween(before, after, errorM), isSpeedMeasured: false };
  });
}

function asReported(fix: KeptFix): TrackPoint {
  const { t, lat, lon, headingDeg, accuracyM, isDoubted } = fix;
  const speedMps = fix.speedMps ?? 0;
  return { t, lat, lon, speedMps, isSpeedMeasured: true, headingDeg, accuracyM, isDoubted };
}

function neighbour(fixes: GpsFix[], index: number, direction: 1 | -1): GpsFix {
  let found = fixes[index];
  for (let count = 1; count <= REACH_FIXES; count++) {
    found = fixes[index + direction * count] ?? found;
    if (Math.abs(found.t - fixes[index].t) >= REACH_MS) break;
  }
  return found;
}

/**
 * The error that a fix shows by lying off the line of its neighbours. Positions can scatter far more
 * than their stated accuracy, while a vehicle holds its course from one second to the next.
 */
function scatterM(fixes: GpsFix[], index: number): number {
  const [before, fix, after] = [fixes[index - 1], fixes[index], fixes[index + 1]];
  if (!before || !after || isGap(before, after)) return 0;
  const share = secondsBetween(before, fix) / secondsBetween(before, after);
  const [part, whole] = [offsetMetres(before, fix), offsetMetres(before, after)];
  return SCATTER_MARGIN * lengthM(part.east - share * whole.east, part.north - share * whole.north);
}

function velocityBetween(
  from: GpsFix,
  to: GpsFix,
  errorM: number,
): Pick<TrackPoint, 'speedMps' | 'headingDeg'> {
  const speedMps = paceMps(from, to);
  if (metresBetween(from, to) <= errorM || speedMps > TOP_SPEED_MPS)
    return { speedMps: 0, headingDeg: null };
  const { east, north } = offsetMetres(from, to);
  return { speedMps, headingDeg: (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360 };
}
