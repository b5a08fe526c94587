import { HOUR_MS } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDeactivated } from '../../../people/administrators.ts';
import { hashToken } from '../../../people/signIn/hashes.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { randomCookie, type RandomCookie } from '../../../platform/pages/randomCookie.ts';
import type { Services } from '../../../platform/services.ts';

/** A working day. */
const SESSION_LIFE_MS = 12 * HOUR_MS;

export async function startSession(
  { db, now, publicUrl }: Services,
  reply: FastifyReply,
  administrator: Administrator,
): Promise<void> {
  await db
    .insertInto('officeSessions')
    .values({
      idHash: hashToken(sessionCookie(publicUrl).renew(reply)),
      administratorId: administrator.id,
      expiresAt: new Date(now().getTime() + SESSION_LIFE_MS),
    })
    .execute();
}

export async function findSignedIn(
  { db, now, publicUrl }: Services,
  request: FastifyRequest,
): Promise<Administrator | undefined> {
  const sessionId = sessionCookie(publicUrl).read(request);
  if (!sessionId) return undefined;
  return db
    .selectFrom('officeSessions')
    .innerJoin('administrators', 'administrators.id', 'administratorId')
    .selectAll('administrators')
    .where('idHash', '=', hashToken(sessionId))
    .where('expiresAt', '>', now().toISOString())
    .where(isDeactivated, '=', false)
    .executeTakeFirst();
}

export async function endSession({ db, publicUrl }: Services, reply: FastifyReply): Promise<void> {
  const cookie = sessionCookie(publicUrl);
  const sessionId = cookie.read(reply.request);
  if (!sessionId) return;
  await db.deleteFrom('officeSessions').where('idHash', '=', hashToken(sessionId)).execute();
  cookie.clear(reply);
}

function sessionCookie(publicUrl: string): RandomCookie {
  return randomCookie('office-session', publicUrl);
}
