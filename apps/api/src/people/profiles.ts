import type { Profile, ProfileChanges, WorkingHours } from '@fleet/domain';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Db } from '../platform/db/database.ts';
import { accountDeleted, ApiError } from '../platform/http/ApiError.ts';

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  const profile = await db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.id', 'email', 'displayName', 'alias', 'role', 'units'])
    .select(['leaderboardOptOut', 'autoDetect', 'workingHours', 'notificationsOn', 'onboardedAt'])
    .select(({ ref }) =>
      jsonBuildObject({
        id: ref('companies.id'),
        name: ref('companies.name'),
        status: ref('companies.status'),
        timeZone: ref('companies.timeZone'),
        rules: jsonBuildObject({
          distractionRule: ref('distractionRule'),
          speedingRule: ref('speedingRule'),
        }),
      }).as('company'),
    )
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(accountDeleted);
  // A deletion is carried out as soon as it arrives, so only the phone sees one waiting.
  return { ...profile, deletionRequestedAt: null };
}

export async function changeProfile(
  db: Db,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  if (Object.keys(changes).length > 0) {
    await db.updateTable('users').set(changes).where('id', '=', userId).execute();
  }
  return readProfile(db, userId);
}

export async function changeWorkingHours(
  trx: Db,
  userId: string,
  changes: Partial<WorkingHours>,
): Promise<Profile> {
  const { workingHours } = await readProfile(trx, userId);
  if (!workingHours) throw new ApiError('conflict', 'No working hours are set');
  return changeProfile(trx, userId, { workingHours: { ...workingHours, ...changes } });
}
