import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from './units.ts';
import { fromWallMs, toWallMs } from './wallClock.ts';

/** A day with no zone, as `2027-01-04`. These sort as strings, and `Date` reads them in UTC. */
export type IsoDate = string;

const SATURDAY = 6;
const SUNDAY = 7;

export const isoDateSchema = z.iso.date().refine(isInSupportedYears, 'year_out_of_range');
export const instantSchema = z.iso
  .datetime()
  // Microseconds at most: PostgreSQL would round a finer time, perhaps into a year that we refuse.
  .max('2027-01-04T09:00:00.000000Z'.length)
  .refine(isInSupportedYears, 'year_out_of_range');
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'unknown_time_zone');

/** A phone can name its zone in ways that no calendar knows, such as `GMT+0100` or `Etc/Unknown`. */
export function knownZoneOrUtc(name: string): string {
  return isTimeZone(name) ? name : 'UTC';
}

export function localDate(epochMs: number, timeZone: string): IsoDate {
  return localDateAndTime(epochMs, timeZone).date;
}

/** The time is on the 24-hour clock, as `09:05`. */
export function localDateAndTime(
  epochMs: number,
  timeZone: string,
): { date: IsoDate; time: string } {
  const [date, time] = new Date(toWallMs(epochMs, timeZone)).toISOString().split('T');
  return { date, time: time.slice(0, '09:05'.length) };
}

/** How a zone's clocks stand at a moment: `UTC`, `UTC+2` or `UTC−3:30`. */
export function utcOffset(epochMs: number, timeZone: string): string {
  const minutesAhead = Math.round((toWallMs(epochMs, timeZone) - epochMs) / MINUTE_MS);
  if (minutesAhead === 0) return 'UTC';
  const [hours, minutes] = [Math.floor(Math.abs(minutesAhead) / 60), Math.abs(minutesAhead) % 60];
  return `UTC${minutesAhead > 0 ? '+' : '−'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** The first moment of a day in a zone, in Unix milliseconds. */
export function startOfDay(date: IsoDate, timeZone: string): number {
  return fromWallMs(Date.parse(date), timeZone);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().split('T')[0];
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** From 1 for Monday to 7 for Sunday. */
export function dayOfWeek(date: IsoDate): number {
  return new Date(date).getUTCDay() || SUNDAY;
}

export function mondayOf(date: IsoDate): IsoDate {
  return addDays(date, 1 - dayOfWeek(date));
}

export function isWeekend(date: IsoDate): boolean {
  return dayOfWeek(date) >= SATURDAY;
}

function isInSupportedYears(text: string): boolean {
  return text >= '1970' && text < '2200';
}

function isTimeZone(name: string): boolean {
  try {
    new Temporal.ZonedDateTime(0n, name);
    return true;
  } catch {
    return false;
  }
}
