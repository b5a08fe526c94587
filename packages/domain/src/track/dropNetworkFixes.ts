import type { GpsFix } from '../samples/samples.ts';
import { isDetour, metresBetween } from './position.ts';
import { splitWhere } from './splitWhere.ts';
import { WALKING_MPS, WORST_ACCURACY_M } from './trackPoint.ts';

/** More places in a row than this are a track with few fixes, and no passing error. */
const MOST_PLACES = 4;

/** Fixes with no leap between them. */
type Run = GpsFix[];

/**
 * While satellites give nothing new, as at a red light, a phone may fill in a place from Wi-Fi or a
 * cell tower, whatever accuracy it claims. Such a place shows no movement, and the track leaps out
 * to it and back. Takes fixes in time order.
 */
export function dropNetworkFixes(fixes: GpsFix[]): GpsFix[] {
  const runs = splitWhere(fixes, isLeap);
  const kept = runs.slice(0, 1);
  for (let index = 1; index < runs.length; index++) {
    const ahead = runs.slice(index, index + MOST_PLACES + 1);
    if (!leadsAside(kept[kept.length - 1], ahead)) kept.push(runs[index]);
  }
  return withoutLoneEnds(kept.flat());
}

/** Whether the first few runs ahead are places off the way to the one that follows them. */
function leadsAside(behind: Run, ahead: Run[]): boolean {
  const from = behind[behind.length - 1];
  for (let count = 1; count < ahead.length && showsNoMovement(ahead[count - 1]); count++) {
    const [to] = ahead[count];
    if (ahead.slice(0, count).every((place) => isDetour(from, place, to))) return true;
  }
  return false;
}

/** An end of the track has no way back to show it up, but a vehicle that stands does not leap. */
function withoutLoneEnds(fixes: GpsFix[]): GpsFix[] {
  if (fixes.length < 3) return fixes;
  const isLone = ([end, next, nextButOne]: GpsFix[]): boolean =>
    !claimsToMove(end) && isLeap(end, next) && isStanding(next, nextButOne);
  return fixes.slice(isLone(fixes) ? 1 : 0, isLone(fixes.slice(-3).reverse()) ? -1 : undefined);
}

function isStanding(fix: GpsFix, neighbour: GpsFix): boolean {
  return fix.speedMps !== null && !claimsToMove(fix) && !isLeap(fix, neighbour);
}

function showsNoMovement(run: Run): boolean {
  return run.every((fix) => !claimsToMove(fix) && !isLeap(run[0], fix));
}

function claimsToMove({ speedMps }: GpsFix): boolean {
  return speedMps !== null && speedMps >= WALKING_MPS;
}

function isLeap(from: GpsFix, to: GpsFix): boolean {
  return metresBetween(from, to) > WORST_ACCURACY_M;
}
