import { knownZoneOrUtc, localDate, mondayOf, type NewHelpRequest } from '@fleet/domain';
import { spendQuotaOnRow } from '../../people/quota.ts';
import type { Db } from '../../platform/db/database.ts';
import { ApiError } from '../../platform/http/ApiError.ts';

// Both run under the driver's lock, and are harmless to repeat. A stopped request never reopens.

interface RequestKey {
  userId: string;
  id: string;
}

export async function askForHelp(
  trx: Db,
  key: RequestKey,
  { timeZone, ...tip }: NewHelpRequest,
  now: Date,
): Promise<void> {
  if (await isStored(trx, key)) return;
  await spendQuotaOnRow(trx, key.userId);
  const firstWeek = mondayOf(localDate(now.getTime(), knownZoneOrUtc(timeZone)));
  await trx
    .insertInto('helpRequests')
    .values({ ...key, ...tip, firstWeek, askedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('conflict', 'You have asked for help already'));
}

export async function stopHelp(trx: Db, key: RequestKey, now: Date): Promise<void> {
  if (!(await isStored(trx, key))) return rememberAsStopped(trx, key, now);

  const stopped = await trx
    .updateTable('helpRequests')
    .set('stoppedAt', now)
    .where((eb) => eb.and(key))
    .where('stoppedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (stopped) await trx.deleteFrom('sharedWeeks').where('userId', '=', key.userId).execute();
}

/** A restore has lost the request. A second phone, which still takes it for open, will resend it. */
async function rememberAsStopped(trx: Db, key: RequestKey, now: Date): Promise<void> {
  await spendQuotaOnRow(trx, key.userId);
  const firstWeek = mondayOf(localDate(now.getTime(), 'UTC'));
  await trx
    .insertInto('helpRequests')
    .values({ ...key, firstWeek, askedAt: now, stoppedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function isStored(db: Db, key: RequestKey): Promise<boolean> {
  const request = db
    .selectFrom('helpRequests')
    .select('id')
    .where((eb) => eb.and(key));
  return (await request.executeTakeFirst()) !== undefined;
}
