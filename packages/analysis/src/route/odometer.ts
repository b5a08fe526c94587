import { odometerKm, SECOND_MS, type StretchKm, type TrackPoint } from '@fleet/domain';
import { pointsAround } from './pointAt.ts';

interface Odometer {
  distanceKm: number;
  stretchOf(event: { t: number; durationSec: number }): StretchKm;
}

/** It runs along each part of a track, and stands still between them. */
export function odometer(parts: TrackPoint[][]): Odometer {
  const readings: { t: number; km: number }[] = [];
  for (const part of parts) {
    const startKm = readings.at(-1)?.km ?? 0;
    odometerKm(part).forEach((km, index) => readings.push({ t: part[index].t, km: startKm + km }));
  }

  function kmAt(t: number): number {
    const [from, to] = pointsAround(readings, t) ?? [];
    if (!from || !to) return readings.findLast((reading) => reading.t <= t)?.km ?? 0;
    return from.km + ((to.km - from.km) * (t - from.t)) / (to.t - from.t);
  }

  return {
    distanceKm: readings.at(-1)?.km ?? 0,
    stretchOf: ({ t, durationSec }) => [
      toMetre(kmAt(t)),
      toMetre(kmAt(t + durationSec * SECOND_MS)),
    ],
  };
}

function toMetre(km: number): number {
  return Number(km.toFixed(3));
}
