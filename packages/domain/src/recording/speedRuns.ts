import { KMH_PER_MPS } from '../time/units.ts';
import type { TrackPoint } from '../track/trackPoint.ts';

/** Positions in a track, both included. */
export interface Run {
  first: number;
  last: number;
}

/** The stretches in which the track stays above a speed for at least a time. */
export function speedRuns(track: TrackPoint[], held: { kmh: number; forMs: number }): Run[] {
  const runs: Run[] = [];
  track.forEach((point, index) => {
    if (point.speedMps * KMH_PER_MPS < held.kmh) return;
    const run = runs.at(-1);
    if (run?.last === index - 1) run.last = index;
    else runs.push({ first: index, last: index });
  });
  return runs.filter(({ first, last }) => track[last].t - track[first].t >= held.forMs);
}
