import { contextStats, weeklyStats, type IsoDate, type WeeklyReport } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';

/** The phone works out the same figures from its own copy of the trips, with the same functions. */
export async function readWeeklyReport(
  db: Db,
  userId: string,
  weekStarts: IsoDate[],
): Promise<WeeklyReport> {
  const trips = await db
    .selectFrom('trips')
    .select(['status', 'weekStart', 'distanceKm', 'durationMin'])
    .select(['safetyScore', 'distractionScore', 'smoothKm', 'measuredKm', 'details'])
    .select(['isNight', 'isWeekend', 'weather', 'traffic'])
    .where('userId', '=', userId)
    .where('weekStart', 'in', weekStarts)
    .execute();
  return { weeks: weeklyStats(trips, weekStarts), contexts: contextStats(trips) };
}
