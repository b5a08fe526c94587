import { decode } from '@mapbox/polyline';

export interface RouteLine {
  /** Pairs of latitude and longitude. */
  points: [number, number][];
  isEstimated: boolean;
}

/** A route as the lines that a map draws: solid where it was measured, and dashed where estimated. */
export function routeLines(polyline: string, estimatedSegments: number[]): RouteLine[] {
  const points = decode(polyline);
  const lines: RouteLine[] = [];
  let first = 0;
  for (const segment of estimatedSegments) {
    lines.push(
      { points: points.slice(first, segment + 1), isEstimated: false },
      { points: points.slice(segment, segment + 2), isEstimated: true },
    );
    first = segment + 1;
  }
  lines.push({ points: points.slice(first), isEstimated: false });
  return lines.filter((line) => line.points.length > 1);
}
