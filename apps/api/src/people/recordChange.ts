import type { Db } from '../platform/db/database.ts';
import type { Administrator, AuditAction } from '../platform/db/tables/office.ts';

export const COMMAND_LINE = 'Command line';

export type Actor = Administrator | typeof COMMAND_LINE;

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
    actor === COMMAND_LINE
      ? actor
      : trx.selectFrom('administrators').select('email').where('id', '=', actor.id).forKeyShare();
  await trx
    .insertInto('auditEntries')
    .values(changes.map((change) => ({ ...change, actor: actorName })))
    .execute();
}
