import { isTripEdit } from './edits';
import type { EditRow, TripRow } from './rows';
import { withStatus } from './withStatus';

/** The trip as it will be once the server has this edit. Null stands for a deleted trip. */
export function editTrip(trip: TripRow | null, { edit }: EditRow): TripRow | null {
  if (!isTripEdit(edit) || edit.tripId !== trip?.id) return trip;

  switch (edit.type) {
    case 'assignVehicle':
      return { ...(edit.needsScoring ? awaitingScores(trip) : trip), vehicleId: edit.vehicleId };
    case 'excludeTrip':
      return withStatus({ ...trip, excludedReason: edit.reason, transitReason: null });
    case 'includeTrip':
      return withStatus({ ...trip, excludedReason: null, transitReason: null });
    case 'setPurpose':
      return { ...trip, purpose: edit.purpose };
    case 'setNote':
      return { ...trip, note: edit.note };
    case 'denyRides':
      return awaitingScores(trip);
    case 'disputeEvent':
      return trip;
    case 'retryTrip':
      return withStatus({ ...trip, upload: trip.upload === 'refused' ? 'waiting' : trip.upload });
    case 'deleteTrip':
      return null;
  }
}

function awaitingScores(trip: TripRow): TripRow {
  return trip.status === 'scored' ? { ...trip, status: 'analysing' } : trip;
}
