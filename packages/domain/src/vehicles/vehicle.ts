import { z } from 'zod';
import { lineOfText } from '../text/lineOfText.ts';
import { instantSchema } from '../time/calendar.ts';

export const VEHICLE_TYPES = ['car', 'van', 'truck', 'motorcycle'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric', 'other'] as const;

export const MAX_VEHICLES = 10;
/** Those in use, and as many of the last deleted as fit. */
export const MAX_LISTED_VEHICLES = 100;
export const VEHICLE_NAME_LENGTH = { min: 1, max: 40 };
export const PLATE_LENGTH = { min: 1, max: 16 };

export const vehicleFormSchema = z.object({
  name: lineOfText(VEHICLE_NAME_LENGTH),
  type: z.enum(VEHICLE_TYPES),
  fuel: z.enum(FUELS),
  plate: lineOfText(PLATE_LENGTH).nullable(),
});
export type VehicleForm = z.infer<typeof vehicleFormSchema>;

export const vehicleSchema = vehicleFormSchema.extend({
  id: z.uuid(),
  // The first release stored some that the form now refuses.
  name: z.string(),
  plate: z.string().nullable(),
  isDefault: z.boolean(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** The default vehicle while it remains, and otherwise the oldest remaining one. */
export function defaultVehicle<Item extends Pick<Vehicle, 'isDefault' | 'createdAt' | 'deletedAt'>>(
  vehicles: Item[],
): Item | undefined {
  const oldestFirst = vehicles
    .filter((vehicle) => vehicle.deletedAt === null)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return oldestFirst.find((vehicle) => vehicle.isDefault) ?? oldestFirst.at(0);
}
