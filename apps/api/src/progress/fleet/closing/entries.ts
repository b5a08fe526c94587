import { addDays, uploadDeadline, type IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { ChallengeRow } from '../../../platform/db/tables/challenges.ts';
import type { TripRow } from '../../../platform/db/tables/trips.ts';
import { DAYS_AROUND_CHALLENGE } from '../topicNames.ts';

/** An entry that is on a leaderboard, or once was. One who left and came back has both. */
export interface Entry extends Pick<ChallengeRow, 'metric' | 'state' | 'startsAt' | 'endsAt'> {
  userId: string;
  challengeId: string;
  withdrawnAt: string | null;
}

type EnteredTrip = Pick<TripRow, 'startAt' | 'receivedAt' | 'safetyScore' | 'distractionScore'>;

/** The entries of the challenges that run in a week, or soon before or after it. */
export async function readEntries(db: Db, companyId: string, weekStart: IsoDate): Promise<Entry[]> {
  // A day more at each end, for trips in other time zones.
  const from = addDays(weekStart, -DAYS_AROUND_CHALLENGE - 1);
  const until = addDays(weekStart, 7 + DAYS_AROUND_CHALLENGE + 1);
  const { rows } = await sql<Entry>`
    select user_id, challenge_id, withdrawn_at, metric, state, starts_at, ends_at
    from challenges, lateral (
      select user_id, challenge_id, null as withdrawn_at
      from challenge_entries
      where challenge_id = challenges.id and not is_private
      union all
      select user_id, challenge_id, withdrawn_at
      from withdrawn_entries
      where challenge_id = challenges.id
    ) as entry
    where company_id = ${companyId} and ends_at > ${from} and starts_at < ${until}
    order by starts_at, challenge_id
  `.execute(db);
  return rows;
}

/** A leaderboard moves with each trip, so it shows each trip that it counts. */
export function countsTrip(entry: Entry, trip: EnteredTrip): boolean {
  const isInDates = entry.startsAt <= trip.startAt && trip.startAt < entry.endsAt;
  const hasBothScores = trip.safetyScore !== null && trip.distractionScore !== null;
  return (
    isInDates && (entry.metric !== 'combined' || hasBothScores) && wasOpen(entry, trip.receivedAt)
  );
}

function wasOpen(entry: Entry, at: string): boolean {
  if (entry.withdrawnAt !== null && entry.withdrawnAt < at) return false;
  return entry.state === 'cancelled' ? at <= entry.endsAt : new Date(at) < uploadDeadline(entry);
}

/**
 * Names what these entries show. Null if one was withdrawn: a manager may or may not have looked in
 * time, so it is like no other, and belongs in no pool.
 */
export function whatIsShown(entries: Entry[]): string | null {
  if (entries.some(({ withdrawnAt }) => withdrawnAt !== null)) return null;
  return [...new Set(entries.map(({ metric }) => metric))].sort().join();
}
