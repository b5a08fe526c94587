import type { MatchedTrack } from '../matching/matchTrack.ts';
import type { Place } from '../matching/placesOn.ts';
import { searchByStretch } from '../matching/searchByStretch.ts';
import { pointsOf, type Fix } from '../matching/steadyFixes.ts';
import type { RoadNetwork } from '../roads/RoadNetwork.ts';
import type { LineSegment } from '../roads/RoadTile.ts';
import { LEAST_ALIGNMENT, metresToLine, metresToRoad, NEAR_M } from './nearby.ts';

/** A ship passes a harbour's mouth within this of its mapped route. */
const FAIRWAY_M = 100;

/** How far a fix is from each kind of way. A railway tunnel plays no part: no fix is made in it. */
export interface Sighting {
  fix: Fix;
  roadM: number;
  railsM: number;
  ferryM: number;
  rails: 'railway' | 'car_train';
}

export function sightingsOf({ fixes, places, network }: MatchedTrack): Sighting[] {
  const linesByFix = searchByStretch(fixes, (stretch) =>
    network.linesNear(pointsOf(stretch), FAIRWAY_M),
  );
  return fixes.map((fix, index) => sight(fix, places[index], linesByFix[index], network));
}

function sight(
  fix: Fix,
  matched: Place | null,
  lines: LineSegment[],
  network: RoadNetwork,
): Sighting {
  const carTrainM = metresToLine('car_train', fix, NEAR_M, lines);
  const railsM = Math.min(carTrainM, metresToLine('railway', fix, NEAR_M, lines));
  const ferryM = metresToLine('ferry', fix, FAIRWAY_M, lines);
  // With no line to weigh it against, the matched road does as well as the nearest.
  const isPlainlyOnRoad =
    Math.min(railsM, ferryM) === Infinity && matched && matched.alignment >= LEAST_ALIGNMENT;
  const roadM = isPlainlyOnRoad ? matched.awayM : metresToRoad(fix, NEAR_M, network);
  return { fix, roadM, railsM, ferryM, rails: carTrainM <= NEAR_M ? 'car_train' : 'railway' };
}
