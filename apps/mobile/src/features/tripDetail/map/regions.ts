import {
  degreesBetween,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Position,
} from '@fleet/domain';
import { extent } from '../../../data/routeOutline';
import type { RoutePoint } from '../../../ui/routeLines';
import type { MapRegion } from '../../../ui/screenServices';

/** So that no pin is cut off. */
const WITH_MARGINS = 1.4;
/** A few streets, by which a driver can tell the place. */
const LEAST_SPAN_M = 400;
/** From a view's middle to its edge, and a whole view more. */
const NEAR_SPANS = 1.5;

export function regionAround(points: RoutePoint[]): MapRegion {
  // Longitudes count from the first, since a route may cross the 180th meridian.
  const [, firstLon] = points[0];
  const across = extent(points.map((point) => degreesBetween(firstLon, point[1])));
  const up = extent(points.map((point) => point[0]));
  return {
    lat: up.middle,
    lon: degreesBetween(0, firstLon + across.middle),
    latSpan: Math.max(up.length * WITH_MARGINS, LEAST_SPAN_M / METRES_PER_DEGREE),
    lonSpan: Math.max(across.length * WITH_MARGINS, LEAST_SPAN_M / metresPerDegreeEast(up.middle)),
  };
}

/** What a square map shows of a region. It stands in until the map has told its own view. */
export function squared(region: MapRegion): MapRegion {
  const sideM = Math.max(metresAcross(region), region.latSpan * METRES_PER_DEGREE);
  return {
    ...region,
    latSpan: sideM / METRES_PER_DEGREE,
    lonSpan: sideM / metresPerDegreeEast(region.lat),
  };
}

export function metresAcross({ lat, lonSpan }: MapRegion): number {
  return lonSpan * metresPerDegreeEast(lat);
}

/** Within the view, or within one drag of it. */
export function isNear(view: MapRegion, { lat, lon }: Position): boolean {
  return (
    Math.abs(lat - view.lat) < NEAR_SPANS * view.latSpan &&
    Math.abs(degreesBetween(view.lon, lon)) < NEAR_SPANS * view.lonSpan
  );
}

function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
