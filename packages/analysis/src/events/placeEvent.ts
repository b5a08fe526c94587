import { KMH_PER_MPS, type DrivingEvent, type TrackPoint } from '@fleet/domain';
import type { CostedEvent } from './foundEvent.ts';
import { pointAt } from '../route/pointAt.ts';
import { snapToRoute } from '../route/route.ts';

/** An event as it is stored and synced, with no more digits than mean something. */
export function placeEvent(
  event: CostedEvent,
  track: TrackPoint[],
  route: TrackPoint[],
): Omit<DrivingEvent, 'id' | 'dispute' | 'trace'> {
  const point = pointAt(track, event.t);
  const place = point && snapToRoute(route, event.t, point);
  return {
    type: event.type,
    at: new Date(event.t).toISOString(),
    lat: place && round(place.lat, 6),
    lon: place && round(place.lon, 6),
    speedKmh: point && round(event.peakKmh ?? point.speedMps * KMH_PER_MPS, 1),
    intensity: event.intensity,
    durationSec: event.durationSec,
    stretchKm: event.stretchKm,
    peakG: event.peakG ?? null,
    limitKmh: event.limitKmh ?? null,
    limitSource: event.limitSource,
    phoneUse: event.phoneUse ?? null,
    cost: event.cost,
  };
}

function round(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}
