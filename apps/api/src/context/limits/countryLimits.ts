import { KM_PER_MILE } from '@fleet/domain';

export const NO_LIMIT = Infinity;
/** The law leaves the figure to signs or to each town, so a road with this value has an unknown limit. */
export const NO_DEFAULT = null;
/** No law puts a figure on "walking pace". This is the top of the range that courts have allowed. */
export const WALKING_PACE_KMH = 15;

export const mph = (miles: number): number => miles * KM_PER_MILE;

/** What OpenStreetMap means by `DE:urban` and the like, by the word after the colon. */
export type ImplicitLimits = Record<string, number | typeof NO_DEFAULT>;

/**
 * In km/h. A figure that is too low blames a driver wrongly, so where the law varies by region or
 * season, is about to rise or is in doubt, this holds the highest.
 */
export interface CountryLimits {
  /** The highest limit for any vehicle on any public road. */
  top: number;
  implicit?: ImplicitLimits;
  /** By the second part of the ISO 3166-2 code: `VLG` for `BE-VLG:rural`. */
  regions?: Record<string, ImplicitLimits>;
}
