import type { ScoreDetails, SmoothDistance, Trip } from '@fleet/domain';
import { rateTrip } from './rateTrip.ts';

type Analysed<Field extends keyof Trip> = Pick<Trip, Field> & { details: ScoreDetails };

/** The results of an analysed trip, with its disputes as they now stand. */
export function rateStoredTrip({
  events,
  distanceKm,
  durationMin,
  details,
}: Analysed<'events' | 'distanceKm' | 'durationMin'>): Analysed<
  'events' | 'safetyScore' | 'distractionScore'
> &
  SmoothDistance {
  const rating = rateTrip(events, {
    distanceKm: distanceKm - (details.estimated?.distanceKm ?? 0),
    durationMin: durationMin - (details.estimated?.durationMin ?? 0),
    isMeasured: (type) => details.subScores[type] !== null,
  });
  return { ...rating, details: { ...details, ...rating.details } };
}
