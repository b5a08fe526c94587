import { sql } from 'kysely';
import { MAX_AGE, nearestWeather } from '../../context/weather/nearestWeather.ts';
import type { Db } from '../../platform/db/database.ts';
import { fillInWeather } from './fillInWeather.ts';

/** For trips that were scored before the observations of this period arrived. Gives their number. */
export async function fillInUnknownWeather(db: Db, from: Date, to: Date): Promise<number> {
  const trips = await db
    .selectFrom('trips')
    .select(({ ref }) => [
      'userId',
      'id as tripId',
      nearestWeather({
        at: ref('midpointAt'),
        lat: ref('midpointLat'),
        lon: ref('midpointLon'),
      }).as('weather'),
    ])
    .where('weather', '=', 'unknown')
    .where('midpointAt', '>=', sql<string>`${from}::timestamptz - ${MAX_AGE}`)
    .where('midpointAt', '<=', sql<string>`${to}::timestamptz + ${MAX_AGE}`)
    .execute();

  let filledCount = 0;
  for (const { weather, ...key } of trips) {
    if (weather && (await fillInWeather(db, key, weather))) filledCount++;
  }
  return filledCount;
}
