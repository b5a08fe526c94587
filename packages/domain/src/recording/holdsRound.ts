import { overlapOf } from '../samples/periods.ts';
import type { Period } from '../samples/samples.ts';
import { MINUTE_MS } from '../time/units.ts';
import { pointsIn } from '../track/pointsIn.ts';
import type { TrackPoint } from '../track/trackPoint.ts';
import { totalKm, type Stretch } from './drive.ts';
import { isWalkingPace } from './movingPeriod.ts';
import { meetsMinimum } from './tripMinimum.ts';

/** A phone can report walking at a red light, so GPS must agree. It goes off after five seconds on foot. */
const FEWEST_FIXES_ON_FOOT = 4;
/** Longer than a signal's whole cycle, and more often than level crossings come. */
const SEATED_DROPS = { shortestMs: 2 * MINUTE_MS, fewest: 3 };

/**
 * Whether hops that are too short for a trip end in stops that traffic does not explain. The driver
 * gets out, or waits long and often over most of the way: a jam covers little ground.
 */
export function holdsRound(hops: Stretch[], track: TrackPoint[], walks: Period[]): boolean {
  const shortHops = hops
    .slice(0, -1)
    .map((hop, index) => ({ ...hop, stop: { startAt: hop.endAt, endAt: hops[index + 1].startAt } }))
    .filter((hop) => !meetsMinimum(hop.distanceKm, hop.endAt - hop.startAt));
  if (shortHops.some(({ stop }) => isSpentOnFoot(stop, track, walks))) return true;

  const seated = shortHops.filter(
    ({ stop }) => stop.endAt - stop.startAt > SEATED_DROPS.shortestMs,
  );
  return seated.length >= SEATED_DROPS.fewest && totalKm(seated) > totalKm(hops) / 2;
}

function isSpentOnFoot(stop: Period, track: TrackPoint[], walks: Period[]): boolean {
  const walksInStop = walks.flatMap((walk) => overlapOf(walk, stop) ?? []);
  const fixes = walksInStop.flatMap((walk) => pointsIn(track, walk));
  return fixes.filter(isWalkingPace).length >= FEWEST_FIXES_ON_FOOT;
}
