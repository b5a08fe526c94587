import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { conditionHolds } from './conditionHolds.ts';

const DATES = { Monday: '2027-01-04', Friday: '2027-01-08', Saturday: '2027-01-09' };

const holds = (condition, day, time) =>
  conditionHolds(condition, Date.parse(`${DATES[day]}T${time}Z`), 'UTC');

test.each([
  ['06:00-19:00', 'Monday', '05:59', 'no'],
  ['06:00-19:00', 'Monday', '06:00', 'yes'],
  ['06:00-19:00', 'Monday', '19:00', 'no'],
  ['( 6:00 - 24:00 )', 'Monday', '23:59', 'yes'],
  ['19:00-06:00', 'Monday', '03:00', 'yes'],
  ['07:00-09:00, 15:00-17:00', 'Monday', '12:00', 'no'],
  ['07:00-09:00, 15:00-17:00', 'Monday', '16:00', 'yes'],
  ['07:00-09:00; 15:00-17:00', 'Monday', '08:00', 'yes'],
])('hours: %s on %s at %s is %s', (condition, day, time, answer) => {
  expect(holds(condition, day, time)).toBe(answer);
});

test.each([
  ['Mo-Fr 07:00-17:00', 'Friday', '12:00', 'yes'],
  ['Mo-Fr 07:00-17:00', 'Saturday', '12:00', 'no'],
  ['Sa,Su', 'Saturday', '00:00', 'yes'],
  ['Sa-Mo', 'Monday', '12:00', 'yes'],
  ['Sa-Mo', 'Friday', '12:00', 'no'],
  ['Mo-Fr 22:00-06:00', 'Saturday', '03:00', 'yes'],
  ['Mo-Fr 22:00-06:00', 'Monday', '03:00', 'no'],
  ['Mo-Fr 07:00-17:00; Fr 07:00-12:00', 'Friday', '14:00', 'no'],
  ['Mo-Fr 07:00-09:00, Fr 12:00-14:00', 'Friday', '08:00', 'yes'],
  ['07:00-17:00; Sa off', 'Saturday', '12:00', 'no'],
  ['(Mo-Fr) AND (07:00-17:00)', 'Monday', '12:00', 'yes'],
])('days: %s on %s at %s is %s', (condition, day, time, answer) => {
  expect(holds(condition, day, time)).toBe(answer);
});

test.each([
  ['Nov-Mar', 'yes'],
  ['Apr-Oct', 'no'],
  ['Jan 08:00-16:00', 'yes'],
  ['Dec 15-Jan 7', 'no'],
  ['Dec 15-Jan 08', 'yes'],
  ['Sep-Jun: Mo-Fr 08:00-16:00', 'yes'],
  ['2026 Oct 01-2027 Feb 28', 'yes'],
  ['2025 Oct 01-2026 Feb 28', 'no'],
])('dates: %s at noon on 8 January 2027 is %s', (condition, answer) => {
  expect(holds(condition, 'Friday', '12:00')).toBe(answer);
});

test.each([
  ['Mo-Fr 07:00-17:00; PH,SH off', 'Monday', 'maybe'],
  ['Mo-Fr 07:00-17:00; PH,SH off', 'Saturday', 'no'],
  ['Sa,Su,PH', 'Saturday', 'yes'],
  ['Sa,Su,PH', 'Monday', 'maybe'],
])('any day may be a holiday: %s on %s is %s', (condition, day, answer) => {
  expect(holds(condition, day, '12:00')).toBe(answer);
});

test.each([
  'wet',
  'weight>7.5',
  'sunset-sunrise',
  'Mo-Fr "when flashing"',
  '25:00-26:00',
  '2026 Oct-Feb',
  '()',
  '',
])('"%s" cannot be known', (condition) => {
  expect(holds(condition, 'Monday', '12:00')).toBe('maybe');
});

test.each([
  ['2027-01-06T17:30Z', 'yes'],
  ['2027-07-07T17:30Z', 'no'],
])('hours follow summer time: at %s, until 19:00 in Amsterdam is %s', (at, answer) => {
  expect(conditionHolds('06:00-19:00', Date.parse(at), 'Europe/Amsterdam')).toBe(answer);
});

test('at any moment, either some hours hold or the rest of the day does', async () => {
  const times = fc.uniqueArray(
    fc.nat(23).map((hour) => `${hour}:30`),
    { minLength: 2, maxLength: 2 },
  );
  await fc.assert(
    fc.property(times, fc.nat(4e12), ([from, to], t) => {
      const answers = [`${from}-${to}`, `${to}-${from}`].map((hours) =>
        conditionHolds(hours, t, 'Europe/Paris'),
      );

      expect(answers.sort()).toEqual(['no', 'yes']);
    }),
  );
});
