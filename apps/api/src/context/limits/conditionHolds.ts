import { MINUTE_MS } from '@fleet/domain';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import {
  DAY_MINUTES,
  HOLIDAYS,
  parseSchedule,
  WEEKDAYS,
  type Range,
  type Rule,
  type Schedule,
} from './parseSchedule.ts';

type Answer = 'yes' | 'no' | 'maybe';

/** A trip asks the same question for each fix of a minute, and the calendar is slow to answer. */
const answers = new LRUCache<string, Answer>({ max: 10_000 });

/**
 * Whether the condition of a limit holds at a moment. Hours, days and dates can be known. Weather,
 * weight, dusk, holidays and whatever we cannot read give `maybe`.
 */
export function conditionHolds(condition: string, t: number, timeZone: string): Answer {
  const minuteAt = Math.floor(t / MINUTE_MS) * MINUTE_MS;
  const key = `${minuteAt} ${timeZone} ${condition}`;
  let answer = answers.get(key);
  if (!answer) {
    const now = Temporal.Instant.fromEpochMilliseconds(minuteAt).toZonedDateTimeISO(timeZone);
    answer = everyPartHolds(condition, now.toPlainDateTime());
    answers.set(key, answer);
  }
  return answer;
}

function everyPartHolds(condition: string, now: Temporal.PlainDateTime): Answer {
  const parts = condition
    .split(/\band\b/i)
    .map(parseSchedule)
    .map((schedule) => (schedule ? scheduleHolds(schedule, now) : 'maybe'));
  if (parts.includes('no')) return 'no';
  return parts.includes('maybe') ? 'maybe' : 'yes';
}

/** Hours that run past midnight belong to the day on which they begin. */
function scheduleHolds(schedule: Schedule, now: Temporal.PlainDateTime): Answer {
  const today = now.toPlainDate();
  const minute = now.hour * 60 + now.minute;
  const days = [
    holdsOn(today, minute, schedule),
    holdsOn(today.subtract({ days: 1 }), minute + DAY_MINUTES, schedule),
  ];
  if (days.includes('yes')) return 'yes';
  return days.includes('maybe') ? 'maybe' : 'no';
}

/** Any day may be a holiday, so an answer is sure only if that would not change it. */
function holdsOn(date: Temporal.PlainDate, minute: number, schedule: Schedule): Answer {
  const weekday = WEEKDAYS[date.dayOfWeek - 1];
  const outcomes = [[weekday], ...HOLIDAYS.map((holiday) => [weekday, holiday])].map((dayNames) =>
    hoursOn(date, dayNames, schedule).some(({ from, to }) => from <= minute && minute < to),
  );
  if (outcomes.every(Boolean)) return 'yes';
  return outcomes.some(Boolean) ? 'maybe' : 'no';
}

function hoursOn(date: Temporal.PlainDate, dayNames: string[], schedule: Schedule): Range[] {
  const isForTheDay = ({ dates, days }: Rule): boolean =>
    (dates?.some((range) => isWithin(range, date)) ?? true) &&
    (days?.some((day) => dayNames.includes(day)) ?? true);
  const rules = schedule.findLast((group) => group.some(isForTheDay))?.filter(isForTheDay) ?? [];
  const isOff = rules.some(({ minutes }) => minutes.length === 0);
  return isOff ? [] : rules.flatMap(({ minutes }) => minutes);
}

function isWithin({ from, to }: Range<string>, date: Temporal.PlainDate): boolean {
  // A range with no year is compared with the month and day alone, and may run past New Year.
  const day = date.toString().slice(-from.length);
  return from <= to ? from <= day && day <= to : from <= day || day <= to;
}
