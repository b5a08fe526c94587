import { pickRows } from './pickRows.ts';
import { byTime, type AccelSeries, type Samples } from './samples.ts';

/** Joins a trip's chunks in time order: a reading that arrived late sits in a later chunk. */
export function joinSamples(parts: Samples[]): Samples {
  return {
    gps: concat(parts.map((part) => part.gps)).sort(byTime),
    accel: joinAccel(parts.map((part) => part.accel)),
    screen: concat(parts.map((part) => part.screen)).sort(byTime),
    activity: concat(parts.map((part) => part.activity)).sort(byTime),
  };
}

function joinAccel(parts: AccelSeries[]): AccelSeries {
  const column = (name: keyof AccelSeries): number[] => concat(parts.map((part) => part[name]));
  const times = column('t');
  const joined = { t: times, x: column('x'), y: column('y'), z: column('z') };
  if (isInOrder(times)) return joined;
  const rows = [...times.keys()].sort((first, second) => times[first] - times[second]);
  return pickRows(joined, rows);
}

function isInOrder(times: number[]): boolean {
  for (let row = 1; row < times.length; row++) {
    if (times[row] < times[row - 1]) return false;
  }
  return true;
}

/** Many times faster than `flat` on long lists. */
function concat<Item>(lists: Item[][]): Item[] {
  return Array<Item>().concat(...lists);
}
