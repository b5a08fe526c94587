import {
  type DistanceUnit,
  distanceUnitFor,
  type Language,
  languageOf,
  MILE_REGIONS,
  type UnitSetting,
} from '@fleet/domain';

/** How to write for one person. */
export interface Reader {
  language: Language;
  /** For dates and numbers among words, so always in `language`. */
  locale: string;
  /** For CSV files. A German computer gets English words, but its Excel expects semicolons. */
  spreadsheetLocale: string;
  unit: DistanceUnit;
  /** The company's. */
  timeZone: string;
}

export function readerFor(ownLocale: string, units: UnitSetting, timeZone: string): Reader {
  const language = languageOf(ownLocale);
  return {
    language,
    locale: ownLocale.startsWith(`${language}-`) ? ownLocale : language,
    spreadsheetLocale: ownLocale,
    unit: distanceUnitFor(units, mileRegionOf(timeZone) ?? ''),
    timeZone,
  };
}

/** Browsers say `en-US` all over the world, so automatic units follow where the company is. */
function mileRegionOf(companyZone: string): string | undefined {
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: companyZone }).resolvedOptions();
  return MILE_REGIONS.find((region) =>
    new Intl.Locale('en', { region }).getTimeZones()?.includes(timeZone),
  );
}
