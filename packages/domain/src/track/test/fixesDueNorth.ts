import type { GpsFix } from '../../samples/samples.ts';
import { METRES_PER_DEGREE } from '../position.ts';

/** One flawless fix a second, both ends included. */
export function fixesDueNorth({
  speedMps,
  seconds,
}: {
  speedMps: number;
  seconds: number;
}): GpsFix[] {
  return Array.from({ length: seconds + 1 }, (_fix, second) => ({
    t: Date.parse('2027-01-05T11:00:00Z') + second * 1000,
    lat: 52 + (second * speedMps) / METRES_PER_DEGREE,
    lon: -1.5,
    speedMps,
    headingDeg: 0,
    accuracyM: 5,
  }));
}
