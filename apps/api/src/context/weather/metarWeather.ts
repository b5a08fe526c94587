import type { Weather } from '@fleet/domain';

export type ObservedWeather = Exclude<Weather, 'unknown'>;

/** The worst for driving comes first. Mist, haze, smoke and dry thunder count as clear. */
const WEATHER_CODES: { weather: ObservedWeather; codes: string[] }[] = [
  // Snow, snow grains, ice pellets, snow pellets.
  { weather: 'snow', codes: ['SN', 'SG', 'PL', 'GS'] },
  // Rain, drizzle, hail, precipitation of unknown kind.
  { weather: 'rain', codes: ['RA', 'DZ', 'GR', 'UP'] },
  { weather: 'fog', codes: ['FG'] },
];
/** Marks weather that is seen from the station but is not at it. */
const VICINITY = 'VC';

/** The report says that its weather sensor is out, or that it cannot tell rain (`AO1`). */
const CANNOT_SEE_WEATHER = / (\/\/|PWINO|A[O0]1)( |$)/;
const NO_CLOUD = / (CAVOK|CLR|SKC|NSC|NCD)( |$)/;

/**
 * The weather of one report, from its present-weather groups, such as `-SHRA BR`. Null where a
 * station's silence does not mean that it is dry.
 */
export function metarWeather(groups: string, rawReport: string): ObservedWeather | null {
  if (groups === '' && CANNOT_SEE_WEATHER.test(rawReport) && !NO_CLOUD.test(rawReport)) return null;

  const reported = groups
    .toUpperCase()
    .split(/\s+/)
    .filter((group) => !group.startsWith(VICINITY))
    .flatMap((group): string[] => group.match(/[A-Z]{2}/g) ?? []);
  const found = WEATHER_CODES.find(({ codes }) => codes.some((code) => reported.includes(code)));
  return found?.weather ?? 'clear';
}
