import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { fillInUnknownWeather } from './fillInUnknownWeather.ts';
import { parseMetarCsv } from './parseMetarCsv.ts';
import { readMetarText } from './readMetarText.ts';
import type { Observation } from './readObservation.ts';

export interface WeatherImport {
  observationCount: number;
  from: Date;
  to: Date;
  /** Trips that were scored before these observations arrived, and now have their weather. */
  filledTripCount: number;
  /** Why each faulty row was skipped. */
  faults: string[];
}

/** Loads a METAR CSV, plain or gzipped. `name` is what an error calls it. */
export async function importWeather(
  db: Db,
  name: string,
  stream: AsyncIterable<Uint8Array>,
): Promise<WeatherImport> {
  const { observations, faults } = parseMetarCsv(name, await readMetarText(name, stream));
  observations.sort((first, second) => first.t - second.t);
  await storeObservations(db, observations);

  const from = new Date(observations[0].t);
  const to = new Date(observations[observations.length - 1].t);
  const filledTripCount = await fillInUnknownWeather(db, from, to);
  return { observationCount: observations.length, from, to, filledTripCount, faults };
}

export function describeWeatherImport(report: WeatherImport): string {
  const { observationCount, from, to, filledTripCount, faults } = report;
  const period = `${from.toISOString()} to ${to.toISOString()}`;
  return [
    ...faults.map((fault) => `Skipped a row. ${fault}`),
    `Weather from ${period}. Observations: ${observationCount}. Trips filled in: ${filledTripCount}.`,
  ].join('\n');
}

/** A report that comes again may be a correction, so the later one wins. */
async function storeObservations(db: Db, oldestFirst: Observation[]): Promise<void> {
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
