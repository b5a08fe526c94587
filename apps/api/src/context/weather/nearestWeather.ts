import { METRES_PER_DEGREE } from '@fleet/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { ObservedWeather } from './metarWeather.ts';

const MAX_DISTANCE_DEG = 50_000 / METRES_PER_DEGREE;
export const MAX_AGE = sql`interval '90 minutes'`;

/** SQL for the weather at a place and time, or null. */
export function nearestWeather(place: {
  at: Date | Expression<unknown>;
  lat: number | Expression<unknown>;
  lon: number | Expression<unknown>;
}): RawBuilder<ObservedWeather | null> {
  const { at, lat, lon } = place;
  return sql`nearest_weather(${at}, ${lat}, ${lon}, ${MAX_DISTANCE_DEG}, ${MAX_AGE})`;
}
