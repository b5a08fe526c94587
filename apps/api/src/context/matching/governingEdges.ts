import { isKnownLimit } from '@fleet/analysis';
import { KMH_PER_MPS, SECOND_MS, type TrackPoint } from '@fleet/domain';
import { NO_LIMIT } from '../limits/countryLimits.ts';
import { limitAt } from '../limits/limitAt.ts';
import type { LimitedVehicle } from '../limits/road.ts';
import type { Edge } from '../roads/RoadTile.ts';
import type { MatchedTrack } from './matchTrack.ts';
import { placesOn, type Place } from './placesOn.ts';
import { searchByStretch } from './searchByStretch.ts';
import { pointsOf, type Fix } from './steadyFixes.ts';

const ALONGSIDE = {
  /** A phone can be this far out for minutes on end, and a sign this far from where it is mapped. */
  radiusM: 50,
  /** The cosine of 30°: a road at a wider angle to the heading is not the one being driven. */
  leastAlignment: 0.866,
};
/** Both are well short of a speeding event, which takes a tenth over the limit for ten seconds. */
const SUSPECT_SPEED_RATIO = 1.03;
const SUSPECT_MS = 4 * SECOND_MS;

/**
 * The edge whose limit each point is held to, or null off the mapped roads. That is the matched
 * edge, unless the vehicle stays over its limit and a faster road runs the same way close by. No
 * match is trusted to tell a motorway from the slow road beside, above or under it.
 */
export function governingEdges(
  { track, fixes, places, network }: MatchedTrack,
  vehicle: LimitedVehicle,
): (Edge | null)[] {
  const edges = places.map((place) => place?.edge ?? null);
  const limitsKmh = edges.map(
    (edge, index) => limitAt(track[index], edge?.limits, vehicle)?.kmh ?? NO_LIMIT,
  );
  const suspects = suspectedOfSpeeding(fixes, limitsKmh);
  const edgesBySuspect = searchByStretch(
    suspects.map((index) => fixes[index]),
    (stretch) => network.edgesNear(pointsOf(stretch), ALONGSIDE.radiusM),
  );
  for (const [suspect, index] of suspects.entries()) {
    const others = placesOn(edgesBySuspect[suspect], fixes[index], ALONGSIDE);
    edges[index] = fasterEdge(others, limitsKmh[index], track[index], vehicle) ?? edges[index];
  }
  return edges;
}

/** The indexes of the fixes in each lasting run above the limit. */
function suspectedOfSpeeding(fixes: Fix[], limitsKmh: number[]): number[] {
  const runs: number[][] = [];
  fixes.forEach((fix, index) => {
    if (fix.speedMps * KMH_PER_MPS <= limitsKmh[index] * SUSPECT_SPEED_RATIO) return;
    const run = runs.at(-1);
    if (run?.at(-1) === index - 1) run.push(index);
    else runs.push([index]);
  });
  return runs.filter((run) => fixes[run[run.length - 1]].t - fixes[run[0]].t >= SUSPECT_MS).flat();
}

/** A road whose unknown limit may be higher is taken to allow the highest that it could. */
function fasterEdge(
  places: Place[],
  thanKmh: number,
  point: TrackPoint,
  vehicle: LimitedVehicle,
): Edge | null {
  let fastest: Edge | null = null;
  let fastestKmh = thanKmh;
  for (const { edge } of places) {
    const limit = limitAt(point, edge.limits, vehicle);
    if (!isKnownLimit(limit) && !mayAllowMore(edge, thanKmh)) continue;
    const kmh = limit?.kmh ?? NO_LIMIT;
    if (kmh > fastestKmh) [fastest, fastestKmh] = [edge, kmh];
  }
  return fastest;
}

/** A limit that is mapped and still unknown, as under variable signs, may be far above the usual. */
function mayAllowMore({ roadClass, limits }: Edge, thanKmh: number): boolean {
  return limits.isMapped || roadClass.usualKmh > thanKmh;
}
