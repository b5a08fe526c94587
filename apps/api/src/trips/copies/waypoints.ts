import { isDeletedAt, type LeftOutStretch } from '@fleet/analysis';
import {
  degreesBetween,
  MINUTE_MS,
  periodsAround,
  trackDistanceKm,
  type Period,
  type TrackPoint,
} from '@fleet/domain';
import type { Waypoint } from '../../platform/db/tables/trips.ts';

/**
 * The two ends of a track, and its first point in each minute of the clock, so that two phones
 * note the same moments. Empty for a track that spans no time.
 */
export function waypointsOf(track: TrackPoint[], leftOut: LeftOutStretch[]): Waypoint[] {
  if (track.length < 2) return [];
  const minuteAt = (index: number): number => Math.floor(track[index].t / MINUTE_MS);
  const noted = [...track.keys()].filter(
    (index) => index === 0 || index === track.length - 1 || minuteAt(index) > minuteAt(index - 1),
  );
  let metres = 0;
  return noted.map((index, order) => {
    const { t, lat, lon } = track[index];
    metres += 1000 * trackDistanceKm(track.slice(noted[order - 1] ?? 0, index + 1));
    const place = isDeletedAt(leftOut, t) ? undefined : { lat, lon };
    return { t, metres: Math.round(metres), place };
  });
}

export function withoutPlaces(waypoints: Waypoint[]): Waypoint[] {
  return waypoints.map(({ t, metres }) => ({ t, metres }));
}

export function periodOf(waypoints: Waypoint[]): Period {
  return { startAt: waypoints[0].t, endAt: waypoints[waypoints.length - 1].t };
}

export function metresOutside(waypoints: Waypoint[], stretches: Period[]): number {
  const metresAt = (t: number): number => waypointAt(waypoints, t).metres;
  return periodsAround(stretches, periodOf(waypoints)).reduce(
    (sum, { startAt, endAt }) => sum + metresAt(endAt) - metresAt(startAt),
    0,
  );
}

/** For a moment within their period, as if each step were straight and steady. A gap has no place. */
export function waypointAt(waypoints: Waypoint[], t: number): Waypoint {
  const next = waypoints.findIndex((waypoint, index) => index > 0 && waypoint.t >= t);
  const [from, to] = [waypoints[next - 1], waypoints[next]];
  const share = (t - from.t) / (to.t - from.t);
  const metres = from.metres + share * (to.metres - from.metres);
  const isInGap = Math.min(t - from.t, to.t - t) > MINUTE_MS / 2;
  if (isInGap || !from.place || !to.place) return { t, metres };
  const lat = from.place.lat + share * (to.place.lat - from.place.lat);
  const lon = from.place.lon + share * degreesBetween(from.place.lon, to.place.lon);
  return { t, metres, place: { lat, lon } };
}
