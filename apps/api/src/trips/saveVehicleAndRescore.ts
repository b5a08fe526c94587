import type { Vehicle, VehicleForm } from '@fleet/domain';
import {
  findVehicle,
  readVehicleInUse,
  saveVehicle,
  type VehicleKey,
} from '../people/vehicles/vehicles.ts';
import { withUserLock } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import { holdTripsInVehicle } from './holdDrive.ts';
import { queueRescoringOf } from './scoring/queueRescoring.ts';

/** Speed limits depend on the type of vehicle, so a new type has its kept trips scored again. */
export function saveVehicleAndRescore(
  db: Db,
  key: VehicleKey,
  form: VehicleForm,
  now: Date,
): Promise<Vehicle> {
  return withUserLock(db, key.userId, async (trx) => {
    const before = await findVehicle(trx, key);
    const vehicle = await saveVehicle(trx, key, form);
    if (before && before.type !== vehicle.type) {
      await holdTripsInVehicle(trx, key, now);
      await queueRescoringOf(trx, { userId: key.userId, vehicleId: key.id });
    }
    return vehicle;
  });
}

export function changeVehicleAndRescore(
  db: Db,
  key: VehicleKey,
  changes: Partial<VehicleForm>,
  now: Date,
): Promise<Vehicle> {
  return withUserLock(db, key.userId, async (trx) => {
    const { name, type, fuel, plate } = await readVehicleInUse(trx, key);
    return saveVehicleAndRescore(trx, key, { name, type, fuel, plate, ...changes }, now);
  });
}
