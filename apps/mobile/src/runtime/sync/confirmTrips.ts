import { readQueuedEdits } from '../../data/editQueue';
import type { LocalDatabase } from '../../data/LocalDatabase';
import type { ChunkRow, TripRow } from '../../data/rows';
import type { Change } from '../../data/Table';
import { tripDate } from '../../data/tripDate';
import { prepareDeleteTrips, prepareEraseTrips } from '../../data/trips';
import { isUnconfirmed } from '../../data/unconfirmed';
import { withStatus } from '../../data/withStatus';
import type { AccountParts } from '../accountParts';
import { lostMark, rowsAheadOf } from './lostEdits';
import { prepareSavePulledTrips } from './prepareSavePulledTrips';

export async function hasUnconfirmedTrips(db: LocalDatabase): Promise<boolean> {
  const which = await isUnconfirmed(db);
  return (await db.trips.count(which)) + (await db.deletions.count(which)) > 0;
}

/** After a whole pull, asks about what it left unconfirmed, and queues what the server has lost. */
export async function confirmTrips(account: AccountParts): Promise<void> {
  const { db } = account;
  await db.write(() => prepareDeleteAgain(account));
  for (const id of await db.trips.ids(await isUnconfirmed(db))) await confirmTrip(account, id);
}

export async function confirmTrip(account: AccountParts, id: string): Promise<void> {
  const { db, api } = account;
  const found = await api.findTrip(id);
  await db.write(async () => {
    const held = await db.trips.find(id);
    if (!held) return [];
    if (found === 'trip_deleted') return prepareDeleteTrips(db, [{ id, revision: 0 }]);
    if (found === 'unreadable') return [db.trips.prepareSave([{ ...held, revision: 0 }])];
    if (found !== 'not_found') return prepareSavePulledTrips(account, [found]);

    // It is the first to be dropped for room, so with it the phone has them all.
    const firstChunk = await db.chunks.find(`${id}.0`);
    const changes = firstChunk
      ? await prepareSendAgain(account, held, firstChunk)
      : await prepareGiveUp(db, held);
    // A second restore may have brought back trips that lie behind the cursor.
    return [...changes, db.bookmarks.prepareRemove(['heldFrom'])];
  });
}

async function prepareSendAgain(
  { db, services }: AccountParts,
  trip: TripRow,
  firstChunk: ChunkRow,
): Promise<Change[]> {
  // The first release kept no note of it, but only the phone that recorded a trip has its chunks.
  const thisPhone = { deviceModel: services.phone.model, deviceOs: services.phone.os };
  const sentWith = firstChunk.sentWith ?? { recordedWith: thisPhone };
  const queued = await readQueuedEdits(db);
  // They name events that are gone. The route keeps them, until there are new ones to dispute.
  const disputes = queued.filter(
    ({ edit }) => edit.type === 'disputeEvent' && edit.tripId === trip.id,
  );
  return [
    db.trips.prepareSave([withStatus({ ...trip, ...sentWith, upload: 'waiting', revision: 0 })]),
    db.edits.prepareSave(rowsAheadOf(queued, lostMark(trip), services)),
    db.edits.prepareRemove(disputes.map(({ id }) => id)),
  ];
}

async function prepareGiveUp(db: LocalDatabase, trip: TripRow): Promise<Change[]> {
  return [
    ...(await prepareEraseTrips(db, [trip.id])),
    db.lostTrips.prepareSave([{ id: trip.id, date: tripDate(trip) }]),
  ];
}

async function prepareDeleteAgain({ db, services }: AccountParts): Promise<Change[]> {
  const queued = await readQueuedEdits(db);
  const queuedIds = queued.map(({ edit }) => edit.type === 'deleteTrip' && edit.tripId);
  const unconfirmed = await db.deletions.list(await isUnconfirmed(db));
  const lost = unconfirmed.filter(({ id }) => !queuedIds.includes(id));
  const edits = lost.map(({ id, extent }) => ({ type: 'deleteTrip', tripId: id, extent }) as const);
  return [
    db.edits.prepareSave(rowsAheadOf(queued, edits, services)),
    db.deletions.prepareSave(lost.map((row) => ({ ...row, revision: 0 }))),
  ];
}
