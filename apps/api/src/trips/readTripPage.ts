import type { TripPage } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../platform/db/database.ts';
import { disputesOfTrip, withDisputes } from '../platform/db/withDisputes.ts';
import { accountDeleted } from '../platform/http/ApiError.ts';

/** Few enough to cross a slow network within the app's time-out. */
export const CHANGES_PER_PAGE = 50;

/** The changes to a user's trips after revision `since`, oldest first. */
export async function readTripPage(db: Db, userId: string, since: number): Promise<TripPage> {
  const latest = await readLatestRevision(db, userId);

  // Both lists stop at `latest`, so a change that commits between them waits for the next page.
  const trips = await db
    .selectFrom('trips')
    .selectAll()
    .select(disputesOfTrip)
    .where('userId', '=', userId)
    .where((eb) => eb.between('revision', since + 1, latest))
    .orderBy('revision')
    .limit(CHANGES_PER_PAGE + 1)
    .execute();
  const deletions = await db
    .selectFrom('deletedTrips')
    .select(['tripId as id', 'revision'])
    .where('userId', '=', userId)
    .where((eb) => eb.between('revision', since + 1, latest))
    .orderBy('revision')
    .limit(CHANGES_PER_PAGE + 1)
    .execute();

  const revisions = [...trips, ...deletions]
    .map(({ revision }) => revision)
    .sort((first, second) => first - second);
  const hasMore = revisions.length > CHANGES_PER_PAGE;
  const cursor = hasMore ? revisions[CHANGES_PER_PAGE - 1] : latest;
  const isOnPage = ({ revision }: { revision: number }): boolean => revision <= cursor;
  return {
    trips: trips.filter(isOnPage).map(withDisputes),
    deletedTripIds: deletions.filter(isOnPage).map(({ id }) => id),
    deletions: deletions.filter(isOnPage),
    lastKeptRevision: await readLastKeptRevision(db, userId, since),
    cursor: String(cursor),
    hasMore,
  };
}

async function readLastKeptRevision(db: Db, userId: string, since: number): Promise<number> {
  const { rows } = await sql<{ revision: number }>`
    select greatest(
      (select max(revision) from trips where user_id = ${userId} and revision <= ${since}),
      (select max(revision) from deleted_trips where user_id = ${userId} and revision <= ${since}),
      0
    ) as revision
  `.execute(db);
  return rows[0].revision;
}

export async function readLatestRevision(db: Db, userId: string): Promise<number> {
  const { tripRevision } = await db
    .selectFrom('users')
    .select('tripRevision')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(accountDeleted);
  return tripRevision;
}
