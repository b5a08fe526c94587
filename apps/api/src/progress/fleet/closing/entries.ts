import { addDays, uploadDeadline, type IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { ChallengeRow } from '../../../platform/db/tables/challenges.ts';
import type { TripRow } from '../../../platform/db/tables/trips.ts';
import { DAYS_AROUND_CHALLENGE } from '../topicNames.ts';

/**
 * An entry that is on a leaderboard, or once was. One who left and came back has both. All who are
 * on the same leaderboard share one object.
 */
export interface Entry extends Pick<ChallengeRow, 'metric' | 'state' | 'startsAt' | 'endsAt'> {
  challengeId: string;
  withdrawnAt: string | null;
  uploadDeadline: string;
}

type EnteredTrip = Pick<TripRow, 'startAt' | 'receivedAt' | 'safetyScore' | 'distractionScore'>;

/** By each driver's id, their entries in the challenges that run in a week, or soon before or after it. */
export async function readEntries(
  db: Db,
  companyId: string,
  weekStart: IsoDate,
): Promise<Map<string, Entry[]>> {
  // A day more at each end, for trips in other time zones.
  const from = addDays(weekStart, -DAYS_AROUND_CHALLENGE - 1);
  const until = addDays(weekStart, 7 + DAYS_AROUND_CHALLENGE + 1);
  const { rows } = await sql<Omit<Entry, 'uploadDeadline'> & { userIds: string[] }>`
    select id as challenge_id, withdrawn_at, metric, state, starts_at, ends_at,
      json_agg(user_id) as user_ids
    from challenges, lateral (
      select user_id, null as withdrawn_at
      from challenge_entries
      where challenge_id = challenges.id and not is_private
      union all
      select user_id, withdrawn_at
      from withdrawn_entries
      where challenge_id = challenges.id
    ) as entry
    where company_id = ${companyId} and ends_at > ${from} and starts_at < ${until}
    group by id, withdrawn_at
    order by starts_at, id
  `.execute(db);

  const entriesOf = new Map<string, Entry[]>();
  for (const { userIds, ...row } of rows) {
    const entry = { ...row, uploadDeadline: uploadDeadline(row).toISOString() };
    for (const id of userIds) entriesOf.set(id, [...(entriesOf.get(id) ?? []), entry]);
  }
  return entriesOf;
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
  return entry.state === 'cancelled' ? at <= entry.endsAt : at < entry.uploadDeadline;
}

/**
 * Names what these entries show. Null if one was withdrawn: a manager may or may not have looked in
 * time, so it is like no other, and belongs in no pool.
 */
export function whatIsShown(entries: Entry[]): string | null {
  if (entries.some(({ withdrawnAt }) => withdrawnAt !== null)) return null;
  return [...new Set(entries.map(({ metric }) => metric))].sort().join();
}
