import { DAY_MS } from '@fleet/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../platform/db/database.ts';
import { ApiError } from '../platform/http/ApiError.ts';

/** A full phone holds 50 MB, and a month of twelve-hour days makes as much again. */
const QUOTA_MB = 250;
/** What was spent comes back evenly, and all of it in this time. */
const QUOTA_DAYS = 30;
/** What a trip, a vehicle or any other row counts as. */
const ROW_BYTES = 10 * 1024;

export const quotaExceeded = (): ApiError =>
  new ApiError(
    'quota_exceeded',
    `You can add ${QUOTA_MB} MB every ${QUOTA_DAYS} days. Try again later.`,
  );

/** The last two arguments of the database's `spend_quota` and `store_chunk`. */
export function quotaArguments(bytes: number): RawBuilder<unknown> {
  const periodMs = QUOTA_DAYS * DAY_MS;
  const costMs = Math.ceil((periodMs * bytes) / (QUOTA_MB * 1024 * 1024));
  return sql.join([`${costMs} ms`, `${periodMs} ms`]);
}

/** Call this, under the user's lock, for each row that they could otherwise add without end. */
export async function spendQuotaOnRow(trx: Db, userId: string): Promise<void> {
  const { rows } = await sql<{ isSpent: boolean }>`
    select spend_quota(${userId}, ${quotaArguments(ROW_BYTES)}) as is_spent
  `.execute(trx);
  if (!rows[0].isSpent) throw quotaExceeded();
}
