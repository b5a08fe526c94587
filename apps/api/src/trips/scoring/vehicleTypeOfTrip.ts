import type { VehicleType } from '@fleet/domain';
import { sql } from 'kysely';

/**
 * Select this from `trips`. With no vehicle it is a car, whose limits are the highest, so that doubt
 * goes to the driver.
 */
export const vehicleTypeOfTrip = sql<VehicleType>`coalesce(
  (select type from vehicles where user_id = trips.user_id and id = trips.vehicle_id),
  'car'
)`.as('vehicleType');
