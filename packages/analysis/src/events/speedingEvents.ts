import { KMH_PER_MPS, MINUTE_MS, SECOND_MS, speedingIntensity, splitWhere } from '@fleet/domain';
import type { PointOnRoad } from '../context/speedLimit.ts';
import type { FoundEvent } from './foundEvent.ts';

const TOLERATED_SHARE_OF_LIMIT = 1.1;
const SHORTEST_SPEEDING_MS = 10 * SECOND_MS;
/** Between fixes further apart than this, the driver may have slowed down. */
const LONGEST_INTERVAL_MS = 5 * SECOND_MS;
/** A doubtful match is put right within this. A longer stretch of another limit is a real road. */
const LONGEST_DOUBT_MS = MINUTE_MS;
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
  return groupIntoSpells(runs, readings).map((spell) => {
    const { index, t, kmh, limitKmh } = heldPeak(spell.flat());
    return {
      type: 'speeding',
      t: spell[0][0].t,
      durationSec: spell.reduce((sum, run) => sum + durationMs(run), 0) / SECOND_MS,
      intensity: speedingIntensity(kmh, limitKmh),
      peakAt: t,
      peakKmh: kmh,
      limitKmh,
      limitSource: road[index].limit?.source,
      runs: spell.map((run) => [road[run[0].index].point, road[run[run.length - 1].index].point]),
    };
  });
}

function runsOverLimit(readings: Reading[]): Run[] {
  return splitWhere(
    readings.filter(({ kmh, limitKmh }) => isTooFast(kmh, limitKmh)),
    (last, next) => next.index > last.index + 1 || next.t - last.t > LONGEST_INTERVAL_MS,
  );
}

/** A tunnel or a doubtful limit does not end a spell, and so does not make it cost twice. */
function groupIntoSpells(runs: Run[], readings: Reading[]): Run[][] {
  return splitWhere(runs, (last, next) => {
    const { index, limitKmh } = last[last.length - 1];
    const between = readings.slice(index + 1, next[0].index);
    const isBrief = between.length === 0 || durationMs(between) <= LONGEST_DOUBT_MS;
    return !isBrief || between.some(({ kmh }) => !isTooFast(kmh, limitKmh));
  });
}

function isTooFast(kmh: number, limitKmh: number): boolean {
  return kmh > limitKmh * TOLERATED_SHARE_OF_LIMIT;
}

function durationMs(readings: Reading[]): number {
  return readings[readings.length - 1].t - readings[0].t;
}

function heldPeak(readings: Reading[]): Reading {
  const excess = ({ kmh, limitKmh }: Reading): number => kmh / limitKmh;
  return readings
    .slice(PEAK_FIXES - 1)
    .map((_reading, start) => readings.slice(start, start + PEAK_FIXES))
    .map((held) => held.reduce((least, next) => (excess(next) < excess(least) ? next : least)))
    .reduce((most, next) => (excess(next) > excess(most) ? next : most));
}
