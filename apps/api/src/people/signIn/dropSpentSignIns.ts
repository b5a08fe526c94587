import { DAY_MS, HOUR_MS } from '@fleet/domain';
import { sql } from 'kysely';
import type { Services } from '../../platform/services.ts';
import { isSupersededRefreshToken } from './oauth/isSupersededRefreshToken.ts';

/** For this long, presenting a superseded refresh token is recognised as theft. */
const REPLAY_WATCH_MS = 7 * DAY_MS;
/** An attempt stays open this long, and its page offers to replace an expired code. */
const OPEN_ATTEMPT_MS = HOUR_MS;

const hasNoTokenLeft = sql<boolean>`not exists (
  select from oauth_records as token
  where token.grant_id = oauth_records.grant_id and token.kind <> 'Grant'
)`;

/** Deletes the codes, tokens and counters that can no longer decide anything. */
export async function dropSpentSignIns({ db, now }: Services): Promise<void> {
  const ago = (ms: number): string => new Date(now().getTime() - ms).toISOString();

  await db.deleteFrom('rateLimits').where('resetsAt', '<', ago(0)).execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<', ago(OPEN_ATTEMPT_MS)).execute();
  await db.deleteFrom('officeSessions').where('expiresAt', '<', ago(0)).execute();
  await db.deleteFrom('managerSessions').where('expiresAt', '<', ago(0)).execute();
  await db.deleteFrom('sentForms').where('expiresAt', '<', ago(0)).execute();
  await db.deleteFrom('notices').where('expiresAt', '<', ago(0)).execute();
  await db.deleteFrom('oauthRecords').where('expiresAt', '<', ago(0)).execute();
  await db
    .deleteFrom('oauthRecords')
    .where('kind', '=', 'RefreshToken')
    .where(sql`coalesce(consumed_at, created_at)`, '<', ago(REPLAY_WATCH_MS))
    .where(isSupersededRefreshToken)
    .execute();
  await db
    .deleteFrom('oauthRecords')
    .where('kind', '=', 'Grant')
    .where('createdAt', '<', ago(OPEN_ATTEMPT_MS))
    .where(hasNoTokenLeft)
    .execute();
}
