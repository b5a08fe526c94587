import { addDays, localDate, mondayOf, type IsoDate } from '@fleet/domain';
import { DEMO_COMPANY } from './demoPeople.ts';

/** The report's thirteen closed weeks, as many before them, and the two that may still be open. */
export const COMPANY_WEEKS = 28;

export interface DemoWeek {
  /** The current week is 0, and the one before it −1. */
  number: number;
  monday: IsoDate;
  /** From 0 in the first week to 1 in the current one. */
  progress: number;
}

export function mondayOfWeek(number: number, now: Date): IsoDate {
  return addDays(mondayOf(localDate(now.getTime(), DEMO_COMPANY.timeZone)), 7 * number);
}

/** Oldest first, up to the current one. */
export function lastWeeks(count: number, now: Date): DemoWeek[] {
  return Array.from({ length: count }, (_, index) => {
    const number = index + 1 - count;
    return { number, monday: mondayOfWeek(number, now), progress: index / (count - 1) };
  });
}
