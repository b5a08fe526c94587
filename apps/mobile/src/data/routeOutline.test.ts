import { encode } from '@mapbox/polyline';
import { routeOutline } from './routeOutline';

const outlineOf = (...points) => routeOutline(encode(points));

test('north is up, and a narrow route is centred', () => {
  expect(outlineOf([52, -1], [52.1, -1])).toBe('50,99 50,0');
});

test('a square block stays square far from the equator', () => {
  expect(outlineOf([60, 10], [60.01, 10], [60.01, 10.02])).toBe('0,99 0,0 99,0');
});

test('a route across the 180th meridian goes the short way', () => {
  expect(outlineOf([-16.8, 179.99], [-16.8, -179.99])).toBe('0,50 99,50');
});

test('a long winding route keeps a few dozen points', () => {
  const points = Array.from({ length: 5000 }, (_, step) => [Math.sin(step / 200), step / 1000]);

  expect(outlineOf(...points).split(' ').length).toBeLessThan(50);
});

test('no route has no outline', () => {
  expect(routeOutline('')).toBe('');
});
