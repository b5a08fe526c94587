import type { ExcludedReason, Trip } from '@fleet/domain';
import { readVehicle } from '../people/vehicles/vehicles.ts';
import { withUserLock } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import type { TripKey, TripRow } from '../platform/db/tables/trips.ts';
import { withdrawUnreadTip } from '../progress/coaching/coachDriver.ts';
import { changeTrip } from './changeTrip.ts';
import { readTrip } from './readTrip.ts';
import { recountTrip } from './recountTrip.ts';
import { queueScoring } from './scoring/queueScoring.ts';
import { vehicleTypeOf } from './scoring/vehicleTypeOf.ts';
import { twinsOf } from './twinsOf.ts';

export function assignVehicle(db: Db, key: TripKey, vehicleId: string): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    const vehicle = await readVehicle(trx, { userId: key.userId, id: vehicleId });
    await changeTrip(trx, key, { vehicleId });
    // Speed limits depend on the type of vehicle.
    if (vehicle.type !== (await vehicleTypeOf(trx, trip))) await queueScoring(trx, key);
    return readTrip(trx, key);
  });
}

/** Marks a trip as "not a driver", or with `null` takes the mark off. */
export function setExclusion(
  db: Db,
  key: TripKey,
  excludedReason: ExcludedReason | null,
  now: Date,
): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    if (trip.excludedReason === excludedReason && !trip.transitReason) return trip;
    const isDrivingConfirmed = excludedReason === null;
    await changeTrip(trx, key, { excludedReason, transitReason: null, isDrivingConfirmed });
    if (excludedReason === null) await setTwinsAside(trx, trip, now);
    await withdrawUnreadTip(trx, key.userId, now);
    await recountTrip(trx, trip, now);
    return readTrip(trx, key);
  });
}

/** A trip whose analysis has not failed is left as it is. */
export function retryAnalysis(db: Db, key: TripKey): Promise<Trip> {
  return withUserLock(db, key.userId, async (trx) => {
    const trip = await readTrip(trx, key);
    if (trip.analysisStatus !== 'failed') return trip;
    await changeTrip(trx, key, { analysisStatus: 'analysing' });
    await queueScoring(trx, key);
    return readTrip(trx, key);
  });
}

/** A drive counts once, in the recording that its driver chose last. */
async function setTwinsAside(trx: Db, trip: TripRow, now: Date): Promise<void> {
  const { userId } = trip;
  for (const twin of await twinsOf(trx, { userId, tripId: trip.id }, trip)) {
    await changeTrip(
      trx,
      { userId, tripId: twin.id },
      { excludedReason: 'duplicate', transitReason: null },
    );
    await recountTrip(trx, twin, now);
  }
}
