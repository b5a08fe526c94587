import type { TripStatus } from '@fleet/domain';
import type { TripRow } from './rows';

/** Gives a trip the status that follows from its other fields, until the server says otherwise. */
export function withStatus(trip: TripRow): TripRow {
  return { ...trip, status: statusOf(trip) };
}

function statusOf({ excludedReason, upload, details }: TripRow): TripStatus {
  if (excludedReason) return 'excluded';
  if (upload === 'recording') return 'recording';
  if (upload === 'waiting') return 'pending_upload';
  if (upload === 'refused') return 'failed';
  return details ? 'scored' : 'analysing';
}
