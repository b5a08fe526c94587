import type { Way } from '@fleet/analysis';
import { isGap, type TrackPoint } from '@fleet/domain';
import { steadyFixes } from '../matching/steadyFixes.ts';
import type { RoadSource } from '../roads/RoadNetwork.ts';
import { wayAt } from './wayAt.ts';
import { TERMINAL_M, wayThroughGap } from './wayThroughGap.ts';

/** What the phone went along from each point to the next. */
export async function waysAlong(track: TrackPoint[], roads: RoadSource): Promise<Way[]> {
  const fixes = steadyFixes(track);
  const points = fixes.map(({ point }) => point);
  const network = await roads.networkAround(points, TERMINAL_M);
  const ways: Way[] = [];
  for (const [index, fix] of fixes.entries()) {
    const next = fixes.at(index + 1);
    if (next && isGap(fix, next)) ways.push(await wayThroughGap([fix, next], network, roads));
    else ways.push(wayAt(fix, network));
  }
  return ways;
}
