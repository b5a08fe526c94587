import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../platform/db/database.ts';
import type { Tables } from '../platform/db/tables/Tables.ts';
import type { TripKey, TripRow } from '../platform/db/tables/trips.ts';
import { disputesOfTrip, withDisputes, type WithDisputes } from '../platform/db/withDisputes.ts';
import { ApiError } from '../platform/http/ApiError.ts';

export const tripDeleted = (): ApiError => new ApiError('trip_deleted', 'This trip was deleted');

export async function readTrip(db: Db, key: TripKey): Promise<WithDisputes<TripRow>> {
  const trip = await findTrip(db, key);
  if (trip) return trip;
  if (await isTripDeleted(db, key)) throw tripDeleted();
  // For a colleague's trip too: 403 would reveal that it exists.
  throw new ApiError('not_found', 'Trip not found');
}

export async function findTrip(db: Db, key: TripKey): Promise<WithDisputes<TripRow> | undefined> {
  const trip = await selectTrip(db, key).select(disputesOfTrip).executeTakeFirst();
  return trip && withDisputes(trip);
}

export function selectTrip(
  db: Db,
  { userId, tripId }: TripKey,
): SelectQueryBuilder<Tables, 'trips', TripRow> {
  return db.selectFrom('trips').selectAll().where('userId', '=', userId).where('id', '=', tripId);
}

async function isTripDeleted(db: Db, key: TripKey): Promise<boolean> {
  const markers = await db
    .selectFrom('deletedTrips')
    .select('tripId')
    .where((eb) => eb.and(key))
    .execute();
  return markers.length > 0;
}
