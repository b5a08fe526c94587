import { DAY_MS, FLEET_MIN_DRIVERS, SILENT_PHONE_DAYS, type FleetAverages } from '@fleet/domain';
import type { Account } from '../../people/accounts.ts';
import type { Db } from '../../platform/db/database.ts';

/**
 * The manager who asks is left out, as are people who never set the app up and managers with no
 * vehicle. Whether they record is known, so they would make up the five while hiding nobody.
 */
export async function countHealthyDrivers(
  db: Db,
  manager: Account,
  now: Date,
): Promise<FleetAverages['recording']> {
  const heardSince = new Date(now.getTime() - SILENT_PHONE_DAYS * DAY_MS).toISOString();
  const counts = await db
    .selectFrom('users')
    .leftJoin('recordingHealth', 'recordingHealth.userId', 'users.id')
    .select(({ fn }) => [
      fn.countAll<number>().as('drivers'),
      fn
        .countAll<number>()
        .filterWhere('isHealthy', '=', true)
        .filterWhere('reportedAt', '>', heardSince)
        .as('healthy'),
    ])
    .where('companyId', '=', manager.companyId)
    .where('users.id', '<>', manager.id)
    .where('status', '=', 'active')
    .where('onboardedAt', 'is not', null)
    .where((eb) => {
      const vehicles = eb
        .selectFrom('vehicles')
        .select('vehicles.id')
        .whereRef('vehicles.userId', '=', 'users.id')
        .where('deletedAt', 'is', null);
      return eb('role', '=', 'driver').or(eb.exists(vehicles));
    })
    .executeTakeFirstOrThrow();
  return counts.drivers >= FLEET_MIN_DRIVERS ? counts : null;
}
