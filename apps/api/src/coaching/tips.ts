import type { CoachingTip } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';

const TIPS_LISTED = 12;

/** Newest first. */
export function listTips(db: Db, userId: string): Promise<CoachingTip[]> {
  return db
    .selectFrom('coachingTips')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('weekStart', 'desc')
    .limit(TIPS_LISTED)
    .execute();
}

export function markTipRead(
  db: Db,
  key: { userId: string; id: string },
  now: Date,
): Promise<CoachingTip> {
  return db
    .updateTable('coachingTips')
    .set('readAt', sql`coalesce(read_at, ${now})`)
    .where((eb) => eb.and(key))
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'Tip not found'));
}
