import type { VehicleType } from '@fleet/domain';
import { findVehicle } from '../../people/vehicles/vehicles.ts';
import type { Db } from '../../platform/db/database.ts';
import type { TripRow } from '../../platform/db/tables/trips.ts';

/** With no vehicle, a car: its limits are the highest, and doubt goes to the driver. */
export async function vehicleTypeOf(db: Db, { userId, vehicleId }: TripRow): Promise<VehicleType> {
  const vehicle = vehicleId ? await findVehicle(db, { userId, id: vehicleId }) : undefined;
  return vehicle?.type ?? 'car';
}
