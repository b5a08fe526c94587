import { isKnownLimit } from '@fleet/analysis';
import { KMH_PER_MPS, SECOND_MS, type TrackPoint } from '@fleet/domain';
import { NO_LIMIT } from '../limits/countryLimits.ts';
import { limitAt } from '../limits/limitAt.ts';
import type { LimitedVehicle } from '../limits/road.ts';
import type { RoadCache } from '../roads/RoadCache.ts';
import type { Edge } from '../roads/RoadTile.ts';
import { matchRoute, MAX_SEARCH_RADIUS_M } from './matchRoute.ts';
import { placesNear, type Place } from './placesNear.ts';
import { steadyFixes, type Fix } from './steadyFixes.ts';

/** A phone can be this far out for minutes on end, and a sign this far from where it is mapped. */
const DOUBT_RADIUS_M = 50;
/** The cosine of 30°: a road at a wider angle to the heading is not the one being driven. */
const LEAST_ALIGNMENT = 0.866;
/** Both are well short of a speeding event, which takes a tenth over the limit for ten seconds. */
const SUSPECT_SPEED_RATIO = 1.03;
const SUSPECT_MS = 4 * SECOND_MS;

/**
 * The edge whose limit each point is held to, or null off the mapped roads. That is the matched
 * edge, unless the vehicle stays over its limit and a faster road runs the same way close by. No
 * match is trusted to tell a motorway from the slow road beside, above or under it.
 */
export async function governingEdges(
  track: TrackPoint[],
  vehicle: LimitedVehicle,
  roads: RoadCache,
): Promise<(Edge | null)[]> {
  const fixes = steadyFixes(track);
  const points = fixes.map((fix) => fix.point);
  const network = await roads.networkAround(points, Math.max(MAX_SEARCH_RADIUS_M, DOUBT_RADIUS_M));

  const edges = matchRoute(fixes, network);
  const limitsKmh = edges.map(
    (edge, index) => limitAt(track[index], edge?.limits, vehicle)?.kmh ?? NO_LIMIT,
  );
  const alongside = { radiusM: DOUBT_RADIUS_M, leastAlignment: LEAST_ALIGNMENT };
  for (const index of suspectedOfSpeeding(fixes, limitsKmh)) {
    const places = placesNear(fixes[index], alongside, network);
    edges[index] = fasterEdge(places, limitsKmh[index], track[index], vehicle) ?? edges[index];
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
