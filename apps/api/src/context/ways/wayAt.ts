import type { Way } from '@fleet/analysis';
import type { Fix } from '../matching/steadyFixes.ts';
import type { RoadNetwork } from '../roads/RoadNetwork.ts';
import { metresToLine, metresToRoad, NEAR_M } from './nearby.ts';

/** Most fixes on a train lie within this many times their error of the rails. */
const ON_LINE_ERRORS = 2;
/** A line must be this much nearer than any road, since doubt goes to the road. */
const CLEARLY_NEARER_M = 15;
/** A ship passes a harbour's mouth within this of its mapped route. */
const FAIRWAY_M = 100;

/** What the phone is going along. A railway tunnel plays no part: a fix above it was not made in it. */
export function wayAt(fix: Fix, network: RoadNetwork): Way {
  const roadM = metresToRoad(fix, NEAR_M, network);
  const otherwise = roadM <= NEAR_M ? 'road' : 'unmapped';
  if (network.linesNear(fix.point, FAIRWAY_M).length === 0) return otherwise;

  const carTrainM = metresToLine('car_train', fix, NEAR_M, network);
  const railwayM = metresToLine('railway', fix, NEAR_M, network);
  const ferryM = metresToLine('ferry', fix, FAIRWAY_M, network);
  const isFollowed = (lineM: number): boolean =>
    lineM <= ON_LINE_ERRORS * fix.errorM && lineM + CLEARLY_NEARER_M < roadM;

  if (isFollowed(carTrainM)) return 'car_train';
  if (isFollowed(railwayM)) return 'railway';
  if (isFollowed(ferryM) || (ferryM <= FAIRWAY_M && roadM > NEAR_M)) return 'ferry';
  return Math.min(carTrainM, railwayM) < roadM ? 'doubtful' : otherwise;
}
