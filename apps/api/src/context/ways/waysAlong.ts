import type { Way } from '@fleet/analysis';
import { isGap, splitWhere, WALKING_MPS, type TrackPoint } from '@fleet/domain';
import { steadyFixes } from '../matching/steadyFixes.ts';
import type { RoadSource } from '../roads/RoadNetwork.ts';
import { waysOfRun } from './waysOfRun.ts';
import { TERMINAL_M, wayThroughGap, type FixOnWay } from './wayThroughGap.ts';

/** Faster than anyone runs for a train. */
const DRIVING_MPS = 5;

/** What the phone went along from each point to the next. */
export async function waysAlong(track: TrackPoint[], roads: RoadSource): Promise<Way[]> {
  const steady = steadyFixes(track);
  const points = steady.map(({ point }) => point);
  const network = await roads.networkAround(points, TERMINAL_M);
  const fixes = splitWhere(steady, (_last, next) => next.speedMps < WALKING_MPS)
    .flatMap((run) => waysOfRun(run, network))
    .map((way, index) => ({ ...steady[index], way }));

  const trip = { network, roads, isSeenDriving: isSeenDriving(fixes) };
  const ways: Way[] = [];
  for (const [index, fix] of fixes.entries()) {
    const next = fixes.at(index + 1);
    ways.push(next && isGap(fix, next) ? await wayThroughGap([fix, next], trip) : fix.way);
  }
  return ways;
}

/** Whether satellites saw the phone travel more by road than by rail. */
function isSeenDriving(fixes: FixOnWay[]): boolean {
  const travelling = fixes.filter(({ direction, speedMps }) => direction && speedMps > DRIVING_MPS);
  const countOn = (way: Way): number => travelling.filter((fix) => fix.way === way).length;
  return countOn('road') > countOn('railway');
}
