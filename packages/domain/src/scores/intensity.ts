import type { Intensity } from '../trips/drivingEvent.ts';

export const HARSH_EVENT_TYPES = ['harsh_brake', 'harsh_accel', 'harsh_turn'] as const;
export type HarshEventType = (typeof HARSH_EVENT_TYPES)[number];

export function isHarsh(type: string): type is HarshEventType {
  return type in HARSH_THRESHOLDS_G;
}

/** Reached by the vehicle's own acceleration, averaged over one second. */
export const HARSH_THRESHOLDS_G: Record<HarshEventType, number> = {
  harsh_brake: 0.3,
  harsh_accel: 0.3,
  harsh_turn: 0.35,
};

export function harshIntensity(type: HarshEventType, peakG: number): Intensity {
  // In thousandths, as the peak is stored, so that the two never disagree at a boundary.
  const excessMilliG = Math.round((peakG - HARSH_THRESHOLDS_G[type]) * 1000);
  return grade(excessMilliG, { medium: 100, high: 200 });
}

export function speedingIntensity(peakKmh: number, limitKmh: number): Intensity {
  const excessPercent = ((peakKmh - limitKmh) * 100) / limitKmh;
  return grade(excessPercent, { medium: 20, high: 30 });
}

export function phoneIntensity(durationSec: number): Intensity {
  return grade(durationSec, { medium: 10, high: 60 });
}

function grade(value: number, from: { medium: number; high: number }): Intensity {
  if (value >= from.high) return 'high';
  return value >= from.medium ? 'medium' : 'low';
}
