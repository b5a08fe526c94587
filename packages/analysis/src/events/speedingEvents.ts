import { KMH_PER_MPS, SECOND_MS, speedingIntensity } from '@fleet/domain';
import type { PointOnRoad } from '../context/speedLimit.ts';
import type { FoundEvent } from './foundEvent.ts';

const TOLERATED_SHARE_OF_LIMIT = 1.1;
const SHORTEST_SPEEDING_MS = 10 * SECOND_MS;
/** Between fixes further apart than this, the driver may have slowed down. */
const LONGEST_INTERVAL_MS = 5 * SECOND_MS;
/** The peak must hold for this many fixes, so that one matched to the wrong road cannot set it. */
const PEAK_FIXES = 3;

interface FastFix {
  t: number;
  kmh: number;
  limitKmh: number;
}

export function speedingEvents(road: PointOnRoad[]): FoundEvent[] {
  return runsOverLimit(road)
    .filter((run) => watchedMs(run) >= SHORTEST_SPEEDING_MS)
    .map((run) => {
      const { kmh, limitKmh } = heldPeak(run);
      return {
        type: 'speeding',
        t: run[0].t,
        durationSec: watchedMs(run) / SECOND_MS,
        intensity: speedingIntensity(kmh, limitKmh),
        peakKmh: kmh,
        limitKmh,
      };
    });
}

/** Only slowing down ends a run, so a tunnel or an unknown limit does not make two events of one. */
function runsOverLimit(road: PointOnRoad[]): FastFix[][] {
  const runs: FastFix[][] = [];
  let wasOver = false;
  for (const { point, limit } of road) {
    if (!limit) continue;
    const kmh = point.speedMps * KMH_PER_MPS;
    const isOver = kmh > limit.kmh * TOLERATED_SHARE_OF_LIMIT;
    if (isOver && !wasOver) runs.push([]);
    if (isOver) runs[runs.length - 1].push({ t: point.t, kmh, limitKmh: limit.kmh });
    wasOver = isOver;
  }
  return runs;
}

function watchedMs(run: FastFix[]): number {
  return run
    .slice(1)
    .map((fix, index) => fix.t - run[index].t)
    .filter((intervalMs) => intervalMs <= LONGEST_INTERVAL_MS)
    .reduce((sum, intervalMs) => sum + intervalMs, 0);
}

function heldPeak(run: FastFix[]): FastFix {
  const excess = (fix: FastFix): number => fix.kmh / fix.limitKmh;
  return run
    .slice(PEAK_FIXES - 1)
    .map((_fix, index) => run.slice(index, index + PEAK_FIXES))
    .map((held) => held.reduce((least, fix) => (excess(fix) < excess(least) ? fix : least)))
    .reduce((most, fix) => (excess(fix) > excess(most) ? fix : most));
}
