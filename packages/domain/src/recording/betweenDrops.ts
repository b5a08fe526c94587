import { overlapOf } from '../samples/periods.ts';
import { isWithin, type Period } from '../samples/samples.ts';
import { KMH_PER_MPS, SECOND_MS } from '../time/units.ts';
import { metresBetween } from '../track/position.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { periodOf, vehicleRuns } from './movingPeriod.ts';
import type { Run } from './speedRuns.ts';

/** Longer than most red lights. */
const SHORTEST_SEATED_DROP_MS = 90 * SECOND_MS;
/** A vehicle that moves off from further away than this was creeping in a queue. */
const SAME_SPOT_M = 50;
const FASTEST_JOG_KMH = 16;

/** The periods in which the vehicle of a round is on its way, waits in traffic included. */
export function betweenDrops(track: TrackPoint[], walks: Period[]): Period[] {
  const isWalking = ({ t }: TrackPoint): boolean => walks.some((walk) => isWithin(walk, t));

  function isJog({ first, last }: Run): boolean {
    const isSlow = ({ speedMps }: TrackPoint): boolean => speedMps * KMH_PER_MPS < FASTEST_JOG_KMH;
    const isUnseen = last === first + 1;
    return !isUnseen && isWalking(track[last]) && track.slice(first, last + 1).every(isSlow);
  }

  function isDrop(halt: TrackPoint, restart: TrackPoint): boolean {
    if (metresBetween(halt, restart) > SAME_SPOT_M) return false;
    const hasWalk = walks.some((walk) => overlapOf(walk, { startAt: halt.t, endAt: restart.t }));
    return hasWalk || restart.t - halt.t >= SHORTEST_SEATED_DROP_MS;
  }

  const hops: Run[] = [];
  for (const run of vehicleRuns(track).filter((found) => !isJog(found))) {
    const hop = hops.at(-1);
    if (!hop || (run.first > hop.last && isDrop(track[hop.last], track[run.first]))) hops.push(run);
    else hop.last = Math.max(hop.last, run.last);
  }
  // At a brief drop, the roll to a halt and the pulling away can share a second.
  return hops
    .map((hop) => periodOf(track, hop, isWalking))
    .map(({ startAt, endAt }, index, periods) => ({
      startAt,
      endAt: Math.min(endAt, periods.at(index + 1)?.startAt ?? endAt),
    }));
}
