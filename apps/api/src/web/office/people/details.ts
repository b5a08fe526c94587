import { DISPLAY_NAME_LENGTH } from '@fleet/domain';
import { sql } from 'kysely';
import type { z } from 'zod';
import { recordChange } from '../../../people/recordChange.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import type { UserRow } from '../../../platform/db/tables/people.ts';
import { ApiError } from '../../../platform/http/ApiError.ts';
import { whyUnavailable } from '../addresses/changeAddresses.ts';
import { EMPLOYEE_NUMBER_LENGTH, inviteeSchema } from '../invitations/invitePeople.ts';
import { EMAIL_PROBLEM, formCheck, type FormState } from '../pages/forms.ts';
import { protectionOf } from './protectionOf.ts';

const detailsSchema = inviteeSchema.omit({ role: true });
export type Details = z.infer<typeof detailsSchema>;

export const DETAILS_PROBLEMS = {
  displayName: `Enter a name of up to ${DISPLAY_NAME_LENGTH.max} characters.`,
  email: EMAIL_PROBLEM,
  employeeNumber: `Enter up to ${EMPLOYEE_NUMBER_LENGTH.max} characters, or nothing.`,
  language: 'Choose a language.',
};
export const checkDetails = formCheck(detailsSchema, DETAILS_PROBLEMS);

/** The audit log outlives an erasure, so it says what was changed, and not to what. */
const AUDITED = { displayName: 'name', employeeNumber: 'employee number', language: 'language' };

export function detailsOf({ displayName, email, employeeNumber, language }: Details): Details {
  return { displayName, email, employeeNumber, language };
}

/** All but the address, which is for `changeAddresses`. The people are locked. */
export async function saveDetails(
  trx: Db,
  actor: Administrator,
  companyId: string,
  people: (Details & { id: string; changes: Partial<Details> })[],
): Promise<void> {
  const edits = people.flatMap(({ id, changes, ...stored }) => {
    const names = Object.entries(AUDITED).flatMap(([field, name]) =>
      field in changes ? name : [],
    );
    if (names.length === 0) return [];
    return {
      id,
      ...detailsOf(stored),
      ...changes,
      subject: stored.email,
      detail: names.join(', '),
    };
  });
  await sql`
    update users
    set display_name = "displayName", employee_number = "employeeNumber", language = edit.language
    from json_to_recordset(${JSON.stringify(edits)})
      as edit (id uuid, "displayName" text, "employeeNumber" text, language text)
    where users.id = edit.id
  `.execute(trx);
  const change = { companyId, action: 'details_changed' } as const;
  await recordChange(
    trx,
    actor,
    ...edits.map(({ subject, detail }) => ({ ...change, subject, detail })),
  );
}

export async function addressProblem(
  trx: Db,
  actor: Administrator,
  person: UserRow,
  newEmail?: string,
): Promise<FormState['problems']> {
  if (!newEmail) return undefined;
  if (person.status !== 'active')
    return { email: 'To change their address, reactivate them first.' };
  const { fromAddressChange } = await protectionOf(trx, person, actor);
  const email = fromAddressChange ?? (await whyUnavailable(trx, person.companyId, newEmail));
  return email ? { email } : undefined;
}

/** Payroll tells people apart by it. A leaver's may be used again. */
export async function numberProblem(
  trx: Db,
  companyId: string,
  employeeNumber?: string | null,
): Promise<FormState['problems']> {
  if (!employeeNumber) return undefined;
  const holder = await trx
    .selectFrom('users')
    .select('displayName')
    .where((eb) => eb.and({ companyId, employeeNumber, status: 'active' }))
    .executeTakeFirst();
  return holder && { employeeNumber: `${holder.displayName} has this number.` };
}

/** Call it last in `withTeams`, whose work it undoes if two active people now have one number. */
export async function refuseSharedNumbers(trx: Db, companyId: string): Promise<void> {
  const shared = await trx
    .selectFrom('users')
    .select('employeeNumber')
    .select(sql<string>`string_agg(display_name, ' and ' order by display_name)`.as('names'))
    .where((eb) => eb.and({ companyId, status: 'active' }))
    .where('employeeNumber', 'is not', null)
    .groupBy('employeeNumber')
    .having(({ fn }) => fn.countAll(), '>', 1)
    .executeTakeFirst();
  if (!shared) return;
  throw new ApiError(
    'conflict',
    `${shared.names} would share the employee number “${shared.employeeNumber}”. Give one of them another, and try again.`,
  );
}
