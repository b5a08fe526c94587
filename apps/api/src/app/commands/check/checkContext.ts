import { sql } from 'kysely';
import { roadWarnings } from '../../../context/missingContextWarnings.ts';
import { describeRegions } from '../../../context/roads/regions.ts';
import { MAX_AGE } from '../../../context/weather/nearestWeather.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Finding } from './Finding.ts';

export async function checkRoads(db: Db): Promise<Finding[]> {
  const warnings = await roadWarnings(db);
  if (warnings.length > 0) return warnings.map((fix) => ({ fix }));
  return [{ ok: await describeRegions(db) }];
}

export async function checkWeather(db: Db, { hasFeed }: { hasFeed: boolean }): Promise<Finding> {
  const recent = await db
    .selectFrom('weatherObservations')
    .select('observedAt')
    .where('observedAt', '>', sql<string>`now() - ${MAX_AGE}`)
    .orderBy('observedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (recent) return { ok: `The latest report is from ${recent.observedAt}.` };

  const remedy = hasFeed
    ? 'The worker fetches WEATHER_FEED_URL every ten minutes, and its log says why that fails.'
    : 'Set WEATHER_FEED_URL.';
  return { fix: `There is no recent report, so new trips have unknown weather. ${remedy}` };
}
