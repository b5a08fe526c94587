export const DAY_MINUTES = 24 * 60;
export const WEEKDAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
/** Public and school holidays. */
export const HOLIDAYS = ['ph', 'sh'];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const DATE = String.raw`(?:\d{4} )?(?:${MONTHS.join('|')})(?: \d\d?(?![\d:]))?`;
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const TIME = String.raw`(?:[01]?\d|2[0-4]):[0-5]\d`;
const listOf = (item: string): string => `(?:${item})(?:,(?:${item}))*`;
const DATES = listOf(`${DATE}(?:-${DATE})?`);
const DAYS = listOf(`${WEEKDAY}(?:-${WEEKDAY})?|${HOLIDAYS.join('|')}`);
const HOURS = listOf(`${TIME}-${TIME}`);
const RULE = new RegExp(
  `^(?=.)(?:(?<dates>${DATES}):?)? ?(?<days>${DAYS})? ?(?<hours>${HOURS}|off)?$`,
);
/** A comma after hours and before a day or a month begins another rule. */
const NEXT_RULE = /(?<=:\d\d|off),(?=[a-z])/;

export interface Range<End = number> {
  from: End;
  to: End;
}

/** Such as `Sep-Jun Mo-Fr 07:00-09:00,15:00-17:00`. With no dates or no days, it is for all of them. */
export interface Rule {
  /** As `11-01`, or as `2027-11-01`. Both ends count. */
  dates?: Range<string>[];
  days?: string[];
  /** Since the day began, so past 24 hours for a night. None on a day that is `off`. */
  minutes: Range[];
}

/** The rules of a group add up. On the days that it is for, a group replaces those before it. */
export type Schedule = Rule[][];

/** Reads the part of OpenStreetMap's `opening_hours` that signs use. Null for anything else. */
export function parseSchedule(text: string): Schedule | null {
  const groups = text
    .toLowerCase()
    .replace(/[\s()]+/g, ' ')
    .replace(/ ?([-,;]) ?/g, '$1')
    // Mappers who write `07:00-09:00; 16:00-18:00` mean both.
    .replace(/;(?=\d\d?:)/g, ',')
    .trim()
    .split(';')
    .map((group) => group.split(NEXT_RULE).map(parseRule));
  return groups.every(isAllRead) ? groups : null;
}

function parseRule(text: string): Rule | null {
  const parts: Partial<Record<string, string>> | undefined = RULE.exec(text)?.groups;
  if (!parts) return null;
  const dates = parts.dates?.split(',').map(parseDates);
  if (dates && !isAllRead(dates)) return null;
  const hours = parts.hours ?? '00:00-24:00';
  return {
    dates,
    days: parts.days?.split(',').flatMap(parseDays),
    minutes: hours === 'off' ? [] : hours.split(',').map(parseHours),
  };
}

/** Null where only one end has a year, or the years run backwards. */
function parseDates(text: string): Range<string> | null {
  const [first, last = first] = text.split('-');
  const [from, to] = [isoDate(first, '01'), isoDate(last, '31')];
  const hasYear = /\d{4}/.test(text);
  return hasYear && (from.length !== to.length || from > to) ? null : { from, to };
}

function isoDate(text: string, defaultDay: string): string {
  const [year, month, day] = text.split(/ ?([a-z]+) ?/);
  return [year, String(MONTHS.indexOf(month) + 1), day || defaultDay]
    .filter(Boolean)
    .map((part) => part.padStart(2, '0'))
    .join('-');
}

function parseDays(text: string): string[] {
  const [first, last] = text.split('-');
  if (!last) return [first];
  const fromFirst = [...WEEKDAYS, ...WEEKDAYS].slice(WEEKDAYS.indexOf(first));
  return fromFirst.slice(0, fromFirst.indexOf(last) + 1);
}

function parseHours(text: string): Range {
  const [from, to] = text.split('-').map((time) => {
    const [hour, minute] = time.split(':').map(Number);
    return hour * 60 + minute;
  });
  return { from, to: to > from ? to : to + DAY_MINUTES };
}

function isAllRead<Part>(parts: (Part | null)[]): parts is Part[] {
  return !parts.includes(null);
}
