import { MINUTE_MS } from '../time/units.ts';

const MIN_TRIP_KM = 1;
const MIN_TRIP_MS = 3 * MINUTE_MS;

export function meetsMinimum(distanceKm: number, durationMs: number): boolean {
  return distanceKm >= MIN_TRIP_KM && durationMs >= MIN_TRIP_MS;
}
