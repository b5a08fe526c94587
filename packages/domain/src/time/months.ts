import { z } from 'zod';
import { addDays, type IsoDate } from './calendar.ts';

/** As `2027-01`. These sort and compare as plain strings. */
export type Month = string;

export const monthSchema = z
  .string()
  .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'must be a month such as 2027-01');

export function monthOf(date: IsoDate): Month {
  return date.slice(0, '2027-01'.length);
}

export function addMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function daysOfMonth(month: Month): { first: IsoDate; last: IsoDate } {
  return { first: `${month}-01`, last: addDays(`${addMonths(month, 1)}-01`, -1) };
}
