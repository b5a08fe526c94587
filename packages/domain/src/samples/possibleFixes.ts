import type { GpsFix } from './samples.ts';

/** 360 km/h: above any road vehicle, and a high-speed train. */
export const TOP_SPEED_MPS = 100;

/** A fix that may be further off than this says nothing about where the phone is. */
const WIDEST_ACCURACY_M = 1_000_000;

/** Drops the fixes that have no time or place, and makes any impossible value unknown. */
export function possibleFixes(fixes: GpsFix[]): GpsFix[] {
  return fixes.filter(hasTimeAndPlace).map(({ t, lat, lon, speedMps, headingDeg, accuracyM }) => ({
    t,
    lat,
    lon,
    speedMps: fromZeroTo(TOP_SPEED_MPS, speedMps),
    headingDeg: fromZeroTo(360, headingDeg),
    accuracyM: fromZeroTo(WIDEST_ACCURACY_M, accuracyM),
  }));
}

function hasTimeAndPlace({ t, lat, lon, accuracyM }: GpsFix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const isAnywhere = accuracyM !== null && accuracyM > WIDEST_ACCURACY_M;
  return Number.isFinite(t) && isOnEarth && !isAnywhere;
}

function fromZeroTo(most: number, value: number | null): number | null {
  return value !== null && value >= 0 && value <= most ? value : null;
}
