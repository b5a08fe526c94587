import type { TripExtent } from '@fleet/domain';
import { sql } from 'kysely';
import type { VehicleKey } from '../people/vehicles/vehicles.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey, TripRow } from '../platform/db/tables/trips.ts';
import {
  holdAsSetAside,
  holdInEndedChallenges,
  holdThroughDeletion,
  mayAnyYetCount,
  notScoredYet,
} from '../progress/challenges/holdTrips.ts';
import { knownWaypoints, readDrive, type Drive } from './copies/readDrive.ts';
import { LEAST_STRETCH_M } from './copies/recording.ts';
import { metresOutside, periodOf } from './copies/waypoints.ts';
import { readTrip } from './readTrip.ts';

// A change to one recording can cut, erase or bring in the others of its drive. So challenges hold
// them all.

export type DeletedTrip = TripKey & TripExtent & Pick<TripRow, 'waypoints' | 'receivedAt'>;

/** Comes before a driver's edit of a trip, so that it moves no entry that has settled. */
export async function holdEditedDrive(trx: Db, key: TripKey, now: Date): Promise<void> {
  const { rows } = await readDrive(trx, await readTrip(trx, key));
  await holdInEndedChallenges(trx, { userId: key.userId, tripIds: rows.map(({ id }) => id) }, now);
}

/** The same before a vehicle's trips are scored again, by the speed limits of another type. */
export function holdTripsInVehicle(trx: Db, { userId, id }: VehicleKey, now: Date): Promise<void> {
  const tripIds = sql<string[]>`array(
    select id from trips where user_id = ${userId} and vehicle_id = ${id}
  )`;
  return holdInEndedChallenges(trx, { userId, tripIds }, now);
}

/** Comes first in the transaction that erases a trip. What was never scored is set aside. */
export async function holdDeletedDrive(trx: Db, trip: DeletedTrip, now: Date): Promise<void> {
  const { userId } = trip;
  const drive = await readDrive(trx, trip);
  if (!(await mayAnyYetCount(trx, userId, [trip, ...drive.rows], now))) return;
  if (drive.rows.some(isBeingScoredAgain)) throw notScoredYet();

  await holdInEndedChallenges(trx, { userId, tripIds: drive.rows.map(({ id }) => id) }, now);
  await holdThroughDeletion(trx, { userId, tripIds: scoredIn(drive).map(({ id }) => id) });
  await setAsideUnscoredPart(trx, trip, drive);
}

/** Comes before a copy of a deleted trip is erased, since it may go some way beyond that trip. */
export async function holdDeletedCopy(
  trx: Db,
  row: TripRow,
  drive: Drive,
  now: Date,
): Promise<void> {
  if (!(await mayAnyYetCount(trx, row.userId, [row], now))) return;
  await setAsideUnscoredPart(trx, { ...row, tripId: row.id }, drive);
}

async function setAsideUnscoredPart(trx: Db, trip: DeletedTrip, drive: Drive): Promise<void> {
  const { userId, tripId, startAt, receivedAt } = trip;
  const accountedFor = [...scoredIn(drive), ...drive.deleted];
  const periods = accountedFor.map(({ waypoints }) => periodOf(waypoints));
  const metres = metresOutside(knownWaypoints(trip), periods);
  if (metres < LEAST_STRETCH_M) return;
  await holdAsSetAside(trx, { userId, tripId, startAt, receivedAt, distanceKm: metres / 1000 });
}

function scoredIn({ trips }: Drive): Drive['trips'] {
  return trips.filter(({ row }) => row.analysisStatus === 'scored');
}

/** An edit has voided its scores. Deleting it now would rid an entry of scores that it had. */
function isBeingScoredAgain({ analysisStatus, analysisVersion, waypoints }: TripRow): boolean {
  const wasAnalysed = analysisVersion !== null || waypoints.length > 0;
  return analysisStatus === 'analysing' && wasAnalysed;
}
