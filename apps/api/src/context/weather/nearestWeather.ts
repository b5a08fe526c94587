import { METRES_PER_DEGREE } from '@fleet/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { ObservedWeather } from './metarWeather.ts';

const MAX_DISTANCE_DEG = 50_000 / METRES_PER_DEGREE;
export const MAX_AGE = sql`interval '90 minutes'`;

/**
 * SQL for the weather at a place and time, or null. Of the stations within 50 km that reported
 * within 90 minutes it takes the nearest, and of that station's reports the nearest in time.
 */
export function nearestWeather(place: {
  at: Expression<unknown>;
  lat: Expression<unknown>;
  lon: Expression<unknown>;
}): RawBuilder<ObservedWeather | null> {
  const { at, lat, lon } = place;
  const eastDeg = sql`least(abs(station.lon - ${lon}), 360 - abs(station.lon - ${lon})) * cosd(${lat})`;
  const distanceDeg = sql`sqrt((station.lat - ${lat}) ^ 2 + (${eastDeg}) ^ 2)`;
  return sql`(
    select observation.weather
    from weather_stations station
    cross join lateral (
      select weather from weather_observations
      where station_id = station.id and observed_at between ${at} - ${MAX_AGE} and ${at} + ${MAX_AGE}
      order by abs(extract(epoch from observed_at - ${at})), observed_at
      limit 1
    ) observation
    where station.lat between ${lat} - ${MAX_DISTANCE_DEG} and ${lat} + ${MAX_DISTANCE_DEG}
      and ${distanceDeg} <= ${MAX_DISTANCE_DEG}
    order by ${distanceDeg}, station.id
    limit 1
  )`;
}
