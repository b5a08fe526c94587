import { EDIT_ID_HEADER } from '@fleet/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.ts';
import type { Services } from '../services.ts';

const REMEMBERED_EDITS = 50;
const editIdSchema = z.uuid().toLowerCase().optional();

/**
 * An edit that timed out can still arrive, after its repeat and after the driver's next edit, which
 * it would undo. So an edit that names itself is refused once it has been carried out.
 */
export function applyEditsOnce(app: FastifyInstance, { db }: Services): void {
  app.addHook('preHandler', async (request) => {
    const editId = editIdOf(request);
    if (!editId) return;
    const user = await db
      .selectFrom('users')
      .select('recentEditIds')
      .where('id', '=', request.user.id)
      .executeTakeFirst();
    if (user?.recentEditIds.includes(editId)) {
      throw new ApiError('already_applied', 'This edit has been carried out before');
    }
  });

  // Before the reply leaves, because the phone sends its next edit on hearing it.
  app.addHook('onSend', async (request, reply) => {
    const editId = reply.statusCode < 300 && editIdOf(request);
    if (!editId) return;
    await db
      .updateTable('users')
      .set('recentEditIds', sql`(${editId}::uuid || recent_edit_ids)[:${REMEMBERED_EDITS}]`)
      .where('id', '=', request.user.id)
      .execute();
  });
}

function editIdOf({ headers }: FastifyRequest): string | undefined {
  const { data, error } = editIdSchema.safeParse(headers[EDIT_ID_HEADER]);
  if (error) throw new ApiError('invalid_request', `${EDIT_ID_HEADER} must be a UUID`);
  return data;
}
