import { HOUR_MS } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDeactivated } from '../../../people/administrators.ts';
import { hashGuessable, hashToken } from '../../../people/signIn/hashes.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { randomCookie, type RandomCookie } from '../../../platform/pages/randomCookie.ts';
import type { Services } from '../../../platform/services.ts';

/** A working day. */
const SESSION_LIFE_MS = 12 * HOUR_MS;

/** One attempt makes one session, however often "Sign in" is pressed. */
export async function startSession(
  { db, now, publicUrl, signingKeys: [key] }: Services,
  reply: FastifyReply,
  administrator: Administrator,
  attemptId: string,
): Promise<void> {
  const sessionId = hashGuessable(key, `session of ${administrator.id} from ${attemptId}`);
  const expiresAt = new Date(now().getTime() + SESSION_LIFE_MS);
  await db
    .insertInto('officeSessions')
    .values({ idHash: hashToken(sessionId), administratorId: administrator.id, expiresAt })
    .onConflict((conflict) => conflict.column('idHash').doUpdateSet({ expiresAt }))
    .execute();
  sessionCookie(publicUrl).renew(reply, sessionId);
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
  const address = db
    .selectFrom('officeSessions')
    .innerJoin('administrators', 'administrators.id', 'administratorId')
    .select('email')
    .where('idHash', '=', hashToken(sessionId));
  // Otherwise a second press of "Sign in" could begin the session again.
  await db
    .deleteFrom('signInCodes')
    .where('email', 'in', address)
    .where('used', '=', true)
    .execute();
  await db.deleteFrom('officeSessions').where('idHash', '=', hashToken(sessionId)).execute();
  cookie.clear(reply);
}

function sessionCookie(publicUrl: string): RandomCookie {
  return randomCookie('office-session', publicUrl);
}
