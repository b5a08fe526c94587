import { z } from 'zod';

/** From Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const DAY_MINUTES = 24 * 60;

const weekdaySchema = z.int().min(1).max(WEEKDAYS.length);
const minuteOfDaySchema = z.int().min(0).lt(DAY_MINUTES);

const timesSchema = z.object({ startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema });
export type ShiftTimes = z.infer<typeof timesSchema>;

/** One start and end on each of some days, by the phone's local clock. */
const shiftSchema = timesSchema.extend({
  /** The days on which it starts. */
  days: z.array(weekdaySchema).min(1).max(WEEKDAYS.length),
});
export type Shift = z.infer<typeof shiftSchema>;

export const workingHoursSchema = shiftSchema.extend({
  /** Times that take the place of the usual ones. Those of a day off are only remembered. */
  byDay: z
    .array(timesSchema.extend({ day: weekdaySchema }))
    .max(WEEKDAYS.length)
    .optional(),
  /** The hours do not limit recording. They still give each trip its first purpose. */
  recordsAnyTime: z.boolean().optional(),
});
export type WorkingHours = z.infer<typeof workingHoursSchema>;

export function isOvernight({ startMinute, endMinute }: ShiftTimes): boolean {
  return endMinute <= startMinute;
}

export function timesOn(day: number, hours: WorkingHours): ShiftTimes {
  const { startMinute, endMinute } = hours.byDay?.find((own) => own.day === day) ?? hours;
  return { startMinute, endMinute };
}

/** Days with the same times share a shift. */
export function shiftsOf(hours: WorkingHours): Shift[] {
  const shifts: Shift[] = [];
  for (const day of hours.days) {
    const times = timesOn(day, hours);
    const same = shifts.find((shift) => covers(shift, times) && covers(times, shift));
    if (same) same.days.push(day);
    else shifts.push({ days: [day], ...times });
  }
  return shifts;
}

/** The shifts to which recording is limited. With none, trips are recorded at any time. */
export function recordedShifts(hours: WorkingHours | null): Shift[] {
  return hours && !hours.recordsAnyTime ? shiftsOf(hours) : [];
}

/**
 * The first release's app knows only one shift. It gets the one with the most hours that lie
 * within the driver's own, so it may miss a trip but never records a private one.
 */
export function asOneShift(hours: WorkingHours | null): Shift | null {
  const shifts = recordedShifts(hours);
  const candidates = shifts.flatMap(({ startMinute }) =>
    shifts.map(({ endMinute }) => {
      const covering = shifts.filter((shift) => covers(shift, { startMinute, endMinute }));
      return { days: covering.flatMap(({ days }) => days).sort(), startMinute, endMinute };
    }),
  );
  return (
    candidates.sort((first, second) => weeklyMinutes(second) - weeklyMinutes(first)).at(0) ?? null
  );
}

function covers(outer: ShiftTimes, inner: ShiftTimes): boolean {
  return outer.startMinute <= inner.startMinute && minutesToEnd(inner) <= minutesToEnd(outer);
}

function weeklyMinutes(shift: Shift): number {
  return shift.days.length * (minutesToEnd(shift) - shift.startMinute);
}

/** From the midnight before the start. */
function minutesToEnd(times: ShiftTimes): number {
  return times.endMinute + (isOvernight(times) ? DAY_MINUTES : 0);
}
