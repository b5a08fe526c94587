import { expect, test } from 'vitest';
import { LANGUAGES } from '../locale/language.ts';
import { isNumberedName, leaderboardName } from './leaderboardName.ts';

test.each([
  [{ leaderboardOptOut: false, alias: 'Fox' }, 'Dana'],
  [{ leaderboardOptOut: true, alias: 'Fox' }, 'Fox'],
  [{ leaderboardOptOut: true, alias: null }, 'Driver #42'],
  [{ leaderboardOptOut: true, alias: 'driver #7' }, 'Driver #42'],
])('a driver with %j appears as %s', (choices, name) => {
  expect(leaderboardName({ displayName: 'Dana', driverNumber: 42, ...choices }, 'en')).toBe(name);
});

test.each(LANGUAGES)('the numbered name in %s is known as one', (language) => {
  const entrant = { leaderboardOptOut: true, alias: null, driverNumber: 42 };

  expect(isNumberedName(leaderboardName(entrant, language))).toBe(true);
});
