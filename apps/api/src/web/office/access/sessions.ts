import { HOUR_MS } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type Account, checkAccountBy } from '../../../people/accounts.ts';
import { findAdministrator, isDeactivated } from '../../../people/administrators.ts';
import { hashGuessable, hashToken } from '../../../people/signIn/hashes.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';
import { randomCookie, type RandomCookie } from '../../../platform/pages/randomCookie.ts';
import type { Services } from '../../../platform/services.ts';

/** A working day. */
const SESSION_LIFE_MS = 12 * HOUR_MS;

/** One cookie stands for a session in each of a person's roles, and each can end by itself. */
export interface SignedIn {
  administrator?: Administrator;
  manager?: Account;
}

export function sessionCookie(publicUrl: string): RandomCookie {
  return randomCookie('office-session', publicUrl);
}

/** One attempt makes one session, however often "Sign in" is pressed. */
export async function startSession(
  { db, now, publicUrl, signingKeys: [key] }: Services,
  reply: FastifyReply,
  email: string,
  attemptId: string,
): Promise<SignedIn> {
  const known = await findAdministrator(db, email);
  const administrator = known?.isDeactivated ? undefined : known;
  const manager = await findManager(db, 'email', email);

  const sessionId = hashGuessable(key, `session of ${email} from ${attemptId}`);
  const idHash = hashToken(sessionId);
  const expiresAt = new Date(now().getTime() + SESSION_LIFE_MS);
  if (administrator) {
    await db
      .insertInto('officeSessions')
      .values({ idHash, administratorId: administrator.id, expiresAt })
      .onConflict((conflict) => conflict.column('idHash').doUpdateSet({ expiresAt }))
      .execute();
  }
  if (manager) {
    await db
      .insertInto('managerSessions')
      .values({ idHash, userId: manager.id, expiresAt })
      .onConflict((conflict) => conflict.column('idHash').doUpdateSet({ expiresAt }))
      .execute();
  }
  if (administrator || manager) sessionCookie(publicUrl).renew(reply, sessionId);
  return { administrator, manager };
}

export async function findSignedIn(
  { db, now, publicUrl }: Services,
  request: FastifyRequest,
): Promise<SignedIn> {
  const sessionId = sessionCookie(publicUrl).read(request);
  if (!sessionId) return {};
  const administrator = await db
    .selectFrom('officeSessions')
    .innerJoin('administrators', 'administrators.id', 'administratorId')
    .selectAll('administrators')
    .where('idHash', '=', hashToken(sessionId))
    .where('expiresAt', '>', now().toISOString())
    .where(isDeactivated, '=', false)
    .executeTakeFirst();
  const asManager = await db
    .selectFrom('managerSessions')
    .select('userId')
    .where('idHash', '=', hashToken(sessionId))
    .where('expiresAt', '>', now().toISOString())
    .executeTakeFirst();
  if (asManager) return { administrator, manager: await findManager(db, 'id', asManager.userId) };

  // An administrator who makes themselves a manager of their company needs no second code.
  const self = administrator && (await findManager(db, 'email', administrator.email));
  const isOwnCompany = self?.companyId === administrator?.companyId;
  return { administrator, manager: isOwnCompany ? self : undefined };
}

export async function endSession({ db, publicUrl }: Services, reply: FastifyReply): Promise<void> {
  const cookie = sessionCookie(publicUrl);
  const sessionId = cookie.read(reply.request);
  if (!sessionId) return;
  const idHash = hashToken(sessionId);
  const administrator = db
    .selectFrom('officeSessions')
    .innerJoin('administrators', 'administrators.id', 'administratorId')
    .select('email')
    .where('idHash', '=', idHash);
  const manager = db
    .selectFrom('managerSessions')
    .innerJoin('users', 'users.id', 'userId')
    .select('email')
    .where('idHash', '=', idHash);
  // Otherwise a second press of "Sign in" could begin the session again.
  await db
    .deleteFrom('signInCodes')
    .where('email', 'in', administrator.union(manager))
    .where('used', '=', true)
    .execute();
  await db.deleteFrom('officeSessions').where('idHash', '=', idHash).execute();
  await db.deleteFrom('managerSessions').where('idHash', '=', idHash).execute();
  cookie.clear(reply);
}

/** Nobody once they are demoted or deactivated, or while their company is suspended. */
async function findManager(
  db: Db,
  column: 'id' | 'email',
  value: string,
): Promise<Account | undefined> {
  const check = await checkAccountBy(db, column, value);
  if (!check || 'refusal' in check) return undefined;
  return check.account.role === 'manager' ? check.account : undefined;
}
