import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  daysBetween,
  isWeekend,
  localDate,
  mondayOf,
  startOfDay,
  timeZoneSchema,
} from './calendar.ts';

test('late on Sunday in New York it is already Monday in Paris', () => {
  const moment = Date.parse('2027-01-04T02:00:00Z');

  expect(localDate(moment, 'America/New_York')).toBe('2027-01-03');
  expect(localDate(moment, 'Europe/Paris')).toBe('2027-01-04');
});

test('Sunday belongs to the week that began six days before', () => {
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
});

test('every day is at most six days after its Monday', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 20_000 }), (days) => {
      const date = addDays('2000-01-03', days);
      expect(daysBetween(mondayOf(date), date)).toBe(days % 7);
    }),
  );
});

test('the weekend is Saturday and Sunday', () => {
  const fridayToMonday = ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];

  expect(fridayToMonday.map(isWeekend)).toEqual([false, true, true, false]);
});

test('a day whose midnight is skipped for summer time starts at one', () => {
  expect(startOfDay('2026-09-06', 'America/Santiago')).toBe(Date.parse('2026-09-06T01:00-03:00'));
});

test.each(['Mars/Olympus', '', '2027-01-04T00:00Z'])('"%s" is not a time zone', (name) => {
  expect(timeZoneSchema.safeParse(name).success).toBe(false);
});
