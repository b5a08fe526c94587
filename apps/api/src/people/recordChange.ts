import { sql } from 'kysely';
import type { Db } from '../platform/db/database.ts';
import type { Administrator, AuditAction } from '../platform/db/tables/office.ts';

export const COMMAND_LINE = 'Command line';
/** The person whom a change concerns. */
export const THEMSELVES = 'That person';

export type Actor = Administrator | typeof COMMAND_LINE | typeof THEMSELVES;

interface Change {
  companyId: string | null;
  action: AuditAction;
  /** The address of the person whom it concerns. */
  subject?: string;
  /** It outlives an erasure, so it never names a person. */
  detail?: string;
}

/** Call it in the transaction that makes the change. */
export async function recordChange(trx: Db, actor: Actor, ...changes: Change[]): Promise<void> {
  // The address is read again under a lock, so that an actor who was just erased is not named.
  const actorName =
    typeof actor === 'string'
      ? actor
      : trx.selectFrom('administrators').select('email').where('id', '=', actor.id).forKeyShare();
  await sql`
    insert into audit_entries (company_id, action, subject, detail, actor)
    select change.*, ${actorName}
    from json_to_recordset(${JSON.stringify(changes)})
      as change ("companyId" uuid, action text, subject text, detail text)
  `.execute(trx);
}
