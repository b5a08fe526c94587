import type { TripExtent } from '@fleet/domain';
import { sql } from 'kysely';
import type { VehicleKey } from '../people/vehicles/vehicles.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey } from '../platform/db/tables/trips.ts';
import type { Services } from '../platform/services.ts';
import {
  endedChallengesOf,
  holdAsSetAside,
  holdInEndedChallenges,
  holdThroughDeletion,
  mayYetCount,
} from '../progress/challenges/holdTrips.ts';
import { knownWaypoints, readDrive } from './copies/readDrive.ts';
import { LEAST_STRETCH_M } from './copies/recording.ts';
import { metresOutside, periodOf } from './copies/waypoints.ts';
import { findTrip } from './readTrip.ts';
import { scoreWaitingTrips } from './scoring/scoreWaitingTrips.ts';

// A change to one recording can cut, erase or bring in the others of its drive. So challenges hold
// them all, once each has its scores.

/** Comes before a driver's edit of a trip, so that it moves no entry that has settled. */
export async function holdEditedDrive(services: Services, key: TripKey): Promise<void> {
  const { db, now } = services;
  if ((await endedChallengesOf(db, key.userId, now())).length === 0) return;
  const trip = await findTrip(db, key);
  if (!trip) return;
  await scoreWaitingTrips(services, trip);
  const tripIds = (await readDrive(db, trip)).trips.map(({ id }) => id);
  await holdInEndedChallenges(db, { userId: key.userId, tripIds }, now());
}

/** The same before a vehicle's trips are scored again, by the speed limits of another type. */
export function holdTripsInVehicle(trx: Db, { userId, id }: VehicleKey, now: Date): Promise<void> {
  const tripIds = sql<string[]>`array(
    select id from trips where user_id = ${userId} and vehicle_id = ${id}
  )`;
  return holdInEndedChallenges(trx, { userId, tripIds }, now);
}

/** The samples are about to go, so there is no waiting for a worker. */
export async function scoreBeforeDeletion(
  services: Services,
  key: TripKey,
  unsent?: TripExtent | null,
): Promise<void> {
  const { db, now } = services;
  const trip = (await findTrip(db, key)) ?? (unsent && { ...key, ...unsent });
  if (trip && (await mayYetCount(db, trip, now()))) await scoreWaitingTrips(services, trip);
}

/** Comes first in the transaction that deletes a trip. */
export async function holdDeletedDrive(
  trx: Db,
  key: TripKey,
  now: Date,
  unsent?: TripExtent | null,
): Promise<void> {
  const stored = await findTrip(trx, key);
  const trip = stored ?? (unsent && { ...key, ...unsent, waypoints: [], receivedAt: now });
  if (!trip) return;
  const drive = await readDrive(trx, trip);
  const recordings = [trip, ...drive.trips.map(({ row }) => row)];
  const covered = await Array.fromAsync(recordings, (row) => mayYetCount(trx, row, now));
  if (!covered.includes(true)) return;

  const scored = drive.trips.filter(({ row }) => row.analysisStatus === 'scored');
  await holdThroughDeletion(trx, { userId: key.userId, tripIds: scored.map(({ id }) => id) });

  const accountedFor = [...scored, ...drive.deleted].map(({ waypoints }) => periodOf(waypoints));
  const metres = metresOutside(knownWaypoints(trip), accountedFor);
  if (metres < LEAST_STRETCH_M) return;
  const { startAt, receivedAt } = trip;
  await holdAsSetAside(trx, { ...key, startAt, receivedAt, distanceKm: metres / 1000 });
}
