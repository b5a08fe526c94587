import { Q } from '@nozbe/watermelondb';
import { readQueuedEdits } from '../../data/editQueue';
import type { Edit } from '../../data/edits';
import type { RouteRow, TripRow } from '../../data/rows';
import type { Change } from '../../data/Table';
import { prepareSaveServerTrips } from '../../data/trips';
import type { Trip } from '../../replies';
import type { AccountParts } from '../accountParts';
import { decisionNotifications } from '../notifications/disputeNotifications';
import { tripNotifications } from '../notifications/tripNotifications';
import {
  lostAssignment,
  lostDenial,
  lostDisputes,
  lostMark,
  lostNote,
  lostPurpose,
  rowsAheadOf,
} from './lostEdits';

/**
 * Saves the trips, with a notification for each score or decision that is news, and queues again
 * the edits that they have lost. The edit `settledId` is leaving the queue in the same write.
 */
export async function prepareSavePulledTrips(
  account: AccountParts,
  pulled: Trip[],
  settledId?: string,
): Promise<Change[]> {
  const { db, services } = account;
  const isPulled = Q.where('id', Q.oneOf(pulled.map((trip) => trip.id)));
  const deletedIds = await db.deletions.ids(isPulled);
  const trips = pulled.filter(({ id }) => !deletedIds.includes(id));
  const before = await db.trips.list(isPulled);
  const routes = await db.routes.list(isPulled);
  const vehicleIds = await db.vehicles.ids();
  const queued = await readQueuedEdits(db);

  const shown: Trip[] = [];
  const lost: Edit[] = [];
  for (const trip of trips) {
    const held = before.find(({ id }) => id === trip.id);
    const route = routes.find(({ id }) => id === trip.id);
    if (held) lost.push(...lostMark(held, trip), ...lostDenial(held, trip));
    if (held) lost.push(...lostAssignment(held, trip, vehicleIds));
    if (held) lost.push(...lostPurpose(held, trip), ...lostNote(held, trip));
    if (route) lost.push(...lostDisputes(route, trip));
    shown.push(held && route ? withHeldResults(trip, held, route) : trip);
  }
  const unqueued = lost.filter((edit) => !queued.some((row) => replaces(row.edit, edit)));
  const requeued = rowsAheadOf(queued, unqueued, services);
  const unsent = [...requeued, ...queued.filter(({ id }) => id !== settledId)];

  return [
    ...(await prepareSaveServerTrips(db, shown, unsent)),
    await prepareDropExpiredChunks(account, trips),
    db.edits.prepareSave(requeued),
    db.lostTrips.prepareRemove(await db.lostTrips.ids(isPulled)),
    db.notifications.prepareSave(tripNotifications(account, before, trips)),
    db.notifications.prepareSave(await decisionNotifications(account, trips)),
  ];
}

/** Chunks hold places too, so they go when retention takes the route. */
async function prepareDropExpiredChunks({ db }: AccountParts, trips: Trip[]): Promise<Change> {
  const ids = trips.filter((trip) => trip.details && !trip.routePolyline).map(({ id }) => id);
  return db.chunks.prepareRemove(await db.chunks.ids(Q.where('tripId', Q.oneOf(ids))));
}

/** A trip that was sent again keeps its results, and so its disputes, until it has new ones. */
function withHeldResults(
  trip: Trip,
  held: TripRow,
  { polyline, speedChart, events }: RouteRow,
): Trip {
  if (trip.details || trip.status === 'failed') return trip;
  const { safetyScore, distractionScore, details, isAllDriven } = held;
  const results = { safetyScore, distractionScore, details, isAllDriven };
  return { ...trip, ...results, routePolyline: polyline, speedChart, events };
}

/** The phone's copy shows queued edits too, which the server has not lost but is yet to get. */
function replaces(queued: Edit, lost: Edit): boolean {
  if (queued.type === 'assignVehicle' && lost.type === 'assignVehicle')
    return queued.tripId === lost.tripId;
  if (queued.type === 'disputeEvent' && lost.type === 'disputeEvent')
    return queued.tripId === lost.tripId && queued.eventId === lost.eventId;
  return false;
}
