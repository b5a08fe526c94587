import { secondsBetween, type GpsFix } from '../samples/samples.ts';
import { degreesBetween, metresBetween } from './position.ts';
import { metresOutOfReach, withPaces, type PacedFix } from './reach.ts';
import { splitWhere } from './splitWhere.ts';
import { isGap, WORST_ACCURACY_M } from './trackPoint.ts';

const HALF_LAP_DEG = 180;
/** On a road, the heading wavers both ways. */
const CIRCLING_SHARE = 0.9;
/** A roundabout or the loop of a junction takes fewer, at one a second. */
const LEAST_CIRCLING_FIXES = 30;

/** Fixes with no gap and no jump between them, which are therefore all true or all false. */
export interface Stretch {
  fixes: GpsFix[];
  start: PacedFix;
  end: PacedFix;
  /** The time in which it gets further from its start than it has been. */
  headwaySec: number;
}

export function stretchesOf(fixes: GpsFix[]): Stretch[] {
  return splitWhere(withPaces(fixes), (last, next) => metresOutOfReach(last, next) > 0)
    .map((run, index, runs) => (index < runs.length - 1 ? withoutFrozenEnd(run) : run))
    .flatMap((run) => splitWhere(run, (last, next) => isGap(last.fix, next.fix)))
    .map(toStretch);
}

export function totalHeadwaySec(stretches: Stretch[]): number {
  return stretches.reduce((sum, { headwaySec }) => sum + headwaySec, 0);
}

/** Whether it does nothing but go round, as a spoofed position commonly does. */
export function onlyCircles({ fixes }: Stretch): boolean {
  const headings = fixes.map((fix) => fix.headingDeg).filter((heading) => heading !== null);
  if (headings.length < LEAST_CIRCLING_FIXES) return false;
  const turnsDeg = headings.slice(1).map((to, index) => degreesBetween(headings[index], to));
  const totalDeg = turnsDeg.reduce((sum, degrees) => sum + degrees, 0);
  const sameWay = turnsDeg.filter((degrees) => degrees * totalDeg > 0);
  return Math.abs(totalDeg) > HALF_LAP_DEG && sameWay.length > CIRCLING_SHARE * turnsDeg.length;
}

/** Some receivers repeat their last position in a tunnel, and then jump to its other end. */
function withoutFrozenEnd(run: PacedFix[]): PacedFix[] {
  const end = run[run.length - 1].fix;
  const arrival = run.findLastIndex(({ fix }) => metresBetween(fix, end) > WORST_ACCURACY_M) + 1;
  return arrival > 0 ? run.slice(0, arrival + 1) : run;
}

function toStretch(run: PacedFix[]): Stretch {
  const fixes = run.map(({ fix }) => fix);
  return { fixes, start: run[0], end: run[run.length - 1], headwaySec: headwaySecOf(fixes) };
}

function headwaySecOf(fixes: GpsFix[]): number {
  let seconds = 0;
  let furthestM = WORST_ACCURACY_M;
  for (let index = 1; index < fixes.length; index++) {
    const metres = metresBetween(fixes[0], fixes[index]);
    if (metres > furthestM) seconds += secondsBetween(fixes[index - 1], fixes[index]);
    furthestM = Math.max(furthestM, metres);
  }
  return seconds;
}
