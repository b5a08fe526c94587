import { expect, test } from 'vitest';
import { leaderboardName } from './leaderboardName.ts';

test.each([
  [{ leaderboardOptOut: false, alias: 'Fox' }, 'Dana'],
  [{ leaderboardOptOut: true, alias: 'Fox' }, 'Fox'],
  [{ leaderboardOptOut: true, alias: null }, 'Driver #42'],
])('a driver with %j appears as %s', (choices, name) => {
  expect(leaderboardName({ displayName: 'Dana', driverNumber: 42, ...choices }, 'en')).toBe(name);
});
