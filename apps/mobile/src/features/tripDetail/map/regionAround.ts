import { degreesBetween, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@fleet/domain';
import { extent } from '../../../data/routeOutline';
import type { RoutePoint } from '../../../ui/routeLines';
import type { MapRegion } from '../../../ui/screenServices';

/** So that no pin is cut off. */
const WITH_MARGINS = 1.4;
/** A few streets, by which a driver can tell the place. */
const LEAST_SPAN_M = 400;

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

/** How much ground a map shows from side to side, going by its region until it has told its span. */
export function metresAcross({ lat, latSpan, lonSpan }: MapRegion, toldLonSpan?: number): number {
  if (toldLonSpan) return toldLonSpan * metresPerDegreeEast(lat);
  return Math.max(lonSpan * metresPerDegreeEast(lat), latSpan * METRES_PER_DEGREE);
}

function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
