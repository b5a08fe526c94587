import { parseMetarCsv } from '../../context/weather/parseMetarCsv.ts';
import { readMetarText } from '../../context/weather/readMetarText.ts';
import { storeObservations } from '../../context/weather/storeObservations.ts';
import type { Db } from '../../platform/db/database.ts';
import { fillInUnknownWeather } from './fillInUnknownWeather.ts';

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
