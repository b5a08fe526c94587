import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';
import type { Observation } from './readObservation.ts';

/** A report that comes again may be a correction, so the later one wins. */
export async function storeObservations(db: Db, oldestFirst: Observation[]): Promise<void> {
  const column = (key: keyof Observation): unknown[] => oldestFirst.map((row) => row[key]);
  await sql`
    with report as (
      select * from unnest(
        ${column('stationId')}::text[],
        ${column('lat')}::float8[],
        ${column('lon')}::float8[],
        ${column('t')}::float8[],
        ${column('weather')}::text[]
      ) with ordinality as report (station_id, lat, lon, t, weather, position)
    ),
    stations as (
      insert into weather_stations as old (id, lat, lon)
      select distinct on (station_id) station_id, lat, lon
      from report order by station_id, position desc
      on conflict (id) do update set lat = excluded.lat, lon = excluded.lon
      where (old.lat, old.lon) <> (excluded.lat, excluded.lon)
    )
    insert into weather_observations as old (station_id, observed_at, weather)
    select distinct on (station_id, t) station_id, to_timestamp(t / 1000), weather
    from report order by station_id, t, position desc
    on conflict (station_id, observed_at) do update set weather = excluded.weather
    where old.weather <> excluded.weather
  `.execute(db);
}
