import { distanceUnitFor, type CoachingTip, type UnitSetting } from '@fleet/domain';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { TipRow } from '../../platform/db/tables/coaching.ts';
import { ApiError } from '../../platform/http/ApiError.ts';
import type { LocaleQuery } from '../../platform/http/schemas.ts';
import { tipWriter } from './tipWriter.ts';

const TIPS_LISTED = 12;

/** Newest first. */
export function listTips(db: Db, userId: string): Promise<TipRow[]> {
  return db
    .selectFrom('coachingTips')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('weekStart', 'desc')
    .limit(TIPS_LISTED)
    .execute();
}

/** Tips are worded when they are read, so that old ones too follow a new language or unit. */
export function wordTips(tips: TipRow[], units: UnitSetting, phone: LocaleQuery): CoachingTip[] {
  const write = tipWriter({ locale: phone.locale, unit: distanceUnitFor(units, phone.region) });
  return tips.map((tip) => ({
    ...tip,
    eventType: tip.review.weakness?.eventType ?? null,
    text: write(tip),
  }));
}

export function markTipRead(
  db: Db,
  key: { userId: string; id: string },
  now: Date,
): Promise<TipRow> {
  return db
    .updateTable('coachingTips')
    .set('readAt', sql`coalesce(read_at, ${now})`)
    .where((eb) => eb.and(key))
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'Tip not found'));
}
