import { offsetMetres } from '@fleet/domain';
import { decode } from '@mapbox/polyline';
import simplify from 'simplify-js';

/** The side of the square that an outline fills. */
export const OUTLINE_SIZE = 99;

/** Under a point on screen. */
const TOLERANCE = 1.5;
/** A longer route is thinned first, since so small a drawing could not show more. */
const MOST_POINTS = 200;

/** A route's shape, north up, as the `points` of an SVG polyline. It tells neither place nor size. */
export function routeOutline(polyline: string): string {
  const route = decode(polyline);
  const stride = Math.ceil(route.length / MOST_POINTS);
  const offsets = route
    .filter((_point, index) => index % stride === 0 || index === route.length - 1)
    .map(([lat, lon]) => offsetMetres({ lat: route[0][0], lon: route[0][1] }, { lat, lon }));

  const across = extent(offsets.map(({ east }) => east));
  const up = extent(offsets.map(({ north }) => north));
  const scale = OUTLINE_SIZE / Math.max(1, across.length, up.length);
  const points = offsets.map(({ east, north }) => ({
    x: OUTLINE_SIZE / 2 + (east - across.middle) * scale,
    y: OUTLINE_SIZE / 2 - (north - up.middle) * scale,
  }));
  return simplify(points, TOLERANCE)
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}

export function extent(values: number[]): { middle: number; length: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, length: most - least };
}
