import { KMH_PER_MPS, SECOND_MS, speedingIntensity } from '@fleet/domain';
import type { PointOnRoad } from '../context/speedLimit.ts';
import type { FoundEvent } from './foundEvent.ts';

const TOLERATED_SHARE_OF_LIMIT = 1.1;
const SHORTEST_SPEEDING_MS = 10 * SECOND_MS;
/** Between fixes further apart than this, the driver may have slowed down. */
const LONGEST_INTERVAL_MS = 5 * SECOND_MS;
/** The peak must hold for this many fixes, so that one matched to the wrong road cannot set it. */
const PEAK_FIXES = 3;

interface Reading {
  index: number;
  t: number;
  kmh: number;
  limitKmh: number;
}

/** Readings over the limit, one straight after another. */
type Run = Reading[];

export function speedingEvents(road: PointOnRoad[]): FoundEvent[] {
  const readings = road.map(({ point, limit }, index) => ({
    index,
    t: point.t,
    kmh: point.speedMps * KMH_PER_MPS,
    limitKmh: limit?.kmh ?? Infinity,
  }));
  const runs = runsOverLimit(readings).filter((run) => durationMs(run) >= SHORTEST_SPEEDING_MS);
  return groupUntilSlowing(runs, readings).map((spell) => {
    const { t, kmh, limitKmh } = heldPeak(spell.flat());
    return {
      type: 'speeding',
      t: spell[0][0].t,
      durationSec: spell.reduce((sum, run) => sum + durationMs(run), 0) / SECOND_MS,
      intensity: speedingIntensity(kmh, limitKmh),
      peakAt: t,
      peakKmh: kmh,
      limitKmh,
    };
  });
}

function runsOverLimit(readings: Reading[]): Run[] {
  return groupNeighbours(
    readings.filter(({ kmh, limitKmh }) => isTooFast(kmh, limitKmh)),
    (last, next) => next.index === last.index + 1 && next.t - last.t <= LONGEST_INTERVAL_MS,
  );
}

/** Only slowing down ends a spell, so a tunnel or a doubtful limit does not make it cost twice. */
function groupUntilSlowing(runs: Run[], readings: Reading[]): Run[][] {
  return groupNeighbours(runs, (last, next) => {
    const { index, limitKmh } = last[last.length - 1];
    return readings.slice(index, next[0].index).every(({ kmh }) => isTooFast(kmh, limitKmh));
  });
}

function groupNeighbours<Item>(
  items: Item[],
  belong: (last: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && belong(items[index - 1], item)) groups[groups.length - 1].push(item);
    else groups.push([item]);
  });
  return groups;
}

function isTooFast(kmh: number, limitKmh: number): boolean {
  return kmh > limitKmh * TOLERATED_SHARE_OF_LIMIT;
}

function durationMs(run: Run): number {
  return run[run.length - 1].t - run[0].t;
}

function heldPeak(readings: Reading[]): Reading {
  const excess = ({ kmh, limitKmh }: Reading): number => kmh / limitKmh;
  return readings
    .slice(PEAK_FIXES - 1)
    .map((_reading, start) => readings.slice(start, start + PEAK_FIXES))
    .map((held) => held.reduce((least, next) => (excess(next) < excess(least) ? next : least)))
    .reduce((most, next) => (excess(next) > excess(most) ? next : most));
}
