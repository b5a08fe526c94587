export const KM_PER_MILE = 1.609344;

export const UNIT_SETTINGS = ['automatic', 'km', 'miles'] as const;
export type UnitSetting = (typeof UNIT_SETTINGS)[number];

/** For showing and asking only. All that is stored, sent or scored is in kilometres. */
export type DistanceUnit = Exclude<UnitSetting, 'automatic'>;

export const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, miles: KM_PER_MILE };

/** Where speed limits are signed in mph. */
export const MILE_REGIONS = [
  // The United States and its territories
  ...['US', 'AS', 'GU', 'MP', 'PR', 'VI'],
  // The United Kingdom, its dependencies and its territories
  ...['GB', 'GG', 'IM', 'JE', 'AI', 'FK', 'KY', 'MS', 'SH', 'TC', 'VG'],
  // The Caribbean, Liberia and the Pacific
  ...['AG', 'BS', 'BZ', 'DM', 'GD', 'KN', 'LC', 'VC', 'LR', 'FM', 'MH', 'PW', 'WS'],
];

/** `region` is a country code such as `GB`. */
export function distanceUnitFor(setting: UnitSetting, region: string): DistanceUnit {
  if (setting !== 'automatic') return setting;
  return MILE_REGIONS.includes(region) ? 'miles' : 'km';
}
