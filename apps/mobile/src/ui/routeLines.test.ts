import { routeLines, speedingLines } from './routeLines';

const points = [0, 1, 2, 3, 4].map((step) => [52 + step, -1]);

test('a route with no estimate is one solid line', () => {
  expect(routeLines(points, [])).toEqual([{ points, kind: 'measured' }]);
});

test('each estimated leg is a line of its own, and the lines meet', () => {
  expect(routeLines(points, [0, 3])).toEqual([
    { points: points.slice(0, 2), kind: 'estimated' },
    { points: points.slice(1, 4), kind: 'measured' },
    { points: points.slice(3), kind: 'estimated' },
  ]);
});

test.each([
  [
    [0.5, 2.25],
    [52.5, 53, 54, 54.25],
  ],
  [
    [1.25, 1.75],
    [53.25, 53.75],
  ],
  [
    [3, 4],
    [55, 56],
  ],
])('speeding along %j passes the latitudes %j', (stretch, latitudes) => {
  const [line] = speedingLines(points, [{ routeStretches: [stretch] }]);

  expect(line.points.map(([lat]) => lat)).toEqual(latitudes);
});
