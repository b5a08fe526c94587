import type { TripStatus } from '@fleet/domain';
import type { TripRow } from '../../data/rows';

/** A trip that the server set aside is not one that the driver disowned. */
export function shownStatus({ status, excludedReason }: TripRow): TripStatus | 'duplicate' {
  return excludedReason === 'duplicate' ? 'duplicate' : status;
}
