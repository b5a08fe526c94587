import { possibleFixes } from '../samples/possibleFixes.ts';
import { byTime, type GpsFix } from '../samples/samples.ts';
import { dropNetworkFixes } from './dropNetworkFixes.ts';
import { dropStrays } from './dropStrays.ts';
import { dropUnreachable, type Witness } from './dropUnreachable.ts';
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

const NO_WITNESS: Witness = () => false;

export type FixFault = (typeof FILTERS)[number]['fault'];

export interface DroppedFixes {
  fixes: GpsFix[];
  faults: FixFault[];
}

/** The fixes that can be trusted, in time order, each with a speed. Takes them in any order. */
export function cleanTrack(fixes: GpsFix[], isFelt = NO_WITNESS): TrackPoint[] {
  return fillSpeeds(FILTERS.reduce((kept, { filter }) => filter(kept, isFelt), inTimeOrder(fixes)));
}

/** Each unbroken run of fixes that `cleanTrack` drops, and why. */
export function droppedFixes(fixes: GpsFix[], isFelt = NO_WITNESS): DroppedFixes[] {
  const all = inTimeOrder(fixes);
  const faultAt = new Map<number, FixFault>();
  let kept = all;
  for (const { fault, filter } of FILTERS) {
    for (const fix of kept) faultAt.set(fix.t, fault);
    kept = filter(kept, isFelt);
    for (const fix of kept) faultAt.delete(fix.t);
  }
  return splitWhere(all, (last, next) => faultAt.has(last.t) !== faultAt.has(next.t))
    .map((run) => ({
      fixes: run,
      faults: [...new Set(run.flatMap((fix) => faultAt.get(fix.t) ?? []))],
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
