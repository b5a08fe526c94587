import { historyKey, type HistoryPage, type IsoDate } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../platform/db/database.ts';
import { disputesOfTrip, withDisputes } from '../platform/db/withDisputes.ts';
import { readLatestRevision } from './readTripPage.ts';

interface Range {
  from?: string;
  before?: { startAt: string; id?: string };
}

/** The newest of a user's trips that began in a range. */
export async function readHistoryPage(
  db: Db,
  userId: string,
  { from = '-infinity', before = { startAt: 'infinity' } }: Range,
  size: number,
): Promise<HistoryPage> {
  // Read first, so that a change which this page misses comes after it.
  const cursor = String(await readLatestRevision(db, userId));
  const rows = await db
    .selectFrom('trips')
    .selectAll()
    .select(disputesOfTrip)
    .where('userId', '=', userId)
    .where('startAt', '>=', from)
    .where(sql<boolean>`(start_at, id) < (${before.startAt}, ${before.id ?? null})`)
    .orderBy('startAt', 'desc')
    .orderBy('id', 'desc')
    .limit(size + 1)
    .execute();
  const next = rows.length > size ? historyKey(rows[size - 1]) : null;
  return { trips: rows.slice(0, size).map(withDisputes), next, cursor };
}

export async function readFirstTripWeek(db: Db, userId: string): Promise<IsoDate | null> {
  const oldest = await db
    .selectFrom('trips')
    .select('weekStart')
    .where('userId', '=', userId)
    .orderBy('weekStart')
    .limit(1)
    .executeTakeFirst();
  return oldest?.weekStart ?? null;
}
