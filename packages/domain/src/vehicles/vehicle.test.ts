import { expect, test } from 'vitest';
import { defaultVehicle, vehicleFormSchema, vehicleSchema } from './vehicle.ts';

const oldest = { createdAt: '2026-01-01T00:00:00Z', isDefault: false, deletedAt: null };
const newer = { ...oldest, createdAt: '2026-06-01T00:00:00Z' };
const chosen = { ...newer, isDefault: true };
const deleted = { ...chosen, deletedAt: '2026-07-01T00:00:00Z' };

test('the chosen vehicle is the default', () => {
  expect(defaultVehicle([oldest, chosen])).toBe(chosen);
});

test('once the chosen vehicle is deleted, the oldest remaining one is the default', () => {
  expect(defaultVehicle([deleted, newer, oldest])).toBe(oldest);
});

test('with none remaining there is no default', () => {
  expect(defaultVehicle([deleted])).toBeUndefined();
});

test('an invisible name is refused in a form, though one that is stored can still be read', () => {
  expect(vehicleFormSchema.shape.name.safeParse('\u200B').success).toBe(false);
  expect(vehicleSchema.shape.name.safeParse('\u200B').success).toBe(true);
});
