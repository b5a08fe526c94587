import type { Way } from '@fleet/analysis';
import { KMH_PER_MPS } from '@fleet/domain';
import type { Fix } from '../matching/steadyFixes.ts';
import type { RoadNetwork } from '../roads/RoadNetwork.ts';
import { fastestRoadKmh, metresToLine, metresToRoad, NEAR_M } from './nearby.ts';

/** On average, a train's fixes lie within this many times their error of the rails. */
const ON_LINE_ERRORS = 3;
/** A car's position can lean towards a line for minutes, but not by this much more than to its road. */
const CLEARLY_NEARER_M = 20;
/** A smaller difference is within the error of the map. */
const AS_NEAR_M = 5;
/** Hardly a driver keeps this far over a road's limit, and a train beside it often does. */
const ABSURD_EXCESS_KMH = 50;
/** Half a minute's worth, which is more than a passing error. */
const TELLING_FIXES = 30;
/** A ship passes a harbour's mouth within this of its mapped route. */
const FAIRWAY_M = 100;

/** How far a fix is from each kind of way. A railway tunnel plays no part: no fix is made in it. */
interface Sighting {
  fix: Fix;
  roadM: number;
  railsM: number;
  ferryM: number;
  rails: 'railway' | 'car_train';
}

type Verdict = 'rails' | 'road' | 'doubtful';

/**
 * What the phone went along at each fix of a run from one stop to the next. One fix cannot tell a
 * street from the rails beside it, so all of the run's fixes near rails get one verdict.
 */
export function waysOfRun(run: Fix[], network: RoadNetwork): Way[] {
  const sightings = run.map((fix) => sight(fix, network));
  const verdict = railsOrRoad(sightings, network);
  return sightings.map((sighting) => {
    if (isByRails(sighting) && verdict === 'rails') return sighting.rails;
    if (isAfloat(sighting)) return 'ferry';
    if (isByRails(sighting) && verdict === 'doubtful') return 'doubtful';
    return isByRoad(sighting) ? 'road' : 'unmapped';
  });
}

function railsOrRoad(run: Sighting[], network: RoadNetwork): Verdict {
  const byRails = run.filter(isByRails);
  if (byRails.length === 0) return 'road';
  const mean = (of: (sighting: Sighting) => number): number =>
    byRails.reduce((sum, sighting) => sum + of(sighting), 0) / byRails.length;
  const railsM = mean((sighting) => sighting.railsM);
  const nearerM = mean(({ roadM }) => Math.min(roadM, NEAR_M)) - railsM;
  const followed = followedWhereTheyPart(run);

  if (nearerM > AS_NEAR_M && railsM <= ON_LINE_ERRORS * mean(({ fix }) => fix.errorM)) {
    if (nearerM > CLEARLY_NEARER_M || followed === 'rails') return 'rails';
    if (isTooFastForRoad(byRails, network)) return 'rails';
  }
  return nearerM < -AS_NEAR_M || followed === 'road' ? 'road' : 'doubtful';
}

function followedWhereTheyPart(run: Sighting[]): Verdict {
  const lead = run.filter(isByRails).length - run.filter(isByRoad).length;
  if (Math.abs(lead) < TELLING_FIXES) return 'doubtful';
  return lead > 0 ? 'rails' : 'road';
}

function isTooFastForRoad(sightings: Sighting[], network: RoadNetwork): boolean {
  const isAbsurd = ({ fix }: Sighting): boolean =>
    fix.speedMps * KMH_PER_MPS > fastestRoadKmh(fix, network) + ABSURD_EXCESS_KMH;
  return sightings.filter(isByRoad).filter(isAbsurd).length >= TELLING_FIXES;
}

function sight(fix: Fix, network: RoadNetwork): Sighting {
  const roadM = metresToRoad(fix, NEAR_M, network);
  if (network.linesNear(fix.point, FAIRWAY_M).length === 0) {
    return { fix, roadM, railsM: Infinity, ferryM: Infinity, rails: 'railway' };
  }
  const carTrainM = metresToLine('car_train', fix, NEAR_M, network);
  const railsM = Math.min(carTrainM, metresToLine('railway', fix, NEAR_M, network));
  const ferryM = metresToLine('ferry', fix, FAIRWAY_M, network);
  return { fix, roadM, railsM, ferryM, rails: carTrainM <= NEAR_M ? 'car_train' : 'railway' };
}

function isByRails({ railsM }: Sighting): boolean {
  return railsM <= NEAR_M;
}

function isByRoad({ roadM }: Sighting): boolean {
  return roadM <= NEAR_M;
}

function isAfloat({ ferryM, roadM }: Sighting): boolean {
  return ferryM + CLEARLY_NEARER_M < roadM;
}
