import { addDays, startOfDay } from '../time/calendar.ts';
import { HOUR_MS } from '../time/units.ts';
import type { Challenge, ChallengeStatus } from './challenge.ts';

/** How long after the end a late upload still counts. */
export const LATE_UPLOAD_HOURS = 72;
/** After the end, a mark moves an entry only if its trip began in so many last hours. */
export const LATE_MARK_HOURS = 48;

/** What a manager decided. The rest of a challenge's status comes from the clock. */
export type ChallengeState = 'draft' | 'published' | 'cancelled';

/** A trip counts if it starts from `startsAt` up to, but not including, `endsAt`. */
interface ChallengePeriod {
  startsAt: string;
  endsAt: string;
}

type StoredChallenge = ChallengePeriod & { state: ChallengeState };

export function challengePeriod(
  { startDate, endDate }: Pick<Challenge, 'startDate' | 'endDate'>,
  timeZone: string,
): ChallengePeriod {
  return {
    startsAt: new Date(startOfDay(startDate, timeZone)).toISOString(),
    endsAt: new Date(startOfDay(addDays(endDate, 1), timeZone)).toISOString(),
  };
}

export function challengeStatus(
  { state, startsAt, endsAt }: StoredChallenge,
  now: Date,
): ChallengeStatus {
  if (state !== 'published') return state;
  if (now >= new Date(endsAt)) return 'finished';
  return now >= new Date(startsAt) ? 'active' : 'upcoming';
}

/** A challenge that ended at this instant, or before it, takes no more uploads. */
export function latestFinalEnd(now: Date): string {
  return new Date(now.getTime() - LATE_UPLOAD_HOURS * HOUR_MS).toISOString();
}

/** A trip counts if the server acknowledged it before this instant, whenever it is scored. */
export function uploadDeadline({ endsAt }: ChallengePeriod): Date {
  return new Date(Date.parse(endsAt) + LATE_UPLOAD_HOURS * HOUR_MS);
}

/** In a challenge that has ended, a driver's edits to trips that began before this move nothing. */
export function settledBefore(challenge: ChallengePeriod, now: Date): Date {
  const openHours = now < uploadDeadline(challenge) ? LATE_MARK_HOURS : 0;
  return new Date(Date.parse(challenge.endsAt) - openHours * HOUR_MS);
}
