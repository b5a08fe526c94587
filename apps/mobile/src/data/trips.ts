import { knownZoneOrUtc } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import type { Trip, TripSummary } from '../replies';
import { editRoute } from './editRoute';
import { editTrip } from './editTrip';
import type { LocalDatabase } from './LocalDatabase';
import { ownDisputesOn } from './ownDisputes';
import { routeOutline } from './routeOutline';
import type { DeletionRow, EditRow, RouteRow, TripRow } from './rows';
import type { Change } from './Table';

/** Trips that only this phone has. SQLite would look for "not done" through the whole history. */
export const IS_UNSENT: Q.Clause = Q.where('upload', Q.oneOf(['recording', 'waiting', 'refused']));

/** Takes the server's trips, with the edits that it has not heard of yet laid over them. */
export async function prepareSaveServerTrips(
  db: LocalDatabase,
  trips: Trip[],
  queuedEdits: EditRow[],
): Promise<Change[]> {
  const tripRows: TripRow[] = [];
  const routeRows: RouteRow[] = [];
  for (const { routePolyline, speedChart, events, ...summary } of trips) {
    const row = tripRow(summary, queuedEdits);
    if (!row) continue;
    tripRows.push({ ...row, outline: routeOutline(routePolyline) });
    routeRows.push(routeRow({ ...row, routePolyline, speedChart, events }, queuedEdits));
  }
  const disputes = tripRows.flatMap((row, index) => ownDisputesOn(row, routeRows[index]));
  return [
    db.trips.prepareSave(tripRows),
    db.routes.prepareSave(routeRows),
    await db.ownDisputes.prepareReplace(disputes, isOfTrips(trips.map(({ id }) => id))),
  ];
}

/** Null if its deletion is queued. */
export function tripRow(summary: TripSummary, queuedEdits: EditRow[]): TripRow | null {
  return queuedEdits.reduce<TripRow | null>(editTrip, {
    ...summary,
    // It may come from a phone with a newer list of zones than this one's.
    timeZone: knownZoneOrUtc(summary.timeZone),
    upload: 'done',
    recordedWith: null,
  });
}

export function routeRow(
  { id, startAt, routePolyline: polyline, speedChart, events }: Trip,
  queuedEdits: EditRow[],
): RouteRow {
  return queuedEdits.reduce(editRoute, { id, startAt, polyline, speedChart, events });
}

/** Erases the trips, and remembers that they were deleted. */
export async function prepareDeleteTrips(
  db: LocalDatabase,
  deletions: DeletionRow[],
): Promise<Change[]> {
  const ids = deletions.map(({ id }) => id);
  const known = await db.deletions.list(Q.where('id', Q.oneOf(ids)));
  const rows = deletions.map((row) => ({ ...known.find(({ id }) => id === row.id), ...row }));
  return [
    ...(await prepareEraseTrips(db, ids)),
    db.deletions.prepareSave(rows),
    db.lostTrips.prepareRemove(ids),
    await db.ownDisputes.prepareReplace([], isOfTrips(ids)),
  ];
}

export async function prepareEraseTrips(db: LocalDatabase, tripIds: string[]): Promise<Change[]> {
  const chunkIds = await db.chunks.ids(isOfTrips(tripIds));
  return [
    db.trips.prepareRemove(tripIds),
    db.routes.prepareRemove(tripIds),
    db.chunks.prepareRemove(chunkIds),
  ];
}

function isOfTrips(tripIds: string[]): Q.Clause {
  return Q.where('tripId', Q.oneOf(tripIds));
}
