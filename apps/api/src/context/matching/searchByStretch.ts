import { gridDistanceM } from '../roads/grid.ts';
import type { Fix } from './steadyFixes.ts';

const STRETCH_M = 60;

/**
 * Fixes that are close together have much the same ways around them. This searches once for each
 * short stretch of them, and gives each fix what was found for its stretch.
 */
export function searchByStretch<Found>(fixes: Fix[], search: (stretch: Fix[]) => Found): Found[] {
  const foundByFix: Found[] = [];
  for (const stretch of stretchesOf(fixes)) {
    const found = search(stretch);
    stretch.forEach(() => foundByFix.push(found));
  }
  return foundByFix;
}

function stretchesOf(fixes: Fix[]): Fix[][] {
  const stretches: Fix[][] = [];
  for (const fix of fixes) {
    const stretch = stretches.at(-1);
    if (stretch && gridDistanceM(stretch[0].point, fix.point) <= STRETCH_M) stretch.push(fix);
    else stretches.push([fix]);
  }
  return stretches;
}
