import { MAX_TRIP_MS, type Trip } from '@fleet/domain';
import type { Db } from '../platform/db/database.ts';
import type { TripKey, TripRow } from '../platform/db/tables/trips.ts';

type Extent = Pick<Trip, 'startAt' | 'endAt' | 'distanceKm'>;

/** One phone can be minutes slower than another to notice that a drive has begun. */
const MIN_SHARE_IN_COMMON = 0.7;

/** The user's other recordings of the same drive, as made by a second phone in the vehicle. */
export async function twinsOf(db: Db, key: TripKey, trip: Extent): Promise<TripRow[]> {
  const overlapping = await db
    .selectFrom('trips')
    .selectAll()
    .where('userId', '=', key.userId)
    .where('id', '!=', key.tripId)
    .where((eb) => eb.between('startAt', earliestOverlappingStart(trip), trip.endAt))
    .where('endAt', '>', trip.startAt)
    .execute();
  return overlapping.filter((other) => isSameDrive(trip, other));
}

function earliestOverlappingStart({ startAt }: Extent): string {
  return new Date(Date.parse(startAt) - MAX_TRIP_MS).toISOString();
}

/** Times alone would not do: a wrong clock can lay one drive over another. */
function isSameDrive(first: Extent, second: Extent): boolean {
  const starts = [first, second].map(({ startAt }) => Date.parse(startAt));
  const ends = [first, second].map(({ endAt }) => Date.parse(endAt));
  const distances = [first.distanceKm, second.distanceKm];
  const sharedMs = Math.min(...ends) - Math.max(...starts);
  const wholeMs = Math.max(...ends) - Math.min(...starts);
  return (
    sharedMs >= MIN_SHARE_IN_COMMON * wholeMs &&
    Math.min(...distances) >= MIN_SHARE_IN_COMMON * Math.max(...distances)
  );
}
