import { sql, type Updateable, type UpdateQueryBuilder } from 'kysely';
import type { Db } from '../platform/db/database.ts';
import type { Tables } from '../platform/db/tables/Tables.ts';
import type { TripKey, TripTables } from '../platform/db/tables/trips.ts';

/** Makes any changes to a trip's row, and has the user's phones fetch the trip again. */
export async function changeTrip(
  db: Db,
  { userId, tripId }: TripKey,
  changes: Updateable<TripTables['trips']> = {},
): Promise<void> {
  await db
    .with('next', () => nextRevision(db, userId))
    .updateTable('trips')
    .set((eb) => ({ ...changes, revision: eb.selectFrom('next').select('revision') }))
    .where('userId', '=', userId)
    .where('id', '=', tripId)
    .execute();
}

/**
 * Numbers a change to a user's trips. Their row stays locked until the commit, so revisions become
 * visible in order and a cursor never skips one. Revisions keep up with the clock, so that those
 * made after restoring an old backup still come after every cursor that a phone holds.
 */
export function nextRevision(
  db: Db,
  userId: string,
): UpdateQueryBuilder<Tables, 'users', 'users', { revision: number }> {
  return db
    .updateTable('users')
    .set('tripRevision', sql`greatest(trip_revision + 1, extract(epoch from now()) * 1000)`)
    .where('id', '=', userId)
    .returning('tripRevision as revision');
}

/**
 * An edit that a restore undid is sent again with its first revision as `asOf`. It takes that place
 * in the order of edits, so it never undoes a later one.
 */
export async function revisionOfEdit(
  trx: Db,
  { userId }: TripKey,
  asOf = Infinity,
): Promise<number> {
  const { revision } = await nextRevision(trx, userId).executeTakeFirstOrThrow();
  return Math.min(asOf, revision);
}
