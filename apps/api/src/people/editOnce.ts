import { EDIT_ID_HEADER } from '@fleet/domain';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../platform/db/database.ts';
import { ApiError } from '../platform/http/ApiError.ts';
import { withUserLock } from './withUserLock.ts';

const REMEMBERED_EDITS = 50;
const editIdSchema = z.uuid().optional();

const alreadyApplied = (): ApiError =>
  new ApiError('already_applied', 'This edit has been carried out before');

/**
 * An edit that timed out can still arrive, after its repeat and after the driver's next edit, which
 * it would undo. So an edit's id is stored in the edit's own transaction, and a copy is refused.
 */
export async function editOnce<Result>(
  db: Db,
  { user, headers }: Pick<FastifyRequest, 'user' | 'headers'>,
  edit: (trx: Db) => Promise<Result>,
): Promise<Result> {
  const { data: editId, error } = editIdSchema.safeParse(headers[EDIT_ID_HEADER]);
  if (error) throw new ApiError('invalid_request', `${EDIT_ID_HEADER} must be a UUID`);

  return withUserLock(db, user.id, async (trx) => {
    if (editId) await claimEditId(trx, user.id, editId);
    return edit(trx);
  });
}

async function claimEditId(trx: Db, userId: string, editId: string): Promise<void> {
  await trx
    .updateTable('users')
    .set('recentEditIds', sql`(${editId}::uuid || recent_edit_ids)[:${REMEMBERED_EDITS}]`)
    .where('id', '=', userId)
    .where(sql<boolean>`${editId}::uuid <> all(recent_edit_ids)`)
    .returning('id')
    .executeTakeFirstOrThrow(alreadyApplied);
}
