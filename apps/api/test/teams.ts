import type { Db } from '../src/platform/db/database.ts';

/** Put people in it with their `teamId`, and limit a manager to it with `managedTeamIds`. */
export function addTeam(db: Db, companyId: string, name = 'North depot') {
  return db
    .insertInto('teams')
    .values({ companyId, name })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}
