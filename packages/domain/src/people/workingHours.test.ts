import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../time/units.ts';
import { nextTimeOnDuty } from './timeOnDuty.ts';
import { asOneShift, recordedShifts, WEEKDAYS, workingHoursSchema } from './workingHours.ts';

const from = (start, end) => ({ startMinute: start * 60, endMinute: end * 60 });
const weekdays = { days: [1, 2, 3, 4, 5], ...from(9, 17) };
const shortFriday = { ...weekdays, byDay: [{ day: 5, ...from(8, 16) }] };

test.each([
  { days: [] },
  { days: [8] },
  { startMinute: 24 * 60 },
  { endMinute: 0.5 },
  { byDay: [{ day: 0, ...from(9, 17) }] },
])('working hours with %j are refused', (fault) => {
  expect(workingHoursSchema.safeParse({ ...weekdays, ...fault }).success).toBe(false);
});

test('a day with times of its own has a shift of its own', () => {
  expect(recordedShifts(shortFriday)).toEqual([
    { days: [1, 2, 3, 4], ...from(9, 17) },
    { days: [5], ...from(8, 16) },
  ]);
});

test('the remembered times of a day off make no shift', () => {
  expect(recordedShifts({ ...shortFriday, days: [1] })).toEqual([{ days: [1], ...from(9, 17) }]);
});

test('hours that are switched off limit no recording', () => {
  expect(recordedShifts({ ...weekdays, recordsAnyTime: true })).toEqual([]);
});

describe("the one shift of the first release's app", () => {
  test('is the whole of hours that are the same every day', () => {
    expect(asOneShift(weekdays)).toEqual(weekdays);
  });

  test('is what all the days share', () => {
    expect(asOneShift(shortFriday)).toEqual({ ...weekdays, ...from(9, 16) });
  });

  test('leaves out a night among days', () => {
    const hours = { ...weekdays, byDay: [{ day: 5, ...from(22, 6) }] };

    expect(asOneShift(hours)).toEqual({ ...weekdays, days: [1, 2, 3, 4] });
  });

  test("never reaches outside the driver's hours", async () => {
    const minute = fc.integer({ min: 0, max: 23 }).map((hour) => hour * 60);
    const times = { startMinute: minute, endMinute: minute };
    const anyHours = fc.record({
      ...times,
      days: fc.subarray(WEEKDAYS, { minLength: 1 }),
      byDay: fc.array(fc.record({ ...times, day: fc.constantFrom(...WEEKDAYS) }), { maxLength: 7 }),
    });
    const anyMoment = fc.integer({ min: 7 * DAY_MS, max: 14 * DAY_MS });

    await fc.assert(
      fc.property(anyHours, anyMoment, (hours, moment) => {
        const { startAt, endAt } = nextTimeOnDuty(moment, [asOneShift(hours)], 'UTC');
        for (const recorded of [startAt, Math.round((startAt + endAt - 1) / 2), endAt - 1]) {
          expect(nextTimeOnDuty(recorded, recordedShifts(hours), 'UTC').startAt).toBe(recorded);
        }
      }),
    );
  });
});
