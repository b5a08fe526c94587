import type { Sums, TripMeasure } from '../../../platform/db/tables/closedWeeks.ts';
import { addUp, isRare, TRIP_MEASURES } from './measures.ts';
import type { Tally } from './tallyPools.ts';

/** A team's figures, from its own tallies, or the company's, from all of them. */
export function sumTallies(tallies: Tally[]): Sums {
  const counted = new Map(
    TRIP_MEASURES.map((measure) => [measure, new Set(talliesThatCount(measure, tallies))]),
  );
  const allParts = tallies.flatMap((tally) => tally.topics.map((part) => ({ ...part, tally })));
  const sums: Sums = {};
  for (const parts of Map.groupBy(allParts, ({ topic }) => topic.name).values()) {
    const [{ topic }] = parts;
    const held = parts.reduce((count, part) => count + part.held, 0);
    const driven = parts.reduce((count, part) => count + part.driven, 0);
    const holdsEnough = held > 0 && held >= driven * topic.leastShare;
    // A topic that nobody drove in is stored empty, which tells it from one that too few did.
    if (!holdsEnough && driven > 0) continue;
    sums[topic.name] = addUp(topic.measures, (measure) =>
      parts.filter(({ tally }) => counted.get(measure)?.has(tally)).map((part) => part.sums),
    );
  }
  return sums;
}

/** An event must not be rare. */
function talliesThatCount(measure: TripMeasure, tallies: Tally[]): Tally[] {
  const isRareIn = (some: Tally[]): boolean =>
    isRare(some.flatMap(({ driversWith }) => driversWith.get(measure) ?? []));
  if (isRareIn(tallies)) return [];

  // A team in which it is rare has no rate of its own. But the company's rate less the other teams'
  // is the rate of all such teams together, so it must not be rare there either.
  const teams = [...Map.groupBy(tallies, ({ teamId }) => teamId).values()];
  const unrated = teams.filter(isRareIn).flat();
  return isRareIn(unrated) ? tallies.filter((tally) => !unrated.includes(tally)) : tallies;
}
