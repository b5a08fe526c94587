import { displayNameSchema, LANGUAGES, lineOfText, ROLES } from '@fleet/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { recordChange } from '../../../people/recordChange.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import type { UserRow } from '../../../platform/db/tables/people.ts';
import { ApiError } from '../../../platform/http/ApiError.ts';
import { emailSchema } from '../../../platform/mail/emailSchema.ts';
import { countOfPeople } from '../pages/wording.ts';
import { ADDRESS_IS_TAKEN, takenAddresses } from '../takenAddresses.ts';
import { queueInvitations } from './queueInvitations.ts';

export const INVITED = 'The invitation is on its way.';
export const ADDRESS_IS_A_COLLEAGUES = 'Someone in this company already has this address.';

export const EMPLOYEE_NUMBER_LENGTH = { min: 0, max: 40 };

export const inviteeSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  role: z.enum(ROLES),
  employeeNumber: lineOfText(EMPLOYEE_NUMBER_LENGTH)
    .default('')
    .transform((number) => number || null),
  language: z.enum(LANGUAGES).nullable().catch(null),
});
export type Invitee = z.infer<typeof inviteeSchema> &
  Partial<Pick<UserRow, 'teamId' | 'managedTeamIds'>>;

export async function invitePerson(
  trx: Db,
  actor: Administrator,
  companyId: string,
  invitee: Invitee,
  now: Date,
): Promise<{ personId: string } | { refusal: string }> {
  const { email, role } = invitee;
  const taken = await takenAddresses(trx, companyId, [email]);
  if (taken.has(email)) return { refusal: ADDRESS_IS_TAKEN };
  const userIds = await addNewUsers(trx, companyId, [invitee]);
  if (userIds.length === 0) return { refusal: ADDRESS_IS_A_COLLEAGUES };

  await queueInvitations(trx, actor, userIds, now);
  await recordChange(trx, actor, {
    companyId,
    action: 'person_invited',
    subject: email,
    detail: role,
  });
  return { personId: userIds[0] };
}

/** Invites them all, or else nobody. */
export async function inviteAll(
  trx: Db,
  actor: Administrator,
  companyId: string,
  invitees: Invitee[],
  now: Date,
): Promise<void> {
  if (invitees.length === 0) return;
  const userIds = await addNewUsers(trx, companyId, invitees);
  // The insert waits for any company that is adding the same address right now.
  if (userIds.length < invitees.length) {
    throw new ApiError(
      'conflict',
      'An address was taken since the preview, so nothing was imported. Send the file again.',
    );
  }
  await queueInvitations(trx, actor, userIds, now);
  const detail = countOfPeople(userIds.length);
  await recordChange(trx, actor, { companyId, action: 'people_imported', detail });
}

/** In the order of their addresses, so that two imports at once cannot deadlock. */
async function addNewUsers(trx: Db, companyId: string, invitees: Invitee[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    insert into users
      (company_id, email, display_name, role, employee_number, language, team_id, managed_team_ids)
    select ${companyId}, invitee.*
    from json_to_recordset(${JSON.stringify(invitees)}) as invitee (
      email text, "displayName" text, role text, "employeeNumber" text, language text,
      "teamId" uuid, "managedTeamIds" uuid[]
    )
    order by email
    on conflict (email) do nothing
    returning id
  `.execute(trx);
  return rows.map(({ id }) => id);
}
