import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import type { UserRow } from '../../../platform/db/tables/people.ts';
import { pageNotFound } from '../access/guards.ts';
import { holdsEveryWord, type ListPage, type ListQuery, readPage } from '../pages/lists.ts';
import type { Standing } from '../standings.ts';
import { NO_TEAM } from './placement.ts';

/** All that the back office may see of someone. */
export const PERSON_COLUMNS = [
  'id',
  'email',
  'newEmail',
  'displayName',
  'employeeNumber',
  'language',
  'role',
  'teamId',
  'managedTeamIds',
  'status',
] as const;
export type PersonRecord = Pick<UserRow, (typeof PERSON_COLUMNS)[number]>;
export type Person = PersonRecord & { standing: Standing };

export interface PersonKey {
  companyId: string;
  personId: string;
}

const searchText = sql<string>`users.search_text`;
const standing = sql<Standing>`case
  when users.status = 'deactivated' then 'deactivated'
  when users.onboarded_at is not null then 'active'
  else coalesce(invitations.state, 'sent')
end`;

export function listPeople(
  db: Db,
  companyId: string,
  { search, status, team, page }: ListQuery & { status: Standing | 'any'; team: string },
): Promise<ListPage<Person>> {
  const found = peopleOf(db, companyId)
    .where(holdsEveryWord(searchText, search))
    .$if(team === NO_TEAM, (people) => people.where('teamId', 'is', null))
    .$if(team !== NO_TEAM && team !== 'any', (people) => people.where('teamId', '=', team))
    .orderBy(searchText);
  return readPage(db, status === 'any' ? found : found.where(standing, '=', status), page);
}

/** Of those who are not deactivated. */
export function countSetUp(db: Db, companyId: string): Promise<{ invited: number; setUp: number }> {
  return db
    .selectFrom('users')
    .select(({ fn }) => [
      fn.countAll<number>().as('invited'),
      fn.count<number>('onboardedAt').as('setUp'),
    ])
    .where((eb) => eb.and({ companyId, status: 'active' }))
    .executeTakeFirstOrThrow();
}

export function readPerson(db: Db, { companyId, personId }: PersonKey): Promise<Person> {
  return peopleOf(db, companyId).where('id', '=', personId).executeTakeFirstOrThrow(pageNotFound);
}

function peopleOf(db: Db, companyId: string) {
  return db
    .selectFrom('users')
    .leftJoin('invitations', 'invitations.userId', 'users.id')
    .select(PERSON_COLUMNS)
    .select(standing.as('standing'))
    .where('companyId', '=', companyId);
}
