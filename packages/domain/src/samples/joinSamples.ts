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
  const column = (name: keyof AccelSeries): number[] => parts.flatMap((part) => part[name]);
  const t = column('t');
  const rowsInOrder = [...t.keys()].sort((first, second) => t[first] - t[second]);
  return pickRows({ t, x: column('x'), y: column('y'), z: column('z') }, rowsInOrder);
}
