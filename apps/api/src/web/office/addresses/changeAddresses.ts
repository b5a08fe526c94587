import { sql } from 'kysely';
import { recordChange } from '../../../people/recordChange.ts';
import { endSignIns } from '../../../people/signIn/endSignIns.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { ADDRESS_IS_A_COLLEAGUES } from '../invitations/invitePeople.ts';
import { queueInvitations } from '../invitations/queueInvitations.ts';
import { ADDRESS_IS_TAKEN, takenAddresses } from '../takenAddresses.ts';
import { queueAddressMail } from './mailNewAddress.ts';

// An address opens an account, so a company may change by itself only that of an unused one.
// Anyone else must confirm: with a link that only their old mailbox and their signed-in phones
// get, and then with a code from the new mailbox.

interface Move {
  id: string;
  email: string;
  newEmail: string;
}

/** A phone that has merely signed in may hold trips that it is yet to send. */
const isUsed = sql<boolean>`(
  onboarded_at is not null
  or exists (select from oauth_records where user_id = users.id)
  or exists (select from vehicles where user_id = users.id)
  or exists (select from trip_chunks where user_id = users.id)
  or trip_revision > 0
)`;

export async function changeAddresses(
  trx: Db,
  actor: Administrator,
  companyId: string,
  moves: Move[],
  now: Date,
): Promise<{ asked: number }> {
  const movers = trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`any(${idsOf(moves)})`);
  // Locked first, so that the next query sees a sign-in that was being stored meanwhile.
  await movers.orderBy('id').forUpdate().execute();
  const used = new Set(idsOf(await movers.where(isUsed).execute()));
  const toAsk = moves.filter(({ id }) => used.has(id));
  const toCorrect = moves.filter(({ id }) => !used.has(id));

  const entries = moves.map(({ id, email }) => {
    const action = used.has(id) ? 'new_address_asked' : 'address_corrected';
    return { companyId, action, subject: email } as const;
  });
  await recordChange(trx, actor, ...entries);

  if (toAsk.length > 0) await askToConfirm(trx, toAsk, now);
  if (toCorrect.length > 0) {
    await replaceAddresses(trx, companyId, toCorrect);
    await trx.deleteFrom('invitations').where('userId', 'in', idsOf(toCorrect)).execute();
    await queueInvitations(trx, actor, idsOf(toCorrect), now);
  }
  return { asked: toAsk.length };
}

/** Signs out all who came in by the old address. The audit log follows, for an erasure to find. */
export async function replaceAddresses(trx: Db, companyId: string, moves: Move[]): Promise<void> {
  await endSignIns(trx, ...moves);
  // Not a join, which PostgreSQL plans as a nested loop when an import has just filled the log.
  const newByOld = JSON.stringify(
    Object.fromEntries(moves.map((move) => [move.email, move.newEmail])),
  );
  await sql`
    update audit_entries set subject = ${newByOld}::jsonb ->> subject
    where company_id = ${companyId} and ${newByOld}::jsonb ? subject
      and action not in ('administrator_added', 'administrator_removed')
  `.execute(trx);
  await sql`
    update users
    set email = "newEmail", new_email = null, new_email_mail_due_at = null
    from ${tableOf(moves)} where users.id = move.id
  `.execute(trx);
}

export async function whyUnavailable(
  db: Db,
  companyId: string,
  email: string,
): Promise<string | undefined> {
  if ((await takenAddresses(db, companyId, [email])).has(email)) return ADDRESS_IS_TAKEN;
  const colleagues = await db.selectFrom('users').select('id').where('email', '=', email).execute();
  return colleagues.length > 0 ? ADDRESS_IS_A_COLLEAGUES : undefined;
}

async function askToConfirm(trx: Db, moves: Move[], now: Date): Promise<void> {
  await sql`
    update users
    set new_email = "newEmail", new_email_token = gen_random_uuid(), new_email_mail_due_at = ${now}
    from ${tableOf(moves)} where users.id = move.id
  `.execute(trx);
  await queueAddressMail(trx);
}

function tableOf(moves: Move[]) {
  return sql`json_to_recordset(${JSON.stringify(moves)}) as move (id uuid, "newEmail" text)`;
}

function idsOf(people: { id: string }[]): string[] {
  return people.map(({ id }) => id);
}
