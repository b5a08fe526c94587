import { METRES_PER_DEGREE, type Position, type TrackPoint } from '@fleet/domain';
import polyline from '@mapbox/polyline';
import { lineString } from '@turf/helpers';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import simplify from 'simplify-js';
import { pointsAround } from './pointAt.ts';

/** About a lane's width, so the drawn route stays on its road. */
const TOLERANCE_DEG = 4 / METRES_PER_DEGREE;
/** Simplifying a zigzag takes time with the square of its length, so it is done in pieces. */
const PIECE_POINTS = 300;
/** More than six hours of one fix a second. A denser track is thinned first. */
const MOST_POINTS = 25_000;

/** The few points of a track that are needed to draw it. */
export function simplifyRoute(wholeTrack: TrackPoint[]): TrackPoint[] {
  const stride = Math.ceil(wholeTrack.length / MOST_POINTS);
  const track = wholeTrack.filter((_point, index) => index % stride === 0);
  const route = track.slice(0, 1);
  for (let start = 0; start < track.length - 1; start += PIECE_POINTS) {
    const piece = track
      .slice(start, start + PIECE_POINTS + 1)
      .map((point) => ({ point, x: point.lon, y: point.lat }));
    const needed = new Set(simplify(piece, TOLERANCE_DEG).slice(1));
    route.push(...piece.filter((corner) => needed.has(corner)).map(({ point }) => point));
  }
  return route;
}

export function encodeRoute(route: Position[]): string {
  return polyline.encode(route.map(({ lat, lon }) => [lat, lon]));
}

/** Moves a place onto the part of the route driven at that time, so that its marker sits on the line. */
export function snapToRoute(route: TrackPoint[], t: number, place: Position): Position {
  const segment = pointsAround(route, t);
  if (!segment) return place;
  const line = lineString(segment.map(({ lat, lon }) => [lon, lat]));
  const [lon, lat] = nearestPointOnLine(line, [place.lon, place.lat]).geometry.coordinates;
  return { lat, lon };
}
