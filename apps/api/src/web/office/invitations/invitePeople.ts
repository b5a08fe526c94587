import { displayNameSchema, ROLES } from '@fleet/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { recordChange } from '../../../people/recordChange.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { ApiError } from '../../../platform/http/ApiError.ts';
import { emailSchema } from '../../../platform/mail/emailSchema.ts';
import type { Services } from '../../../platform/services.ts';
import { countOfPeople } from '../pages/wording.ts';
import { ADDRESS_IS_TAKEN, takenAddresses } from '../takenAddresses.ts';
import { queueInvitations } from './queueInvitations.ts';

export const inviteeSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  role: z.enum(ROLES),
});
export type Invitee = z.infer<typeof inviteeSchema>;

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
  if (userIds.length === 0) return { refusal: 'Someone in this company already has this address.' };

  await queueInvitations(trx, actor, userIds, now);
  await recordChange(trx, actor, {
    companyId,
    action: 'person_invited',
    subject: email,
    detail: role,
  });
  return { personId: userIds[0] };
}

/** Invites all who are new to the company, or else nobody. */
export function inviteAll(
  { db, now }: Services,
  actor: Administrator,
  companyId: string,
  invitees: Invitee[],
): Promise<void> {
  const emails = invitees.map(({ email }) => email);
  return db.transaction().execute(async (trx) => {
    const userIds = await addNewUsers(trx, companyId, invitees);
    // After the insert, which waits for any company that is adding the same address right now.
    if ((await takenAddresses(trx, companyId, emails)).size > 0) {
      throw new ApiError(
        'conflict',
        'An address was taken since the preview, so nobody was invited. Send the file again.',
      );
    }
    if (userIds.length === 0) return;

    await queueInvitations(trx, actor, userIds, now());
    const detail = countOfPeople(userIds.length);
    await recordChange(trx, actor, { companyId, action: 'people_imported', detail });
  });
}

/** In the order of their addresses, so that two imports at once cannot deadlock. */
async function addNewUsers(trx: Db, companyId: string, invitees: Invitee[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    insert into users (company_id, email, display_name, role)
    select ${companyId}, email, "displayName", role
    from json_to_recordset(${JSON.stringify(invitees)})
      as invitee (email text, "displayName" text, role text)
    order by email
    on conflict (email) do nothing
    returning id
  `.execute(trx);
  return rows.map(({ id }) => id);
}
