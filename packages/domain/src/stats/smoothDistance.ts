import type { StretchKm } from '../trips/drivingEvent.ts';

/** Of a trip, or of several. Both are zero where safety was not measured. */
export interface SmoothDistance {
  smoothKm: number;
  measuredKm: number;
}

/** A trip is cut into kilometres from its start, and an event spoils each one that it touches. */
export function smoothDistance(events: StretchKm[], measuredKm: number): SmoothDistance {
  const lastKilometre = Math.ceil(measuredKm) - 1;
  const kilometreAt = (km: number): number => Math.min(Math.floor(km), lastKilometre);
  const isSpoilt = Array<boolean>(lastKilometre + 1).fill(false);
  for (const [from, to] of events) isSpoilt.fill(true, kilometreAt(from), kilometreAt(to) + 1);

  const lengthsKm = isSpoilt.map((spoilt, start) => (spoilt ? 0 : Math.min(1, measuredKm - start)));
  return { smoothKm: lengthsKm.reduce((sum, km) => sum + km, 0), measuredKm };
}

/** Adds up trips or weeks. One that a phone pulled from an older server has neither figure. */
export function totalSmoothDistance(parts: Partial<SmoothDistance>[]): SmoothDistance {
  return {
    smoothKm: parts.reduce((sum, { smoothKm = 0 }) => sum + smoothKm, 0),
    measuredKm: parts.reduce((sum, { measuredKm = 0 }) => sum + measuredKm, 0),
  };
}

/** From 0 to 1, over these trips or weeks together. Null if nothing was measured. */
export function smoothShare(parts: Partial<SmoothDistance>[]): number | null {
  const { smoothKm, measuredKm } = totalSmoothDistance(parts);
  return measuredKm > 0 ? smoothKm / measuredKm : null;
}

/** To a whole percent, of which only a distance with no event has 100. */
export function roundSmoothShare(share: number): number {
  return share === 1 ? 1 : Math.min(99, Math.round(share * 100)) / 100;
}
