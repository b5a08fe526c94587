import type { EventType } from '../trips/drivingEvent.ts';
import { isCounted } from '../trips/eventDispute.ts';

export interface TripWithEvents {
  distanceKm: number;
  details: { subScores: Record<string, number | null>; estimated?: { distanceKm: number } } | null;
  events: { type: string; dispute?: { status: string } | null }[];
}

export interface EventRate {
  events: number;
  trips: number;
  distanceKm: number;
  per100Km: number;
}

/** Over the driving that would have shown such an event. A null type stands for every type. */
export function eventRate(scoredTrips: TripWithEvents[], type: EventType | null): EventRate {
  const trips = scoredTrips.filter((trip) => isMeasured(trip, type));
  const counts = (event: TripWithEvents['events'][number]): boolean =>
    (type === null || event.type === type) && isCounted(event);
  const events = trips.reduce((sum, trip) => sum + trip.events.filter(counts).length, 0);
  const distanceKm = trips.reduce(
    (sum, trip) => sum + trip.distanceKm - (trip.details?.estimated?.distanceKm ?? 0),
    0,
  );
  const per100Km = distanceKm > 0 ? (events * 100) / distanceKm : 0;
  return { events, trips: trips.length, distanceKm, per100Km };
}

function isMeasured({ details }: TripWithEvents, type: EventType | null): boolean {
  if (!details) return false;
  const scores = type === null ? Object.values(details.subScores) : [details.subScores[type]];
  return scores.some((score) => typeof score === 'number');
}
