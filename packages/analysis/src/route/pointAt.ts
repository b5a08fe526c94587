import { countLeading, degreesBetween, isGap, type Position, type TrackPoint } from '@fleet/domain';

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

/** The two neighbouring points between which a moment falls. */
export function pointsAround<Point extends { t: number }>(
  track: Point[],
  t: number,
): [Point, Point] | null {
  const last = track.length - 1;
  if (last < 1 || t < track[0].t || t > track[last].t) return null;
  const reached = countLeading(track, (point) => point.t <= t);
  const next = Math.min(reached, last);
  return [track[next - 1], track[next]];
}
