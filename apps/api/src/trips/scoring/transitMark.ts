import type { TransitReason } from '@fleet/domain';
import type { TripRow } from '../../platform/db/tables/trips.ts';

type Mark = Pick<TripRow, 'excludedReason' | 'transitReason'>;

/** A scoring makes and lifts only its own mark. What the driver has said of a trip stands. */
export function transitMark(trip: TripRow, found: TransitReason | null): Partial<Mark> {
  const hasOtherMark = trip.excludedReason !== null && trip.transitReason === null;
  if (hasOtherMark || trip.isDrivingConfirmed) return {};
  return { excludedReason: found && 'transit', transitReason: found };
}
