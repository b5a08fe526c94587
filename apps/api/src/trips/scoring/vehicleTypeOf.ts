import type { VehicleType } from '@fleet/domain';
import type { Db } from '../../db/database.ts';
import { findVehicle } from '../../vehicles/vehicles.ts';
import type { TripRow } from '../tables.ts';

/** With no vehicle, a car: its limits are the highest, and doubt goes to the driver. */
export async function vehicleTypeOf(db: Db, { userId, vehicleId }: TripRow): Promise<VehicleType> {
  const vehicle = vehicleId ? await findVehicle(db, { userId, id: vehicleId }) : undefined;
  return vehicle?.type ?? 'car';
}
