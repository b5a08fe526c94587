import { z } from 'zod';
import { scoreSchema, type Trip } from '../trips/trip.ts';
import { smoothShare } from './smoothDistance.ts';

export const tripTotalsSchema = z.object({
  trips: z.int(),
  distanceKm: z.number(),
  drivingMin: z.number(),
  safetyScore: scoreSchema,
  distractionScore: scoreSchema,
  smoothShare: z.number().nullable(),
  weightedEventsPer100Km: z.number().nullable(),
});
type TripTotals = z.infer<typeof tripTotalsSchema>;

export type TripFigures = Pick<
  Trip,
  'distanceKm' | 'durationMin' | 'safetyScore' | 'distractionScore' | 'smoothKm' | 'measuredKm'
> & { status: string; details: { weightedEventsPer100Km: number | null } | null };

/** Sums and distance-weighted means over the scored trips among those given. */
export function tripTotals(trips: TripFigures[]): TripTotals {
  const scored = trips.filter((trip) => trip.status === 'scored');
  return {
    trips: scored.length,
    distanceKm: scored.reduce((sum, trip) => sum + trip.distanceKm, 0),
    drivingMin: scored.reduce((sum, trip) => sum + trip.durationMin, 0),
    safetyScore: distanceWeightedMean(scored, (trip) => trip.safetyScore),
    distractionScore: distanceWeightedMean(scored, (trip) => trip.distractionScore),
    smoothShare: smoothShare(scored),
    weightedEventsPer100Km: distanceWeightedMean(
      scored,
      (trip) => trip.details?.weightedEventsPer100Km ?? null,
    ),
  };
}

/** Trips in which the value was not measured count for nothing. Null if none has it. */
export function distanceWeightedMean<Item extends { distanceKm: number }>(
  trips: Item[],
  valueOf: (trip: Item) => number | null,
): number | null {
  let weightedSum = 0;
  let distanceKm = 0;
  for (const trip of trips) {
    const value = valueOf(trip);
    if (value === null) continue;
    weightedSum += value * trip.distanceKm;
    distanceKm += trip.distanceKm;
  }
  // Without rounding, a mean of tens can come to 10.000000000000002 and win a tie.
  return distanceKm > 0 ? Number((weightedSum / distanceKm).toFixed(6)) : null;
}
