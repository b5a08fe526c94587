import { CLAIMABLE_PAST_MONTHS, type MileageClaim } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';

/** With the running month, and one that has begun only in another time zone. */
const LISTED_MONTHS = CLAIMABLE_PAST_MONTHS + 2;

/** The latest claim of each month that could still be submitted, newest month first. */
export function listClaims(db: Db, userId: string): Promise<MileageClaim[]> {
  return db
    .selectFrom('mileageClaims')
    .distinctOn('month')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('month', 'desc')
    .orderBy('number', 'desc')
    .limit(LISTED_MONTHS)
    .execute();
}
