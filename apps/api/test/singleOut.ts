import { FLEET_MIN_DRIVERS } from '@fleet/domain';

/** How many times it holds each unknown. */
type Figure = number[];

/**
 * Looks for any way to add and subtract the figures that leaves one to four drivers, and gives
 * those. `owners` names the driver of each unknown.
 */
export function singleOut(figures: Figure[], owners: string[], left: string[] = []): string[] {
  const isInFigures = (unknown: number) => figures.some((figure) => figure[unknown] !== 0);
  const drivers = [...new Set(owners.filter((_owner, unknown) => isInFigures(unknown)))];
  if (drivers.length < FLEET_MIN_DRIVERS) return drivers;

  // The next driver either cancels out, or is one of those who are left.
  const next = drivers.find((driver) => !left.includes(driver));
  const theirs = [...owners.keys()].filter((unknown) => owners[unknown] === next);
  const found = singleOut(theirs.reduce(cancelOut, figures), owners, left);
  if (found.length > 0 || left.length === FLEET_MIN_DRIVERS - 1) return found;
  return singleOut(figures, owners, [...left, next]);
}

/** One step of Gaussian elimination. */
function cancelOut(figures: Figure[], unknown: number): Figure[] {
  const pivot = figures.find((figure) => figure[unknown] !== 0);
  if (!pivot) return figures;
  return figures
    .map((figure) =>
      figure.map((times, at) => times * pivot[unknown] - pivot[at] * figure[unknown]),
    )
    .filter((figure) => figure.some((times) => times !== 0));
}
