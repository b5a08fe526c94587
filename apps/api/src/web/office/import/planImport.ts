import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database.ts';
import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import type { Invitee } from '../invitations/invitePeople.ts';
import { ADDRESS_IS_TAKEN, takenAddresses } from '../takenAddresses.ts';
import type { BadRow, StaffFile } from './readStaffFile.ts';

const IS_DEACTIVATED =
  'This person is deactivated. If they are back, reactivate them on their page.';

export interface ImportPlan {
  invitees: Invitee[];
  /** How many are in the company already. An import changes nothing about them. */
  alreadyHere: number;
  badRows: BadRow[];
}

/** What importing the file would do. It writes nothing. */
export async function planImport(db: Db, companyId: string, file: StaffFile): Promise<ImportPlan> {
  const emails = file.goodRows.map(({ invitee }) => invitee.email);
  const taken = await takenAddresses(db, companyId, emails);
  const members = await db
    .selectFrom('users')
    .select(['email', 'status'])
    .where('companyId', '=', companyId)
    .where(sql<boolean>`email = any(${emails})`)
    .execute();
  const statuses = new Map(members.map(({ email, status }) => [email, status]));

  const invitees: Invitee[] = [];
  const badRows = [...file.badRows];
  for (const { line, invitee } of file.goodRows) {
    const { email } = invitee;
    const shown = readableAddress(email);
    const status = statuses.get(email);
    if (taken.has(email)) badRows.push({ line, cause: `${shown}: ${ADDRESS_IS_TAKEN}` });
    else if (status === 'deactivated') badRows.push({ line, cause: `${shown}: ${IS_DEACTIVATED}` });
    else if (!status) invitees.push(invitee);
  }
  return {
    invitees,
    alreadyHere: members.filter(({ status }) => status === 'active').length,
    badRows: badRows.toSorted((a, b) => a.line - b.line),
  };
}
