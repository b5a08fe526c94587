import { retryDelayMs } from './backoff';

test('each try waits twice as long as the one before', () => {
  expect([1, 2, 3, 4].map((tries) => retryDelayMs(tries, 0))).toEqual([2000, 4000, 8000, 16_000]);
});

test('no wait is longer than a quarter of an hour', () => {
  expect(retryDelayMs(5000, 0)).toBe(900_000);
});

test('chance takes off half at most', () => {
  expect(retryDelayMs(2, 1)).toBe(2000);
});
