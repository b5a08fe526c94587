import type { Profile, ProfileChanges, WorkingHours } from '@fleet/domain';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../platform/db/database.ts';
import { accountDeleted, ApiError } from '../platform/http/ApiError.ts';
import { refuseBorrowedNames } from './refuseBorrowedNames.ts';
import { listManagedTeams } from './teams/management.ts';
import { disputeDeciders, managerNames } from './teams/theirManagers.ts';

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  const { managedTeamIds, newEmail, newEmailToken, ...profile } = await db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.id', 'email', 'displayName', 'alias', 'role', 'units', 'settingRevisions'])
    .select(['leaderboardOptOut', 'autoDetect', 'workingHours', 'notificationsOn', 'onboardedAt'])
    .select(['newEmail', 'newEmailToken'])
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
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('teams').select(['teams.id', 'teams.name']).whereRef('teams.id', '=', 'teamId'),
      ).as('team'),
    )
    .select(['managedTeamIds', managerNames.as('managerNames'), disputeDeciders.as('disputesGoTo')])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(accountDeleted);
  const { role, company } = profile;
  return {
    ...profile,
    managedTeams: await listManagedTeams(db, { role, companyId: company.id, managedTeamIds }),
    isLimitedToTeams: role === 'manager' && managedTeamIds !== null,
    newAddress: newEmail && newEmailToken ? { email: newEmail, token: newEmailToken } : null,
    // A deletion is carried out as soon as it arrives, so only the phone sees one waiting.
    deletionRequestedAt: null,
  };
}

/** A change that a restore undid comes with its first revision as `asOf`, and undoes no later one. */
export async function changeProfile(
  trx: Db,
  userId: string,
  changes: ProfileChanges,
  now: Date,
  asOf = Infinity,
): Promise<Profile> {
  const profile = await readProfile(trx, userId);
  const { settingRevisions = {} } = profile;
  const revisionOf = (name: string): number => settingRevisions[name] ?? 0;
  const newer = Object.entries(changes).filter(([name]) => asOf > revisionOf(name));
  await refuseBorrowedNames(trx, profile, Object.fromEntries(newer));
  for (const [name] of newer) {
    const next = Math.max(now.getTime(), revisionOf(name) + 1);
    settingRevisions[name] = Math.min(asOf, next);
  }
  await trx
    .updateTable('users')
    .set({ ...Object.fromEntries(newer), settingRevisions })
    .where('id', '=', userId)
    .execute();
  return readProfile(trx, userId);
}

export async function changeWorkingHours(
  trx: Db,
  userId: string,
  changes: Partial<WorkingHours>,
  now: Date,
): Promise<Profile> {
  const { workingHours } = await readProfile(trx, userId);
  if (!workingHours) throw new ApiError('conflict', 'No working hours are set');
  return changeProfile(trx, userId, { workingHours: { ...workingHours, ...changes } }, now);
}
