import { expect, test } from 'vitest';
import { endOfPause, shiftAtOrAfter, workingHoursSchema } from './workingHours.ts';

const days = { days: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 };
const nights = { days: [1, 2, 3, 4, 5], startMinute: 22 * 60, endMinute: 6 * 60 };

function pauseEnd(instant, hours, timeZone = 'UTC') {
  return new Date(endOfPause(Date.parse(instant), hours, timeZone)).toISOString();
}

test.each([{ days: [] }, { days: [8] }, { startMinute: 24 * 60 }, { endMinute: 0.5 }])(
  'working hours with %j are refused',
  (fault) => {
    expect(workingHoursSchema.safeParse({ ...days, ...fault }).success).toBe(false);
  },
);

test('a shift keeps its local time when summer time begins', () => {
  expect(shiftAtOrAfter(Date.parse('2027-03-26T17:00Z'), days, 'Europe/London')).toEqual({
    startAt: Date.parse('2027-03-29T08:00Z'),
    endAt: Date.parse('2027-03-29T16:00Z'),
  });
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
