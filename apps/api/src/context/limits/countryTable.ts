import { EUROPE } from './countries/europe.ts';
import { NORTH_AMERICA } from './countries/northAmerica.ts';
import type { CountryLimits, ImplicitLimits } from './countryLimits.ts';

/** By ISO 3166-1 code. */
export const COUNTRY_TABLE: Record<string, CountryLimits> = { ...EUROPE, ...NORTH_AMERICA };

/** A country's implicit values in km/h, under names such as `BE:urban` and `BE-VLG:rural`. */
export function implicitValuesOf(country: string): [string, number | null][] {
  const { implicit = {}, regions = {} } = COUNTRY_TABLE[country];
  return [
    ...named(country, implicit),
    ...Object.entries(regions).flatMap(([region, limits]) => named(`${country}-${region}`, limits)),
  ];
}

function named(place: string, limits: ImplicitLimits): [string, number | null][] {
  return Object.entries(limits).map(([kind, kmh]) => [`${place}:${kind}`, kmh]);
}
