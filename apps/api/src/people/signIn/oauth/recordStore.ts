import { sql } from 'kysely';
import { type Adapter, type AdapterPayload, errors } from 'oidc-provider';
import type { Db } from '../../../platform/db/database.ts';
import { hashToken } from '../hashes.ts';
import { isSupersededRefreshToken } from './isSupersededRefreshToken.ts';

/**
 * Where oidc-provider keeps one kind of record. A token is its own id, so only the id's hash is
 * stored: a copy of the database signs nobody in.
 */
export function recordStore(db: Db, kind: string): Adapter {
  return {
    async upsert(id, payload) {
      // With a remembered browser session, the next person on that phone would skip the code.
      if (kind !== 'Session') await saveRecord(db, kind, id, payload);
    },
    find: (id) => findRecord(db, kind, id),
    async consume(id) {
      await (kind === 'AuthorizationCode' ? consumeCode(db, id) : consumeRecord(db, id));
    },
    async destroy(id) {
      // An attempt stays open for a second press, until the app has its tokens.
      if (kind === 'Interaction') return;
      await db.deleteFrom('oauthRecords').where('idHash', '=', hashToken(id)).execute();
    },
    revokeByGrantId: (grantId) => deleteOfGrant(db, kind, grantId),
    findByUid: async () => undefined,
    findByUserCode: async () => undefined,
  };
}

async function saveRecord(
  db: Db,
  kind: string,
  id: string,
  payload: AdapterPayload,
): Promise<void> {
  const record = {
    kind,
    payload: JSON.stringify({ ...payload, jti: undefined }),
    userId: payload.accountId ?? payload.result?.login?.accountId ?? null,
    grantId: kind === 'Grant' ? id : (payload.grantId ?? payload.result?.consent?.grantId ?? null),
    rotations: payload.rotations ?? null,
    expiresAt: sql<string>`to_timestamp(${payload.exp})`,
  };
  await db
    .insertInto('oauthRecords')
    .values({ idHash: hashToken(id), ...record })
    .onConflict((conflict) => conflict.column('idHash').doUpdateSet(record))
    .execute();
}

async function findRecord(db: Db, kind: string, id: string): Promise<AdapterPayload | undefined> {
  const isSpent =
    kind === 'RefreshToken' ? isSupersededRefreshToken : sql<boolean>`consumed_at is not null`;
  const record = await db
    .selectFrom('oauthRecords')
    .select(['payload', isSpent.as('consumed')])
    .where('idHash', '=', hashToken(id))
    .where('kind', '=', kind)
    .executeTakeFirst();
  return record && { ...record.payload, jti: id, consumed: record.consumed };
}

/** Each press of "Sign in" gets a code. They share a grant, which is exchanged for tokens once. */
async function consumeCode(db: Db, code: string): Promise<void> {
  const grantId = (await consumeRecord(db, code))?.grantId;
  const isFirstUse = grantId && (await consumeRecord(db, grantId));
  if (!isFirstUse) throw new errors.InvalidGrant('already used');
  await deleteOfGrant(db, 'Interaction', grantId);
}

/** Undefined if another request got there first. */
function consumeRecord(db: Db, id: string): Promise<{ grantId: string | null } | undefined> {
  return db
    .updateTable('oauthRecords')
    .set({ consumedAt: sql`now()` })
    .where('idHash', '=', hashToken(id))
    .where('consumedAt', 'is', null)
    .returning('grantId')
    .executeTakeFirst();
}

async function deleteOfGrant(db: Db, kind: string, grantId: string): Promise<void> {
  await db
    .deleteFrom('oauthRecords')
    .where('kind', '=', kind)
    .where('grantId', '=', grantId)
    .execute();
}
