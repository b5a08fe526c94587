import type { TripEnd } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { toByteArray } from 'base64-js';
import { ApiError, isLastingRefusal } from '../../api/errors';
import { isVehicleQueued, readQueuedEdits } from '../../data/editQueue';
import type { LocalDatabase } from '../../data/LocalDatabase';
import type { TripRow } from '../../data/rows';
import { prepareEraseTrips } from '../../data/trips';
import { UNCONFIRMED } from '../../data/unconfirmed';
import { withStatus } from '../../data/withStatus';
import type { AccountParts } from '../accountParts';

/** Oldest first. A trip waits for its vehicle to reach the server, or it would arrive without one. */
export async function tripsReadyToUpload(db: LocalDatabase): Promise<TripRow[]> {
  const queuedEdits = await readQueuedEdits(db);
  const waiting = await db.trips.list(Q.where('upload', 'waiting'), Q.sortBy('startAt'));
  return waiting.filter((trip) => !isVehicleQueued(queuedEdits, trip.vehicleId));
}

/** Rejects if the trip should be tried again. One that is refused for good keeps its data. */
export async function uploadTrip(account: AccountParts, trip: TripRow): Promise<void> {
  const { db, services } = account;
  try {
    await sendChunks(account, trip, Q.where('uploaded', false));
    await sendEnd(account, trip);
    await markUpload(db, trip, 'done');
  } catch (error) {
    if (!isLastingRefusal(error)) throw error;
    if (error.reply.code === 'trip_deleted')
      return db.write(() => prepareEraseTrips(db, [trip.id]));
    services.monitoring.report(error, { area: 'upload', tripId: trip.id });
    await markUpload(db, trip, 'refused');
  }
}

async function sendChunks(
  { db, api }: AccountParts,
  trip: TripRow,
  which: Q.Clause,
): Promise<void> {
  for (const chunk of await db.chunks.list(Q.where('tripId', trip.id), which, Q.sortBy('seq'))) {
    const isDeletedMeanwhile = (await db.trips.find(trip.id)) === null;
    if (isDeletedMeanwhile) return;
    await api.sendChunk(trip.id, chunk.seq, toByteArray(chunk.packedBase64));
    const { recordedWith, unmeasured } = trip;
    const sentWith = chunk.seq === 0 ? { recordedWith, unmeasured } : undefined;
    await db.write(async () => [
      await db.chunks.prepareUpdate(chunk.id, (row) => ({ ...row, uploaded: true, sentWith })),
    ]);
  }
}

async function sendEnd(account: AccountParts, trip: TripRow): Promise<void> {
  const end = await readEnd(account.db, trip.id);
  if (!end) return;
  try {
    await account.api.endTrip(trip.id, end);
  } catch (error) {
    // The server drops the chunks of an upload that stays unfinished for too long.
    if (!(error instanceof ApiError) || !error.reply.missing) throw error;
    await sendChunks(account, trip, Q.where('seq', Q.oneOf(error.reply.missing)));
    await account.api.endTrip(trip.id, end);
  }
}

/** Null if the driver has deleted the trip. */
async function readEnd(db: LocalDatabase, tripId: string): Promise<TripEnd | null> {
  const chunkCount = await db.chunks.count(Q.where('tripId', tripId));
  const trip = await db.trips.find(tripId);
  if (!trip?.recordedWith) return null;
  const { startAt, endAt, timeZone, distanceKm, vehicleId, unmeasured, recordedWith } = trip;
  const behind = await db.trips.count(
    Q.where('upload', 'waiting'),
    Q.where('startAt', Q.gt(startAt)),
  );
  return {
    chunkCount,
    hasTripsBehind: behind > 0,
    startAt,
    endAt,
    timeZone,
    distanceKm,
    vehicleId,
    unmeasured,
    purpose: trip.purpose,
    ...recordedWith,
  };
}

function markUpload(db: LocalDatabase, trip: TripRow, upload: TripRow['upload']): Promise<void> {
  const revision = upload === 'done' ? UNCONFIRMED : 0;
  return db.write(async () => [
    await db.trips.prepareUpdate(trip.id, (row) => withStatus({ ...row, upload, revision })),
  ]);
}
