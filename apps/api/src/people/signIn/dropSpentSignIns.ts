import { DAY_MS, HOUR_MS } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { Services } from '../../platform/services.ts';
import { isSupersededRefreshToken } from './oauth/isSupersededRefreshToken.ts';

/** For this long, presenting a superseded refresh token is recognised as theft. */
const REPLAY_WATCH_MS = 7 * DAY_MS;
/** An attempt stays open this long, and its page offers to replace an expired code. */
const OPEN_ATTEMPT_MS = HOUR_MS;
/** Each phone spends one an hour, so a large fleet's backlog would outlast a statement's timeout. */
const TOKENS_A_STATEMENT = 20_000;

const EXPIRING_TABLES = [
  'officeSessions',
  'managerSessions',
  'sentForms',
  'notices',
  'oauthRecords',
] as const;

const hasNoTokenLeft = sql<boolean>`not exists (
  select from oauth_records as token
  where token.grant_id = oauth_records.grant_id and token.kind <> 'Grant'
)`;

/** Deletes the codes, tokens and counters that can no longer decide anything. */
export async function dropSpentSignIns({ db, now }: Services): Promise<void> {
  const ago = (ms: number): string => new Date(now().getTime() - ms).toISOString();

  await db.deleteFrom('rateLimits').where('resetsAt', '<', ago(0)).execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<', ago(OPEN_ATTEMPT_MS)).execute();
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<', ago(0)).execute();
  }
  await dropSupersededTokens(db, ago(REPLAY_WATCH_MS));
  await db
    .deleteFrom('oauthRecords')
    .where('kind', '=', 'Grant')
    .where('createdAt', '<', ago(OPEN_ATTEMPT_MS))
    .where(hasNoTokenLeft)
    .execute();
}

async function dropSupersededTokens(db: Db, lastUsedBefore: string): Promise<void> {
  const some = db
    .selectFrom('oauthRecords')
    .select('idHash')
    .where('kind', '=', 'RefreshToken')
    .where(sql`coalesce(consumed_at, created_at)`, '<', lastUsedBefore)
    .where(isSupersededRefreshToken)
    .limit(TOKENS_A_STATEMENT);
  for (;;) {
    const dropped = await db
      .deleteFrom('oauthRecords')
      .where('idHash', 'in', some)
      .executeTakeFirst();
    if (dropped.numDeletedRows < TOKENS_A_STATEMENT) return;
  }
}
