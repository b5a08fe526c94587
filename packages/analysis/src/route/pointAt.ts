import { degreesBetween, isGap, type Position, type TrackPoint } from '@fleet/domain';

/** Where the vehicle was at a moment, and how fast it went. Null where GPS cannot say. */
export function pointAt(track: TrackPoint[], t: number): (Position & { speedMps: number }) | null {
  const [from, to] = pointsAround(track, t) ?? [];
  if (!from || !to) return null;
  if (t === from.t) return from;
  if (isGap(from, to)) return null;

  const share = (t - from.t) / (to.t - from.t);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lon: degreesBetween(0, from.lon + share * degreesBetween(from.lon, to.lon)),
    speedMps: from.speedMps + share * (to.speedMps - from.speedMps),
  };
}

/** The two neighbouring points between which a moment falls, found by halving. */
export function pointsAround<Point extends { t: number }>(
  track: Point[],
  t: number,
): [Point, Point] | null {
  let low = 0;
  let high = track.length - 1;
  if (high <= low || t < track[low].t || t > track[high].t) return null;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (track[middle].t <= t) low = middle;
    else high = middle;
  }
  return [track[low], track[high]];
}
