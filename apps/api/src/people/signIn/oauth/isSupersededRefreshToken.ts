import { sql } from 'kysely';

/**
 * Each refresh replaces the token, and presenting a spent one ends the sign-in as stolen. But a
 * phone that lost the reply has only the old token. So a token is spent not by its own use, but by
 * the use of one issued after it or beside it, which shows that somebody holds that one.
 */
export const isSupersededRefreshToken = sql<boolean>`exists (
  select from oauth_records as other
  where other.grant_id = oauth_records.grant_id
    and other.rotations >= oauth_records.rotations
    and other.id_hash <> oauth_records.id_hash
    and other.consumed_at is not null
)`;
