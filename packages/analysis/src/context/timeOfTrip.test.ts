import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive } from '../../test/analyseDrive.ts';

const LONDON = { lat: 51.51, lon: -0.13 };
const TROMSO = { lat: 69.65, lon: 18.96 };

const twentyMinutesFrom = (time, from = LONDON) =>
  aDrive({ startAt: Date.parse(time), from }).cruise({ kmh: 30, minutes: 20 });

// The sun sets on London at about 16:06 that day.
test.each([
  ['15:50', false],
  ['16:02', true],
])('night goes by the midpoint: from %s it is %s', (time, isNight) => {
  expect(analyseDrive(twentyMinutesFrom(`2027-01-05T${time}Z`)).isNight).toBe(isNight);
});

test('midnight in a polar summer is day', () => {
  expect(analyseDrive(twentyMinutesFrom('2027-06-21T22:35Z', TROMSO)).isNight).toBe(false);
});

test('noon in a polar winter is night', () => {
  expect(analyseDrive(twentyMinutesFrom('2026-12-21T10:30Z', TROMSO)).isNight).toBe(true);
});

test.each([
  ['23:45', false],
  ['23:55', true],
])('the weekend goes by the midpoint: from %s on Friday it is %s', (time, isWeekend) => {
  expect(analyseDrive(twentyMinutesFrom(`2027-01-08T${time}Z`)).isWeekend).toBe(isWeekend);
});

test("the weekend is that of the trip's own zone", () => {
  expect(
    analyseDrive(twentyMinutesFrom('2027-01-08T18:00Z'), { timeZone: 'Asia/Tokyo' }).isWeekend,
  ).toBe(true);
});

test('a trip with no fixes has no midpoint', () => {
  expect(analyseDrive(twentyMinutesFrom('2027-01-05T23:00Z'), { gps: [] }).midpoint).toBeNull();
});
