import { possibleFixes } from '../samples/possibleFixes.ts';
import { byTime, type GpsFix } from '../samples/samples.ts';
import { dropNetworkFixes } from './dropNetworkFixes.ts';
import { dropStrays } from './dropStrays.ts';
import { dropUnreachable } from './dropUnreachable.ts';
import { fillSpeeds } from './fillSpeeds.ts';
import { splitWhere } from './splitWhere.ts';
import { WORST_ACCURACY_M, type TrackPoint } from './trackPoint.ts';

/** Each takes the fixes that those before it have kept. */
const FILTERS = [
  { fault: 'inaccurate', filter: dropInaccurate },
  { fault: 'stray', filter: dropStrays },
  { fault: 'network', filter: dropNetworkFixes },
  { fault: 'unreachable', filter: dropUnreachable },
] as const;

export type FixFault = (typeof FILTERS)[number]['fault'];

export interface DroppedFixes {
  fixes: GpsFix[];
  faults: FixFault[];
}

/** The fixes that can be trusted, in time order, each with a speed. Takes them in any order. */
export function cleanTrack(fixes: GpsFix[]): TrackPoint[] {
  return fillSpeeds(FILTERS.reduce((kept, { filter }) => filter(kept), inTimeOrder(fixes)));
}

/** Each unbroken run of fixes that `cleanTrack` drops, and why. */
export function droppedFixes(fixes: GpsFix[]): DroppedFixes[] {
  const all = inTimeOrder(fixes);
  const faultOf = new Map<GpsFix, FixFault>();
  let kept = all;
  for (const { fault, filter } of FILTERS) {
    for (const fix of kept) faultOf.set(fix, fault);
    kept = filter(kept);
    for (const fix of kept) faultOf.delete(fix);
  }
  return splitWhere(all, (last, next) => faultOf.has(last) !== faultOf.has(next))
    .map((run) => ({
      fixes: run,
      faults: [...new Set(run.flatMap((fix) => faultOf.get(fix) ?? []))],
    }))
    .filter(({ faults }) => faults.length > 0);
}

function inTimeOrder(fixes: GpsFix[]): GpsFix[] {
  return possibleFixes(fixes)
    .sort(byTime)
    .filter((fix, index, sorted) => index === 0 || fix.t > sorted[index - 1].t);
}

function dropInaccurate(fixes: GpsFix[]): GpsFix[] {
  return fixes.filter((fix) => (fix.accuracyM ?? 0) <= WORST_ACCURACY_M);
}
