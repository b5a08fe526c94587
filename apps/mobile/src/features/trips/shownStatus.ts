import type { TripRow } from '../../data/rows';

type ShownStatus = TripRow['status'] | 'duplicate' | 'rescoring';

export function shownStatus({ status, excludedReason, details }: TripRow): ShownStatus {
  // A trip that the server set aside is not one that the driver disowned.
  if (excludedReason === 'duplicate' || excludedReason === 'unknown') return excludedReason;
  return status === 'analysing' && details ? 'rescoring' : status;
}
