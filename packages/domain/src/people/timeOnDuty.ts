import type { Period } from '../samples/samples.ts';
import { addDays, dayOfWeek, localDate, startOfDay, type IsoDate } from '../time/calendar.ts';
import { MINUTE_MS } from '../time/units.ts';
import { fromWallMs } from '../time/wallClock.ts';
import { isOvernight, type Shift } from './workingHours.ts';

/** What is left of the shift under way, or else the next one. With no shifts, all time from then. */
export function nextTimeOnDuty(from: number, shifts: Shift[], timeZone: string): Period {
  if (shifts.length === 0) return { startAt: from, endAt: Infinity };
  const [next] = shifts
    .map((shift) => shiftAtOrAfter(from, shift, timeZone))
    .sort((first, second) => first.startAt - second.startAt);
  return { startAt: Math.max(from, next.startAt), endAt: next.endAt };
}

/** A pause lasts until midnight, but a night worker's day ends with their shift. */
export function endOfPause(now: number, shifts: Shift[], timeZone: string): number {
  const midnight = startOfDay(addDays(localDate(now, timeZone), 1), timeZone);
  const nights = shifts.filter(isOvernight);
  if (nights.length === 0) return midnight;
  const night = nextTimeOnDuty(now, nights, timeZone);
  return night.startAt < midnight ? night.endAt : midnight;
}

function shiftAtOrAfter(epochMs: number, shift: Shift, timeZone: string): Period {
  const at = (day: IsoDate, minutes: number): number =>
    fromWallMs(Date.parse(day) + minutes * MINUTE_MS, timeZone);
  const endOfShift = (day: IsoDate): number =>
    at(isOvernight(shift) ? addDays(day, 1) : day, shift.endMinute);

  let day = addDays(localDate(epochMs, timeZone), -1);
  while (!shift.days.includes(dayOfWeek(day)) || endOfShift(day) <= epochMs) {
    day = addDays(day, 1);
  }
  return { startAt: at(day, shift.startMinute), endAt: endOfShift(day) };
}
