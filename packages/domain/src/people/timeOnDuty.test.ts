import { expect, test } from 'vitest';
import { endOfPause, nextTimeOnDuty } from './timeOnDuty.ts';

const days = [{ days: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 }];
const nights = [{ days: [1, 2, 3, 4, 5], startMinute: 22 * 60, endMinute: 6 * 60 }];
const mixed = [
  { ...nights[0], days: [3] },
  { ...days[0], days: [2] },
];

function pauseEnd(instant, shifts, timeZone = 'UTC') {
  return new Date(endOfPause(Date.parse(instant), shifts, timeZone)).toISOString();
}

test('a shift keeps its local time when summer time begins', () => {
  expect(nextTimeOnDuty(Date.parse('2027-03-26T17:00Z'), days, 'Europe/London')).toEqual({
    startAt: Date.parse('2027-03-29T08:00Z'),
    endAt: Date.parse('2027-03-29T16:00Z'),
  });
});

test('the next time on duty is the soonest of all the shifts', () => {
  const { startAt } = nextTimeOnDuty(Date.parse('2027-01-04T12:00Z'), mixed, 'UTC');

  expect(startAt).toBe(Date.parse('2027-01-05T09:00Z'));
});

test('a pause lasts until local midnight', () => {
  expect(pauseEnd('2027-01-05T11:00Z', days, 'Europe/Paris')).toBe('2027-01-05T23:00:00.000Z');
});

test('a pause before a night shift covers all of that shift', () => {
  expect(pauseEnd('2027-01-05T15:00Z', nights)).toBe('2027-01-06T06:00:00.000Z');
});

test("a pause in the small hours of a night shift leaves the next night's alone", () => {
  expect(pauseEnd('2027-01-06T02:00Z', nights)).toBe('2027-01-06T06:00:00.000Z');
});

test("a pause on a night worker's day off lasts until midnight", () => {
  expect(pauseEnd('2027-01-10T15:00Z', nights)).toBe('2027-01-11T00:00:00.000Z');
});

test("a pause in a day shift leaves tomorrow's night shift alone", () => {
  expect(pauseEnd('2027-01-05T15:00Z', mixed)).toBe('2027-01-06T00:00:00.000Z');
});
