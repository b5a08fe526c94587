import type { Samples } from '@fleet/domain';

/** The same drive, this much later. */
export function shiftSamples({ gps, accel, screen, activity }: Samples, byMs: number): Samples {
  const later = <Reading extends { t: number }>(reading: Reading): Reading => ({
    ...reading,
    t: reading.t + byMs,
  });
  return {
    gps: gps.map(later),
    accel: { ...accel, t: accel.t.map((t) => t + byMs) },
    screen: screen.map(later),
    activity: activity.map(later),
  };
}
