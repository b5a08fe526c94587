import type { Way } from '@fleet/analysis';
import { KMH_PER_MPS } from '@fleet/domain';
import type { RoadNetwork } from '../roads/RoadNetwork.ts';
import { fastestRoadKmh, NEAR_M } from './nearby.ts';
import type { Sighting } from './sightingsOf.ts';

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

type Verdict = 'rails' | 'road' | 'doubtful';

/**
 * What the phone went along at each fix of a run from one stop to the next. One fix cannot tell a
 * street from the rails beside it, so all of the run's fixes near rails get one verdict.
 */
export function waysOfRun(sightings: Sighting[], network: RoadNetwork): Way[] {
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

function isByRails({ railsM }: Sighting): boolean {
  return railsM <= NEAR_M;
}

function isByRoad({ roadM }: Sighting): boolean {
  return roadM <= NEAR_M;
}

function isAfloat({ ferryM, roadM }: Sighting): boolean {
  return ferryM + CLEARLY_NEARER_M < roadM;
}
