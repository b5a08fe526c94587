import { Q } from '@nozbe/watermelondb';
import { editOverview } from './editOverview';
import { editRoute } from './editRoute';
import { isTripEdit, type Edit } from './edits';
import { editTrip } from './editTrip';
import type { LocalDatabase } from './LocalDatabase';
import { prepareSaveOverview, readOverview } from './overview';
import { ownDisputesOn } from './ownDisputes';
import type { EditRow } from './rows';
import type { Change } from './Table';
import { prepareDeleteTrips } from './trips';
import { UNCONFIRMED } from './unconfirmed';

export function readQueuedEdits(db: LocalDatabase): Promise<EditRow[]> {
  return db.edits.list(Q.sortBy('position'));
}

export function isVehicleQueued(queuedEdits: EditRow[], vehicleId: string | null): boolean {
  return queuedEdits.some(
    ({ edit }) => edit.type === 'saveVehicle' && edit.vehicleId === vehicleId,
  );
}

/** Shows the edits at once, and queues them in the same transaction. Each is of another trip. */
export function queueEdits(db: LocalDatabase, made: Omit<EditRow, 'position'>[]): Promise<void> {
  return db.write(async () => {
    const [last] = await db.edits.list(Q.sortBy('position', Q.desc), Q.take(1));
    const firstPosition = last ? last.position + 1 : 0;
    const changes: Change[] = [];
    for (const [index, each] of made.entries()) {
      const edit = await withTripExtent(db, each.edit);
      const row = { ...each, edit, position: firstPosition + index };
      changes.push(db.edits.prepareSave([row]), ...(await prepareLocalEffect(db, row)));
    }
    return changes;
  });
}

/**
 * A server that never got a trip, or loses it in a restore, needs its times and distance to erase
 * its copies and to set it aside in challenges. A ride that the analysis found is not set aside.
 */
async function withTripExtent(db: LocalDatabase, edit: Edit): Promise<Edit> {
  if (edit.type !== 'deleteTrip') return edit;
  const trip = await db.trips.find(edit.tripId);
  if ((trip?.upload !== 'waiting' && trip?.upload !== 'done') || trip.transitReason) return edit;
  const { startAt, endAt, distanceKm } = trip;
  return { ...edit, extent: { startAt, endAt, distanceKm } };
}

async function prepareLocalEffect(db: LocalDatabase, row: EditRow): Promise<Change[]> {
  if (row.edit.type === 'disputeEvent') {
    const route = await db.routes.find(row.edit.tripId);
    const trip = await db.trips.find(row.edit.tripId);
    if (!trip || !route) return [];
    const edited = editRoute(route, row);
    return [
      db.routes.prepareSave([edited]),
      db.ownDisputes.prepareSave(ownDisputesOn(trip, edited)),
    ];
  }
  if (row.edit.type === 'deleteTrip') {
    const { tripId: id, extent } = row.edit;
    return prepareDeleteTrips(db, [{ id, revision: UNCONFIRMED, extent }]);
  }
  if (isTripEdit(row.edit)) {
    const trip = editTrip(await db.trips.find(row.edit.tripId), row);
    return trip ? [db.trips.prepareSave([trip])] : [];
  }
  const overview = await readOverview(db);
  return overview ? prepareSaveOverview(db, editOverview(overview, row)) : [];
}
