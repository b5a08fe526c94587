import type { AccelSeries, Samples } from './samples.ts';

/** Joins a trip's chunks in time order: a reading that arrived late sits in a later chunk. */
export function joinSamples(parts: Samples[]): Samples {
  return {
    gps: parts.flatMap((part) => part.gps).sort(byTime),
    accel: joinAccel(parts.map((part) => part.accel)),
    screen: parts.flatMap((part) => part.screen).sort(byTime),
    activity: parts.flatMap((part) => part.activity).sort(byTime),
  };
}

function byTime(first: { t: number }, second: { t: number }): number {
  return first.t - second.t;
}

function joinAccel(parts: AccelSeries[]): AccelSeries {
  const joined = (name: keyof AccelSeries): number[] =>
    Array<number>().concat(...parts.map((part) => part[name]));
  const times = joined('t');
  const order = times
    .map((_t, index) => index)
    .sort((first, second) => times[first] - times[second]);
  const inOrder = (column: number[]): number[] => order.map((index) => column[index]);
  return {
    t: inOrder(times),
    x: inOrder(joined('x')),
    y: inOrder(joined('y')),
    z: inOrder(joined('z')),
  };
}
