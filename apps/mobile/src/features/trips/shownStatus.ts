import type { TripRow } from '../../data/rows';

/** A trip that the server set aside is not one that the driver disowned. */
export function shownStatus({ status, excludedReason }: TripRow): TripRow['status'] | 'duplicate' {
  return excludedReason === 'duplicate' || excludedReason === 'unknown' ? excludedReason : status;
}
