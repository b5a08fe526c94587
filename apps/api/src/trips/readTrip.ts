import type { Db } from '../platform/db/database.ts';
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

export async function findTrip(
  db: Db,
  { userId, tripId }: TripKey,
): Promise<WithDisputes<TripRow> | undefined> {
  const trip = await db
    .selectFrom('trips')
    .selectAll()
    .select(disputesOfTrip)
    .where('userId', '=', userId)
    .where('id', '=', tripId)
    .executeTakeFirst();
  return trip && withDisputes(trip);
}

export async function isTripDeleted(db: Db, key: TripKey): Promise<boolean> {
  const markers = await db
    .selectFrom('deletedTrips')
    .select('tripId')
    .where((eb) => eb.and(key))
    .execute();
  return markers.length > 0;
}
