import {
  defaultVehicle,
  MAX_LISTED_VEHICLES,
  MAX_VEHICLES,
  type Vehicle,
  type VehicleForm,
} from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import { spendQuotaOnRow } from '../quota.ts';
import { withUserLock } from '../withUserLock.ts';

export interface VehicleKey {
  userId: string;
  id: string;
}

const vehicleNotFound = (): ApiError => new ApiError('not_found', 'Vehicle not found');

/** Oldest first, deleted ones included. */
export function listVehicles(db: Db, userId: string): Promise<Vehicle[]> {
  const listed = db
    .selectFrom('vehicles')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('deletedAt', (order) => order.desc().nullsFirst())
    .limit(MAX_LISTED_VEHICLES);
  return db.selectFrom(listed.as('listed')).selectAll().orderBy('createdAt').execute();
}

export function findVehicle(db: Db, key: VehicleKey): Promise<Vehicle | undefined> {
  return db
    .selectFrom('vehicles')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export async function readVehicle(db: Db, key: VehicleKey): Promise<Vehicle> {
  const vehicle = await findVehicle(db, key);
  if (!vehicle) throw vehicleNotFound();
  return vehicle;
}

export async function readVehicleInUse(db: Db, key: VehicleKey): Promise<Vehicle> {
  const vehicle = await readVehicle(db, key);
  if (vehicle.deletedAt) throw vehicleNotFound();
  return vehicle;
}

/** Adds or edits. An edit that arrives after a deletion does not bring the vehicle back. */
export function saveVehicle(db: Db, key: VehicleKey, form: VehicleForm): Promise<Vehicle> {
  return withUserLock(db, key.userId, async (trx) =>
    (await findVehicle(trx, key)) ? changeVehicle(trx, key, form) : addVehicle(trx, key, form),
  );
}

export function makeDefaultVehicle(db: Db, key: VehicleKey): Promise<Vehicle> {
  return withUserLock(db, key.userId, async (trx) => {
    await readVehicleInUse(trx, key);
    await trx
      .updateTable('vehicles')
      .set({ isDefault: false })
      .where('userId', '=', key.userId)
      .execute();
    return changeVehicle(trx, key, { isDefault: true });
  });
}

export function deleteVehicle(db: Db, key: VehicleKey, now: Date): Promise<void> {
  return withUserLock(db, key.userId, async (trx) => {
    const vehicle = await readVehicle(trx, key);
    if (vehicle.deletedAt) return;
    await changeVehicle(trx, key, { deletedAt: now.toISOString(), isDefault: false });
    const successor = defaultVehicle(await listVehicles(trx, key.userId));
    if (successor) await changeVehicle(trx, { ...key, id: successor.id }, { isDefault: true });
  });
}

async function addVehicle(trx: Db, key: VehicleKey, form: VehicleForm): Promise<Vehicle> {
  const inUse = (await listVehicles(trx, key.userId)).filter(({ deletedAt }) => !deletedAt);
  if (inUse.length >= MAX_VEHICLES) {
    throw new ApiError('vehicle_limit', `You can have at most ${MAX_VEHICLES} vehicles`);
  }
  await spendQuotaOnRow(trx, key.userId);
  return trx
    .insertInto('vehicles')
    .values({ ...form, ...key, isDefault: inUse.length === 0 })
    .returningAll()
    .executeTakeFirstOrThrow();
}

function changeVehicle(trx: Db, key: VehicleKey, changes: Partial<Vehicle>): Promise<Vehicle> {
  return trx
    .updateTable('vehicles')
    .set(changes)
    .where((eb) => eb.and(key))
    .returningAll()
    .executeTakeFirstOrThrow();
}
