import { CONTEXT_MIN_TRIPS } from './contextStats.ts';

interface TripWithPhoneUse {
  durationMin: number;
  details: { phoneUseMin: number | null; estimated?: { durationMin: number } } | null;
}

/** A figure over a driver's other trips, or null while too few have it to call it their usual. */
export function usualOf<Trip>(
  trips: Trip[],
  figureOf: (trips: Trip[]) => number | null,
): number | null {
  const measured = trips.filter((trip) => figureOf([trip]) !== null);
  return measured.length < CONTEXT_MIN_TRIPS ? null : figureOf(measured);
}

/** It goes on where the distraction score stops at zero. Null if no trip measured it. */
export function phoneMinPerHour(trips: TripWithPhoneUse[]): number | null {
  let phoneMin = 0;
  let measuredMin = 0;
  for (const { durationMin, details } of trips) {
    if (!details || details.phoneUseMin === null) continue;
    phoneMin += details.phoneUseMin;
    measuredMin += durationMin - (details.estimated?.durationMin ?? 0);
  }
  return measuredMin > 0 ? (phoneMin * 60) / measuredMin : null;
}
