import { metresOutOfReach } from './reach.ts';
import type { Stretch } from './stretches.ts';
import { flightTestFor, type FlightTest } from './unseenFlight.ts';

/** A receiver that guessed its way through a tunnel puts itself right by up to this much. */
const LONGEST_CORRECTION_M = 600;
/** A jump is taken for such a correction if a second of headway bears out each ten metres of it. */
const CORRECTED_M_PER_SEC = 10;
/** Taxiing gives more headway than this, and a position that hops about less. */
const LEAST_JOURNEY_SEC = 60;
/** Headway that the accelerometer bears out is worth this many times as much. */
const FELT_WEIGHT = 10;
/** Keeps the time linear where the position jumps again and again. */
const REMEMBERED_ROUTES = 50;

/** Stretches that one vehicle could have covered: the last of them, and the route before it. */
interface Route {
  stretch: Stretch;
  before: Route | null;
  /** The headway that speaks for it, less the cost of its jumps. */
  worthSec: number;
}

/**
 * Of the stretches, those that one vehicle could have covered with the most headway. A journey from
 * the first to the last outranks any other, so that no lie in its middle wins by its length.
 */
export function likeliestRoute(stretches: Stretch[], felt: Set<Stretch>): Stretch[] {
  const couldHaveFlown = flightTestFor(stretches);
  // The best route that ends with each stretch so far, and the best of them all.
  const routes: Route[] = [];
  let best: Route | null = null;
  for (const stretch of stretches) {
    const ownSec = stretch.headwaySec * (felt.has(stretch) ? FELT_WEIGHT : 1);
    const earlier: Route[] = best ? [routes[0], best, ...routes.slice(-REMEMBERED_ROUTES)] : [];
    const continued = earlier.map((before): Route => {
      const costSec =
        before === routes.at(-1)
          ? costOfFollowingSec(before.stretch, stretch, couldHaveFlown)
          : costOfSkippingSec(before.stretch, stretch);
      return { stretch, before, worthSec: before.worthSec - costSec + ownSec };
    });
    const route = continued.reduce(better, { stretch, before: null, worthSec: ownSec });
    routes.push(route);
    best = better(best ?? route, route);
  }

  const last = routes[routes.length - 1];
  const isWhole = stretchesOn(last)[0] === stretches[0] && last.worthSec >= LEAST_JOURNEY_SEC;
  return stretchesOn(isWhole ? last : best);
}

function better(first: Route, second: Route): Route {
  return second.worthSec > first.worthSec ? second : first;
}

/** A plain gap earns a second, so that no stretch is dropped without a cause. */
function costOfFollowingSec(from: Stretch, to: Stretch, couldHaveFlown: FlightTest): number {
  const jumpM = metresOutOfReach(from.end, to.start);
  if (jumpM === 0) return -1;
  if (jumpM <= LONGEST_CORRECTION_M) return jumpM / CORRECTED_M_PER_SEC;
  return couldHaveFlown(from.end, to.start) ? LEAST_JOURNEY_SEC : Infinity;
}

function costOfSkippingSec(from: Stretch, to: Stretch): number {
  return metresOutOfReach(from.end, to.start) === 0 ? 0 : Infinity;
}

function stretchesOn(route: Route | null): Stretch[] {
  const stretches: Stretch[] = [];
  for (let at = route; at; at = at.before) stretches.push(at.stretch);
  return stretches.reverse();
}
