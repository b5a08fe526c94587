import { degreesBetween } from '@fleet/domain';

/** A latitude and a longitude. */
export type RoutePoint = [number, number];

export interface RouteLine {
  points: RoutePoint[];
  kind: 'measured' | 'estimated' | 'speeding';
}

/** A route as the lines that a map draws. The way on from each of `estimatedSegments` is estimated. */
export function routeLines(route: RoutePoint[], estimatedSegments: number[]): RouteLine[] {
  const lines: RouteLine[] = [];
  let first = 0;
  for (const segment of estimatedSegments) {
    lines.push(
      { points: route.slice(first, segment + 1), kind: 'measured' },
      { points: route.slice(segment, segment + 2), kind: 'estimated' },
    );
    first = segment + 1;
  }
  lines.push({ points: route.slice(first), kind: 'measured' });
  return lines.filter((line) => line.points.length > 1);
}

/** The lines to draw over a route for these events. */
export function speedingLines(
  route: RoutePoint[],
  events: { routeStretches?: [number, number][] }[],
): RouteLine[] {
  return events
    .flatMap(({ routeStretches = [] }) => routeStretches)
    .map(([from, to]) => {
      const between = route.slice(Math.floor(from) + 1, Math.ceil(to));
      return { points: [pointAt(route, from), ...between, pointAt(route, to)], kind: 'speeding' };
    });
}

function pointAt(route: RoutePoint[], place: number): RoutePoint {
  const [lat, lon] = route[Math.floor(place)];
  const [nextLat, nextLon] = route[Math.ceil(place)];
  const share = place % 1;
  return [
    lat + share * (nextLat - lat),
    degreesBetween(0, lon + share * degreesBetween(lon, nextLon)),
  ];
}
