import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import type { Period } from '../samples/samples.ts';
import { addDays, localDate, startOfDay } from '../time/calendar.ts';
import { MINUTE_MS } from '../time/units.ts';
import { fromWallMs } from '../time/wallClock.ts';

/** From Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const minuteOfDaySchema = z
  .int()
  .min(0)
  .lt(24 * 60);

/** One shift on each of some days, by the phone's local clock. */
export const workingHoursSchema = z.object({
  /** The days on which a shift starts. */
  days: z.array(z.int().min(1).max(WEEKDAYS.length)).min(1).max(WEEKDAYS.length),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});
export type WorkingHours = z.infer<typeof workingHoursSchema>;

export function isOvernight({ startMinute, endMinute }: WorkingHours): boolean {
  return endMinute <= startMinute;
}

/** The shift that is under way at a moment, or else the next one. */
export function shiftAtOrAfter(epochMs: number, hours: WorkingHours, timeZone: string): Period {
  const at = (day: Temporal.PlainDate, minutes: number): number =>
    fromWallMs(Date.parse(day.toString()) + minutes * MINUTE_MS, timeZone);
  const endOfShift = (day: Temporal.PlainDate): number =>
    at(isOvernight(hours) ? day.add({ days: 1 }) : day, hours.endMinute);

  let day = Temporal.PlainDate.from(localDate(epochMs, timeZone)).subtract({ days: 1 });
  while (!hours.days.includes(day.dayOfWeek) || endOfShift(day) <= epochMs) {
    day = day.add({ days: 1 });
  }
  return { startAt: at(day, hours.startMinute), endAt: endOfShift(day) };
}

/** A pause until tomorrow lasts until midnight, but a night worker's day ends with their shift. */
export function endOfPause(now: number, hours: WorkingHours | null, timeZone: string): number {
  const midnight = startOfDay(addDays(localDate(now, timeZone), 1), timeZone);
  if (!hours || !isOvernight(hours)) return midnight;
  const shift = shiftAtOrAfter(now, hours, timeZone);
  return shift.startAt < midnight ? shift.endAt : midnight;
}
