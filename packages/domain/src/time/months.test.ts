import { expect, test } from 'vitest';
import { addMonths, daysOfMonth } from './months.ts';

test('months are counted across the turn of a year', () => {
  expect([addMonths('2026-12', 1), addMonths('2027-01', -13)]).toEqual(['2027-01', '2025-12']);
});

test('February of a leap year ends on the 29th', () => {
  expect(daysOfMonth('2028-02')).toEqual({ first: '2028-02-01', last: '2028-02-29' });
});
