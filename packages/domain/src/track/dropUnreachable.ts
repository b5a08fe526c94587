import { secondsBetween, type GpsFix } from '../samples/samples.ts';
import { metresBetween } from './position.ts';
import { couldHaveFlown, metresOutOfReach, withPaces, type PacedFix } from './reach.ts';
import { splitWhere } from './splitWhere.ts';
import { isGap, WORST_ACCURACY_M } from './trackPoint.ts';

/** A receiver that guessed its way through a tunnel puts itself right by up to this much. */
const LONGEST_CORRECTION_M = 600;
/** A jump is taken for such a correction if a second of headway bears out each ten metres of it. */
const CORRECTED_M_PER_SEC = 10;
/** Taxiing gives more headway than this, and half a lap of a spoofer's circle less. */
const LEAST_JOURNEY_SEC = 60;
/** Keeps the time linear where the position jumps again and again. */
const REMEMBERED_ROUTES = 50;

/** Fixes with no gap and no jump between them. */
type Stretch = PacedFix[];

/** Stretches that one vehicle could have covered: the last of them, and the route before it. */
interface Route {
  stretch: Stretch;
  before: Route | null;
  headwaySec: number;
}

/**
 * Where the position jumps further than the vehicle could have gone, one side is false, however
 * well its own fixes agree. A spoofed or jammed position stands, circles or hops about, so the
 * route that makes the most headway is kept. A journey from the first fix to the last outranks it,
 * so that no lie wins by its length. Takes fixes in time order.
 */
export function dropUnreachable(fixes: GpsFix[]): GpsFix[] {
  const [first, ...later] = stretchesOf(withPaces(fixes));
  if (later.length === 0) return fixes;

  const routes: Route[] = [{ stretch: first, before: null, headwaySec: headwaySec(first) }];
  let [best] = routes;
  for (const stretch of later) {
    const route = bestRouteTo(stretch, [routes[0], best, ...routes.slice(-REMEMBERED_ROUTES)]);
    if (route.headwaySec > best.headwaySec) best = route;
    routes.push(route);
  }

  const last = routes[routes.length - 1];
  const isWholeJourney = stretchesOn(last)[0] === first && last.headwaySec >= LEAST_JOURNEY_SEC;
  return stretchesOn(isWholeJourney ? last : best).flatMap((stretch) =>
    stretch.map(({ fix }) => fix),
  );
}

function stretchesOf(fixes: PacedFix[]): Stretch[] {
  return splitWhere(fixes, (last, next) => metresOutOfReach(last, next) > 0)
    .map((run, index, runs) => (index < runs.length - 1 ? withoutFrozenEnd(run) : run))
    .flatMap((run) => splitWhere(run, (last, next) => isGap(last.fix, next.fix)));
}

/** Some receivers repeat their last position in a tunnel, and then jump to its other end. */
function withoutFrozenEnd(run: PacedFix[]): PacedFix[] {
  const end = run[run.length - 1].fix;
  const arrival = run.findLastIndex(({ fix }) => metresBetween(fix, end) > WORST_ACCURACY_M) + 1;
  return arrival > 0 ? run.slice(0, arrival + 1) : run;
}

/** The time in which it gets further from its start than it has been. */
function headwaySec(stretch: Stretch): number {
  let seconds = 0;
  let furthestM = WORST_ACCURACY_M;
  for (let index = 1; index < stretch.length; index++) {
    const metres = metresBetween(stretch[0].fix, stretch[index].fix);
    if (metres > furthestM) seconds += secondsBetween(stretch[index - 1].fix, stretch[index].fix);
    furthestM = Math.max(furthestM, metres);
  }
  return seconds;
}

/** The last of the earlier routes ends just before the stretch. */
function bestRouteTo(stretch: Stretch, earlier: Route[]): Route {
  const ownSec = headwaySec(stretch);
  let best: Route = { stretch, before: null, headwaySec: ownSec };
  for (const before of earlier) {
    const from = before.stretch[before.stretch.length - 1];
    const join = before === earlier.at(-1) ? worthOfFollowingSec : worthOfSkippingSec;
    const totalSec = before.headwaySec + join(from, stretch[0]) + ownSec;
    if (totalSec > best.headwaySec) best = { stretch, before, headwaySec: totalSec };
  }
  return best;
}

/** A plain gap is worth a second, so that no stretch is dropped without a cause. */
function worthOfFollowingSec(from: PacedFix, to: PacedFix): number {
  const jumpM = metresOutOfReach(from, to);
  if (jumpM === 0) return 1;
  if (couldHaveFlown(from, to)) return -LEAST_JOURNEY_SEC;
  return jumpM <= LONGEST_CORRECTION_M ? -jumpM / CORRECTED_M_PER_SEC : -Infinity;
}

function worthOfSkippingSec(from: PacedFix, to: PacedFix): number {
  return metresOutOfReach(from, to) === 0 ? 0 : -Infinity;
}

function stretchesOn(route: Route): Stretch[] {
  const stretches: Stretch[] = [];
  for (let at: Route | null = route; at; at = at.before) stretches.push(at.stretch);
  return stretches.reverse();
}
