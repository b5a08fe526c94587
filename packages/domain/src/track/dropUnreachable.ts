import type { GpsFix } from '../samples/samples.ts';
import { fillSpeeds } from './fillSpeeds.ts';
import { likeliestRoute } from './likeliestRoute.ts';
import { isDetour } from './position.ts';
import { isHurried, metresOutOfReach } from './reach.ts';
import { splitWhere } from './splitWhere.ts';
import { onlyCircles, stretchesOf, totalHeadwaySec, type Stretch } from './stretches.ts';
import type { KeptFix, TrackPoint } from './trackPoint.ts';

/** With less headway than this, a side is a passing error, and no rival account of the trip. */
const LEAST_RIVAL_SEC = 30;

/** Whether the accelerometer felt the manoeuvres that these points show. */
export type Witness = (points: TrackPoint[]) => boolean;

/**
 * Where the position moves further than the vehicle could have gone, one side is false, however well
 * its own fixes agree. The likeliest route is kept. If another side could as well be the true one,
 * whatever the accelerometer does not bear out is marked as doubted. Takes fixes in time order.
 */
export function dropUnreachable(fixes: GpsFix[], isFelt: Witness): KeptFix[] {
  const stretches = withoutCircles(stretchesOf(fixes));
  if (splitWhere(stretches, disagree).length <= 1) return stretches.flatMap((each) => each.fixes);

  const felt = new Set(
    stretches.filter(
      (each) => each.headwaySec >= LEAST_RIVAL_SEC && isFelt(fillSpeeds(each.fixes)),
    ),
  );
  const route = withoutExcursions(likeliestRoute(stretches, felt), felt);
  const isContested = hasRivalSides(route, stretches);
  return route.flatMap((stretch) =>
    isContested && !felt.has(stretch)
      ? stretch.fixes.map((fix) => ({ ...fix, isDoubted: true }))
      : stretch.fixes,
  );
}

/** Circling is false where the trip holds anything else, however long the silence around it. */
function withoutCircles(stretches: Stretch[]): Stretch[] {
  const others = stretches.filter((stretch) => !onlyCircles(stretch));
  return others.length > 0 ? others : stretches;
}

function disagree(last: Stretch, next: Stretch): boolean {
  return metresOutOfReach(last.end, next.start) > 0 || isHurried(last.end, next.start);
}

function sidesOf(route: Stretch[]): Stretch[][] {
  return splitWhere(route, (last, next) => isHurried(last.end, next.start));
}

/** Nobody races far out of their way in one silence, and back in the next. */
function withoutExcursions(route: Stretch[], felt: Set<Stretch>): Stretch[] {
  return sidesOf(route).flatMap((side, index, sides) => {
    const [before, after] = [sides[index - 1]?.at(-1), sides[index + 1]?.at(0)];
    if (!before || !after || side.some((stretch) => felt.has(stretch))) return side;
    const by = side.flatMap(({ fixes }) => fixes);
    return isDetour(before.end.fix, by, after.start.fix) ? [] : side;
  });
}

function hasRivalSides(route: Stretch[], all: Stretch[]): boolean {
  const kept = new Set(route);
  const sides = [...sidesOf(route), all.filter((stretch) => !kept.has(stretch))];
  return sides.filter((side) => totalHeadwaySec(side) >= LEAST_RIVAL_SEC).length > 1;
}
