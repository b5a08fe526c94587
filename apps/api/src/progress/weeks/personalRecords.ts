import { NO_RECORDS, recordsAfterWeek, type IsoDate, type PersonalRecords } from '@fleet/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { withUserLockUnlessErased } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { CoachingTables } from '../../platform/db/tables/coaching.ts';
import type { Task } from '../../platform/jobs/Task.ts';

type RecordsRow = CoachingTables['personalRecords'];

const BEFORE_EVERY_WEEK = '-infinity';

/** A trip from a clock that is years fast would otherwise end every streak until then. */
const hadBegunOnArrival = sql<boolean>`week_start <= received_at + interval '1 day'`;

export async function readRecords(db: Db, userId: string): Promise<PersonalRecords> {
  return (await readLatestRow(db, userId)).records;
}

/** Goes on from the records of the week before, so a new trip reads only its own week. */
export async function recountRecords(trx: Db, userId: string, fromWeek: IsoDate): Promise<void> {
  await trx
    .deleteFrom('personalRecords')
    .where('userId', '=', userId)
    .where('weekStart', '>=', fromWeek)
    .execute();
  const kept = await readLatestRow(trx, userId);
  const trips = await trx
    .selectFrom('trips')
    .select(['status', 'weekStart', 'distanceKm', 'durationMin', 'details'])
    .select(['safetyScore', 'distractionScore', 'smoothKm', 'measuredKm'])
    .where((eb) => eb.and({ userId, status: 'scored' }))
    .where('weekStart', '>', kept.weekStart)
    .where(hadBegunOnArrival)
    .orderBy('weekStart')
    .orderBy('startAt')
    .execute();

  const rows: RecordsRow[] = [];
  for (const [weekStart, ofWeek] of Map.groupBy(trips, (trip) => trip.weekStart)) {
    const { records } = rows.at(-1) ?? kept;
    rows.push({ userId, weekStart, records: recordsAfterWeek(records, weekStart, ofWeek) });
  }
  if (rows.length > 0) await trx.insertInto('personalRecords').values(rows).execute();
}

/** A migration queues it for each driver whose trips were stored before records were kept. */
export const countRecords: Task = async ({ db }, payload) => {
  const { userId } = z.object({ userId: z.uuid() }).parse(payload);
  await withUserLockUnlessErased(db, userId, (trx) =>
    recountRecords(trx, userId, BEFORE_EVERY_WEEK),
  );
};

async function readLatestRow(db: Db, userId: string): Promise<RecordsRow> {
  const latest = await db
    .selectFrom('personalRecords')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('weekStart', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ?? { userId, weekStart: BEFORE_EVERY_WEEK, records: NO_RECORDS };
}
