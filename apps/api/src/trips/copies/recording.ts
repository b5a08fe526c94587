import type { LeftOutStretch } from '@fleet/analysis';
import type { Period } from '@fleet/domain';
import type { DriversChoice, Waypoint } from '../../platform/db/tables/trips.ts';
import { timeTogether } from './timeTogether.ts';
import { metresOutside } from './waypoints.ts';

/** Less than this is no more than two phones differ by in noticing the same start and end. */
export const LEAST_STRETCH_M = 300;

/** A trip, or what is remembered of a deleted one. */
export interface Recording {
  id: string;
  waypoints: Waypoint[];
  choice: DriversChoice | 'deleted' | null;
  /** Higher for a choice that overrules another. */
  choiceRank: number;
  /** False before its first analysis, and after a failed one. */
  canCount: boolean;
  /** What it leaves out for good, once its samples are gone. */
  fixedLeftOut?: LeftOutStretch[];
  /** Those that were seen to be elsewhere, while its places were still known. */
  unrelatedIds?: string[];
}

/** A stretch of one recording that another has too, with the driver's choice for that other. */
export type SharedStretch = Period & Pick<Recording, 'choice'>;

export function sharedWith(recording: Recording, others: Recording[]): SharedStretch[] {
  return others.flatMap(({ waypoints, choice, unrelatedIds = [] }) => {
    if (unrelatedIds.includes(recording.id)) return [];
    const period = timeTogether(recording.waypoints, waypoints);
    return period ? [{ ...period, choice }] : [];
  });
}

export function liesWithin(
  { waypoints }: Recording,
  stretches: Period[],
  slackM = LEAST_STRETCH_M,
): boolean {
  return stretches.length > 0 && metresOutside(waypoints, stretches) < slackM;
}
