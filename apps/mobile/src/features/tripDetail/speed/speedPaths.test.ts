import { speedPaths } from './speedPaths';

const plot = { width: 30, topKmh: 100, top: 0, bottom: 100 };
const step = (speedKmh, limitKmh) => ({ speedKmh, limitKmh });

test('an unknown speed breaks the line, and never drops it to zero', () => {
  const { speed } = speedPaths([step(100, null), step(null, null), step(50, null)], plot);

  expect(speed).toBe('M0.0,0.0L5.0,0.0L10.0,0.0' + 'M20.0,50.0L25.0,50.0L30.0,50.0');
});

test('the limit changes in steps, and ends where it is unknown', () => {
  const { limit } = speedPaths([step(40, 100), step(40, 50), step(40, null)], plot);

  expect(limit).toBe('M0.0,0.0L10.0,0.0L10.0,50.0L20.0,50.0');
});

test('a trip’s last moment lies on its last step', () => {
  const { pointAt } = speedPaths([step(100, null), step(100, null), step(50, null)], plot);

  expect(pointAt(1)).toEqual({ x: 25, y: 50 });
});
