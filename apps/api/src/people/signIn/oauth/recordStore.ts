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
    consume: (id) => consumeRecord(db, kind, id),
    async destroy(id) {
      await db.deleteFrom('oauthRecords').where('idHash', '=', hashToken(id)).execute();
    },
    async revokeByGrantId(grantId) {
      await db
        .deleteFrom('oauthRecords')
        .where('kind', '=', kind)
        .where('grantId', '=', grantId)
        .execute();
    },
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
    grantId: kind === 'Grant' ? id : (payload.grantId ?? null),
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

async function consumeRecord(db: Db, kind: string, id: string): Promise<void> {
  const firstUse = await db
    .updateTable('oauthRecords')
    .set({ consumedAt: sql`now()` })
    .where('idHash', '=', hashToken(id))
    .where('consumedAt', 'is', null)
    .returning('idHash')
    .executeTakeFirst();
  // Two requests can both have found the code unused.
  if (kind === 'AuthorizationCode' && !firstUse) throw new errors.InvalidGrant('already used');
}
