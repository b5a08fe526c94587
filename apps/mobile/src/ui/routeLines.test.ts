import { encode } from '@mapbox/polyline';
import { routeLines } from './routeLines';

const points = [0, 1, 2, 3, 4].map((step) => [52 + step, -1]);

test('a route with no estimate is one solid line', () => {
  expect(routeLines(encode(points), [])).toEqual([{ points, isEstimated: false }]);
});

test('each estimated leg is a line of its own, and the lines meet', () => {
  expect(routeLines(encode(points), [0, 3])).toEqual([
    { points: points.slice(0, 2), isEstimated: true },
    { points: points.slice(1, 4), isEstimated: false },
    { points: points.slice(3), isEstimated: true },
  ]);
});
