import { KMH_PER_MPS } from '@fleet/domain';
import { mappedKmh } from '../limits/limitAt.ts';
import { gridDistanceM } from '../roads/grid.ts';
import type { RoadNetwork } from '../roads/RoadNetwork.ts';
import type { Edge } from '../roads/RoadTile.ts';
import { placesOn, type Place } from './placesOn.ts';
import { searchByStretch } from './searchByStretch.ts';
import { pointsOf, type Fix } from './steadyFixes.ts';

// A cost is a negative log-likelihood: one that is 1 higher is e times less likely.

/** For each fix on no mapped road. */
const OFF_ROAD_COST = 6;
/** For leaving the mapped roads, and again for joining them. */
const LEAVE_COST = 8;
/** Between roads that do not join, since the map may lack the link. */
const JUMP_COST = 2 * LEAVE_COST;
const TURN_ROUND_COST = 3;
/** For a heading at right angles to the road. */
const CROSSWISE_COST = 10;
/** For each metre by which the way by road differs from the straight line between two fixes. */
const DETOUR_COST_PER_M = 0.25;
/** Real traffic often runs this far over a road's speed. More hints at another road. */
const COMMON_SPEED_RATIO = 1.3;
/** Kept under the off-road cost, so that wild speeding squarely on a road stays on it. */
const MAX_SPEED_COST = 4.5;
/** A place that costs this much is no candidate. */
const MAX_PLACE_COST = OFF_ROAD_COST + LEAVE_COST;
/** Below this, the heading alone costs too much. */
const LEAST_ALIGNMENT = 1 - MAX_PLACE_COST / CROSSWISE_COST;

const MAX_SEARCH_RADIUS_M = 60;
/** A longer detour between two fixes is not looked for. */
const MAX_DETOUR_M = 20;
/** Across a longer gap, such as a tunnel, the route is picked up afresh. */
const MAX_FOLLOWED_GAP_M = 400;

/** The cheapest route that ends at one place. A null place is off the mapped roads. */
interface Route {
  place: Place | null;
  cost: number;
  before: Route | null;
}

/**
 * The place of each fix on a road, or null off the mapped roads. It finds the likeliest route for
 * the whole trip by the Viterbi algorithm, from distance, heading, speed and how the roads join.
 */
export function matchRoute(fixes: Fix[], network: RoadNetwork): (Place | null)[] {
  const edgesByFix = searchByStretch(fixes, (stretch) => {
    const radiusM = stretch.reduce((widestM, fix) => Math.max(widestM, searchRadiusM(fix)), 0);
    return network.edgesNear(pointsOf(stretch), radiusM);
  });
  let routes: Route[] = [];
  fixes.forEach((fix, index) => {
    const stepM = index === 0 ? Infinity : gridDistanceM(fixes[index - 1].point, fix.point);
    routes = cheapestFirst(extendRoutes(routes, fix, edgesByFix[index], stepM, network));
  });

  const places: (Place | null)[] = [];
  for (let route = routes.at(0) ?? null; route; route = route.before) places.push(route.place);
  return places.reverse();
}

/** A road further off would cost more than being on none. */
function searchRadiusM({ errorM }: Fix): number {
  return Math.min(errorM * Math.sqrt(2 * OFF_ROAD_COST), MAX_SEARCH_RADIUS_M);
}

/** The first of the routes is the cheapest. */
function extendRoutes(
  routes: Route[],
  fix: Fix,
  edges: Edge[],
  stepM: number,
  network: RoadNetwork,
): Route[] {
  function cheapestRouteTo(place: Place | null, ownCost: number): Route {
    if (stepM > MAX_FOLLOWED_GAP_M) return { place, cost: ownCost, before: routes.at(0) ?? null };

    let before = routes[0];
    let leastCost = Infinity;
    for (const route of routes) {
      const costToBeat = leastCost - route.cost;
      if (costToBeat <= 0) continue;
      const cost = route.cost + stepCost(route.place, place, stepM, costToBeat, network);
      if (cost < leastCost) [before, leastCost] = [route, cost];
    }
    return { place, cost: leastCost + ownCost, before };
  }

  const search = { radiusM: searchRadiusM(fix), leastAlignment: LEAST_ALIGNMENT };
  const extended = [cheapestRouteTo(null, OFF_ROAD_COST)];
  for (const place of placesOn(edges, fix, search)) {
    // If that road goes on, its next edge is the better place.
    if (place.beyondM > fix.errorM) continue;
    const cost = placeCost(place, fix);
    if (cost < MAX_PLACE_COST) extended.push(cheapestRouteTo(place, cost));
  }
  return extended;
}

/** The cheapest, and then the others that it could not overtake by jumping. */
function cheapestFirst(routes: Route[]): Route[] {
  const cheapest = routes.reduce((least, route) => (route.cost < least.cost ? route : least));
  const kept = [cheapest];
  for (const route of routes) {
    if (route !== cheapest && route.cost < cheapest.cost + JUMP_COST) kept.push(route);
  }
  return kept;
}

function placeCost({ edge, awayM, alignment }: Place, fix: Fix): number {
  const roadKmh = mappedKmh(edge.limits) ?? edge.roadClass.usualKmh;
  const speedRatio = (fix.speedMps * KMH_PER_MPS) / roadKmh;
  const excess = Math.min(Math.max(speedRatio - COMMON_SPEED_RATIO, 0), 1);
  return (awayM / fix.errorM) ** 2 / 2 + (1 - alignment) * CROSSWISE_COST + excess * MAX_SPEED_COST;
}

/** A way by road is not looked for once it would cost more than `costToBeat`. */
function stepCost(
  from: Place | null,
  to: Place | null,
  stepM: number,
  costToBeat: number,
  network: RoadNetwork,
): number {
  if (!from || !to) return from === to ? 0 : LEAVE_COST;
  const withinM = stepM + Math.min(MAX_DETOUR_M, costToBeat / DETOUR_COST_PER_M);
  const detourM = Math.abs(metresByRoad(from, to, withinM, network) - stepM);
  const turnCost = to.edge.to === from.edge.from ? TURN_ROUND_COST : 0;
  return Math.min(detourM * DETOUR_COST_PER_M + turnCost, JUMP_COST);
}

function metresByRoad(from: Place, to: Place, withinM: number, network: RoadNetwork): number {
  if (from.edge === to.edge) return to.alongM - from.alongM;
  const onOwnEdgesM = from.edge.lengthM - from.alongM + to.alongM;
  return onOwnEdgesM + network.metresBetween(from.edge.to, to.edge.from, withinM - onOwnEdgesM);
}
