import { addDays, localDate, MINUTE_MS, utcOffset, type IsoDate, type Month } from '@fleet/domain';
import type { TFunction } from 'i18next';
import { dateFormatter } from './formatters';

interface DateSettings {
  locale: string;
  uses24HourClock: boolean;
  phoneZone: string;
  /** In the phone's own zone. */
  today: IsoDate;
}

export interface DateFormats {
  today: IsoDate;
  /** The date on which an instant falls, in the phone's zone unless another is given. */
  dateOf(instant: string, timeZone?: string): IsoDate;
  /** The time of day of an instant, in the given zone, which is named if the phone's clock differs. */
  time(instant: string, timeZone: string): string;
  timeRange(period: { startAt: string; endAt: string; timeZone: string }): string;
  /** "7 Jan 2027". */
  date(date: IsoDate): string;
  /** "January 2027". */
  month(month: Month): string;
  /** "7 Jan". */
  shortDate(date: IsoDate): string;
  /** "4 Jan – 10 Jan", with the year if it ends in another one. */
  dateRange(from: IsoDate, to: IsoDate): string;
  /** The dates of the week that starts on this Monday. */
  week(weekStart: IsoDate): string;
  /** "Today", "Yesterday" or "Tuesday 5 Jan", with the year if it is another one. */
  day(date: IsoDate): string;
  /** "tomorrow at 09:00" or "on Tuesday 5 Jan at 09:00", by the phone's clock. */
  moment(epochMs: number): string;
  timeOfDay(minutesAfterMidnight: number): string;
  /** From 1 for Monday to 7 for Sunday. */
  weekday(day: number, length: 'long' | 'short'): string;
}

const A_MONDAY = '2024-01-01';

/** Hermes has neither `formatRange` nor `Intl.RelativeTimeFormat`, so those words are our own. */
export function dateFormats(
  { locale, uses24HourClock, phoneZone, today }: DateSettings,
  t: TFunction,
): DateFormats {
  const yesterday = addDays(today, -1);
  const range = (from: string, to: string): string => t('formats.range', { from, to });
  const yearIfOther = (date: IsoDate): Intl.DateTimeFormatOptions =>
    date.slice(0, 4) === today.slice(0, 4) ? {} : { year: 'numeric' };

  function time(instant: string, timeZone: string): string {
    const hours: Intl.DateTimeFormatOptions = uses24HourClock
      ? { hour: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', hourCycle: 'h12' };
    return dateFormatter(locale, { ...hours, minute: '2-digit', timeZone }).format(
      new Date(instant),
    );
  }

  /** As an offset, because engines differ in the names that they know. */
  function withZone(times: string, instant: string, timeZone: string): string {
    if (timeZone === phoneZone) return times;
    const offset = utcOffset(Date.parse(instant), timeZone);
    return offset === utcOffset(Date.parse(instant), phoneZone) ? times : `${times} ${offset}`;
  }

  // A date with no time is parsed as midnight in UTC.
  function dayAndMonth(date: IsoDate, more?: Intl.DateTimeFormatOptions): string {
    return dateFormatter(locale, {
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
      ...more,
    }).format(new Date(date));
  }

  /** A line never breaks between its day and its month. */
  function unbroken(date: IsoDate, year?: Intl.DateTimeFormatOptions): string {
    return dayAndMonth(date, year).replace(' ', '\u00A0');
  }

  /** The same after a weekday, which comes first in each of our languages. */
  function withWeekday(date: IsoDate): string {
    const words = dayAndMonth(date, { weekday: 'long', ...yearIfOther(date) });
    return words.replace(/^(\S+ \S+) /, '$1\u00A0');
  }

  function dateRange(from: IsoDate, to: IsoDate): string {
    return range(unbroken(from), unbroken(to, yearIfOther(to)));
  }

  function moment(epochMs: number): string {
    const date = localDate(epochMs, phoneZone);
    const at = { time: time(new Date(epochMs).toISOString(), phoneZone) };
    if (date === yesterday) return t('formats.moment.yesterday', at);
    if (date === today) return t('formats.moment.today', at);
    if (date === addDays(today, 1)) return t('formats.moment.tomorrow', at);
    return t('formats.moment.otherDay', { ...at, day: withWeekday(date) });
  }

  return {
    today,
    dateOf: (instant, timeZone = phoneZone) => localDate(Date.parse(instant), timeZone),
    time: (instant, timeZone) => withZone(time(instant, timeZone), instant, timeZone),
    moment,
    timeOfDay: (minutes) => time(new Date(minutes * MINUTE_MS).toISOString(), 'UTC'),
    weekday: (day, weekday) =>
      dateFormatter(locale, { weekday, timeZone: 'UTC' }).format(
        new Date(addDays(A_MONDAY, day - 1)),
      ),
    timeRange: ({ startAt, endAt, timeZone }) =>
      withZone(range(time(startAt, timeZone), time(endAt, timeZone)), endAt, timeZone),
    date: (date) => unbroken(date, { year: 'numeric' }),
    month: (month) =>
      asHeading(
        dateFormatter(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' }).format(
          new Date(`${month}-01`),
        ),
      ),
    shortDate: (date) => unbroken(date),
    dateRange,
    week: (weekStart) => dateRange(weekStart, addDays(weekStart, 6)),
    day(date) {
      if (date === today) return t('formats.today');
      if (date === yesterday) return t('formats.yesterday');
      return asHeading(withWeekday(date));
    },
  };
}

/** French weekdays and months come with no capital. */
function asHeading(name: string): string {
  return name[0].toUpperCase() + name.slice(1);
}
