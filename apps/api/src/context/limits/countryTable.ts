import { AFRICA } from './countries/africa.ts';
import { AMERICAS } from './countries/americas.ts';
import { ASIA } from './countries/asia.ts';
import { EUROPE } from './countries/europe.ts';
import { OCEANIA } from './countries/oceania.ts';
import { UNITED_STATES } from './countries/unitedStates.ts';
import type { Law } from './countryLimits.ts';

/**
 * By ISO 3166 code. The figures are from the OpenStreetMap wiki's "Default speed limits", revision
 * 2951812 (CC BY-SA 2.0), as parsed by westnordost/osm-legal-default-speeds:
 * https://wiki.openstreetmap.org/wiki/Default_speed_limits
 * Those for British vans are from https://www.gov.uk/speed-limits
 */
export const COUNTRY_TABLE = new Map<string, Law>(
  [AFRICA, AMERICAS, ASIA, EUROPE, OCEANIA, UNITED_STATES].flatMap((laws) => Object.entries(laws)),
);

const ENTRIES_BY_COUNTRY = Map.groupBy(COUNTRY_TABLE, ([code]) => countryOf(code));

/** A subdivision's own law, as for `BE-VLG`. Otherwise every law in the country. */
export function lawsOf(code: string): Law[] {
  const country = countryOf(code);
  const own = code === country ? undefined : COUNTRY_TABLE.get(code);
  return own ? [own] : (ENTRIES_BY_COUNTRY.get(country) ?? []).map(([, law]) => law);
}

function countryOf(code: string): string {
  return code.split('-')[0];
}
