import type { LeftOutStretch } from '@fleet/analysis';
import { periodsAround, type ExcludedReason, type Period, type Trip } from '@fleet/domain';
import { byPrecedence } from './byPrecedence.ts';
import {
  LEAST_STRETCH_M,
  liesWithin,
  sharedWith,
  type Recording,
  type SharedStretch,
} from './recording.ts';
import { metresOutside } from './waypoints.ts';

/**
 * One phone can be minutes slower than another to notice a drive. So a driver's choice also takes
 * a recording that goes this much beyond the one they chose for, but none that holds more.
 */
const MOST_BEYOND_CHOICE = { share: 0.3, metres: 5000 };

export type Verdict =
  | { kind: 'deleted' }
  /** Other recordings stand for all of it. */
  | { kind: 'copy'; excludedReason: NonNullable<Trip['excludedReason']> }
  /** It stands for all that it does not leave to others. */
  | { kind: 'original'; excludedReason: ExcludedReason | null; leftOut: LeftOutStretch[] };

/**
 * Gives each stretch to one of the recordings that have it, and a verdict for each id. Takes a
 * driver's recordings in order of arrival.
 */
export function divideDrive(recordings: Recording[]): Record<string, Verdict> {
  const verdicts: Record<string, Verdict> = {};
  const holders: Recording[] = [];
  for (const recording of byPrecedence(recordings)) {
    const { id, choice, canCount } = recording;
    const verdict = judge(
      recording,
      holders.flatMap((holder) => takenBy(holder, recording)),
    );
    const stands = verdict.kind === 'original' && (canCount || isDisowned(recording));
    if (stands || choice === 'deleted') holders.push(recording);
    verdicts[id] = verdict;
  }
  return verdicts;
}

function takenBy(holder: Recording, recording: Recording): SharedStretch[] {
  const lacking = isDisowned(holder) ? [] : (holder.fixedLeftOut ?? []);
  return sharedWith(recording, [holder])
    .flatMap((shared) => periodsAround(lacking, shared))
    .map((period) => ({ ...period, choice: holder.choice }));
}

function judge(recording: Recording, taken: SharedStretch[]): Verdict {
  const chosen = taken.filter(({ choice }) => choice);
  const deleted = taken.filter(({ choice }) => choice === 'deleted');
  if (recording.choice === 'deleted' || liesMostlyWithin(recording, deleted)) {
    return { kind: 'deleted' };
  }
  if (liesMostlyWithin(recording, chosen) || liesWithin(recording, taken)) {
    const [main] = taken.filter(({ choice }) => choice !== 'deleted').sort(longestFirst);
    return { kind: 'copy', excludedReason: markOf(main) ?? 'duplicate' };
  }

  const excludedReason = markOf(recording);
  const leftOut = recording.fixedLeftOut ?? taken.map(toLeftOut);
  if (!excludedReason && wouldCountTwice(recording, leftOut, taken)) {
    return { kind: 'copy', excludedReason: 'duplicate' };
  }
  return { kind: 'original', excludedReason, leftOut };
}

function liesMostlyWithin(recording: Recording, stretches: Period[]): boolean {
  const { share, metres } = MOST_BEYOND_CHOICE;
  const slackM = Math.min(metres, share * metresOutside(recording.waypoints, []));
  return liesWithin(recording, stretches, Math.max(slackM, LEAST_STRETCH_M));
}

function wouldCountTwice(
  { waypoints }: Recording,
  leftOut: Period[],
  taken: SharedStretch[],
): boolean {
  const counted = taken.filter((stretch) => !isDisowned(stretch));
  const ownM = metresOutside(waypoints, [...leftOut, ...counted]);
  return metresOutside(waypoints, leftOut) - ownM >= LEAST_STRETCH_M;
}

function toLeftOut({ choice, ...period }: SharedStretch): LeftOutStretch {
  if (choice === 'deleted') return { ...period, reason: 'deleted' };
  return { ...period, reason: markOf({ choice }) ? 'not_a_driver' : 'other_phone' };
}

function markOf({ choice }: Pick<Recording, 'choice'>): ExcludedReason | null {
  return choice === 'driving' || choice === 'deleted' ? null : choice;
}

/** Marked or deleted. */
function isDisowned({ choice }: Pick<Recording, 'choice'>): boolean {
  return choice !== null && choice !== 'driving';
}

function longestFirst(first: Period, second: Period): number {
  return second.endAt - second.startAt - (first.endAt - first.startAt);
}
