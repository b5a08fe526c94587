import type { Way } from '@fleet/analysis';
import { isGap, splitWhere, WALKING_MPS } from '@fleet/domain';
import type { MatchedTrack } from '../matching/matchTrack.ts';
import type { Fix } from '../matching/steadyFixes.ts';
import type { RoadSource } from '../roads/RoadNetwork.ts';
import { sightingsOf } from './sightingsOf.ts';
import { waysOfRun } from './waysOfRun.ts';
import { wayThroughGap, type FixOnWay } from './wayThroughGap.ts';

/** Faster than anyone runs for a train. */
const DRIVING_MPS = 5;

/** What the phone went along from each point to the next. */
export async function waysAlong(matched: MatchedTrack, roads: RoadSource): Promise<Way[]> {
  const { fixes, network } = matched;
  const runs = splitWhere(sightingsOf(matched), (_last, { fix }) => fix.speedMps < WALKING_MPS);
  const atFixes = runs.flatMap((run) => waysOfRun(run, network));
  const onWay = (index: number): FixOnWay => ({ ...fixes[index], way: atFixes[index] });

  const trip = { network, roads, isSeenDriving: isSeenDriving(fixes, atFixes) };
  const ways = [...atFixes];
  for (let index = 0; index + 1 < fixes.length; index++) {
    if (!isGap(fixes[index], fixes[index + 1])) continue;
    ways[index] = await wayThroughGap([onWay(index), onWay(index + 1)], trip);
  }
  return ways;
}

/** Whether satellites saw the phone travel more by road than by rail. */
function isSeenDriving(fixes: Fix[], ways: Way[]): boolean {
  const travelled = ways.filter(
    (_way, index) => fixes[index].direction && fixes[index].speedMps > DRIVING_MPS,
  );
  const countOn = (way: Way): number => travelled.filter((each) => each === way).length;
  return countOn('road') > countOn('railway');
}
