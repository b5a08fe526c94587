import { pickRows } from './pickRows.ts';
import { byTime, type AccelSeries, type Samples } from './samples.ts';

/** Joins a trip's chunks in time order: a reading that arrived late sits in a later chunk. */
export function joinSamples(parts: Samples[]): Samples {
  return {
    gps: parts.flatMap((part) => part.gps).sort(byTime),
    accel: joinAccel(parts.map((part) => part.accel)),
    screen: parts.flatMap((part) => part.screen).sort(byTime),
    activity: parts.flatMap((part) => part.activity).sort(byTime),
  };
}

function joinAccel(parts: AccelSeries[]): AccelSeries {
  // `flatMap` takes many times as long over columns of this length.
  const column = (name: keyof AccelSeries): number[] =>
    Array<number>().concat(...parts.map((part) => part[name]));
  return inTimeOrder({ t: column('t'), x: column('x'), y: column('y'), z: column('z') });
}

function inTimeOrder(accel: AccelSeries): AccelSeries {
  const { t } = accel;
  if (isAscending(t)) return accel;
  const rows = [...t.keys()].sort((first, second) => t[first] - t[second]);
  return pickRows(accel, rows);
}

function isAscending(times: number[]): boolean {
  for (let row = 1; row < times.length; row++) if (times[row] < times[row - 1]) return false;
  return true;
}
