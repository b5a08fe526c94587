import { KM_PER_MILE } from '@fleet/domain';
import { createI18n } from './createI18n';
import { dateFormats } from './dateFormats';
import { numberFormats } from './numberFormats';

const { t } = createI18n('en');
const numbers = numberFormats({ locale: 'en-GB', unit: 'km' }, t);
const inMiles = numberFormats({ locale: 'en-GB', unit: 'miles' }, t);
const dates = (settings = {}) =>
  dateFormats(
    {
      locale: 'en-GB',
      uses24HourClock: true,
      phoneZone: 'Europe/London',
      today: '2027-01-01',
      ...settings,
    },
    t,
  );
const withPlainSpaces = (text) => text.replace(/\s/g, ' ');

test('numbers follow the phone’s locale', () => {
  expect(numberFormats({ locale: 'fr-FR', unit: 'km' }, t).score(8.44)).toBe('8,4');
});

test('a missing score is a dash', () => {
  expect(numbers.score(null)).toBe('—');
});

test.each([
  [42.4, '42 min'],
  [59.7, '1 h'],
  [65, '1 h 5 min'],
])('%d minutes read as %s', (minutes, text) => {
  expect(withPlainSpaces(numbers.duration(minutes))).toBe(text);
});

test('a limit signed in mph reads as signed, even if it was kept in whole km/h', () => {
  const signs = Array.from({ length: 17 }, (_, index) => 5 * (index + 1));

  const shown = signs.map((mph) => inMiles.speedFigure(Math.round(mph * KM_PER_MILE)));

  expect(shown).toEqual(signs.map(String));
});

test.each([
  [120, '74.6 mi'],
  [160.93, '100 mi'],
])('%d km read as %s', (km, text) => {
  expect(withPlainSpaces(inMiles.distance(km))).toBe(text);
});

test('a rate per 100 miles is higher than the same rate per 100 km', () => {
  expect([numbers.rate(10), inMiles.rate(10)]).toEqual(['10.0', '16.1']);
});

test('the phone’s clock setting wins over its locale', () => {
  const justAfterMidnight = ['2027-01-01T00:05:00Z', 'UTC'];

  expect(dates({ locale: 'en-US' }).time(...justAfterMidnight)).toBe('00:05');
  expect(dates({ uses24HourClock: false }).time(...justAfterMidnight)).toMatch(/^12:05\sam$/);
});

test('today and yesterday go by name', () => {
  expect(['2027-01-01', '2026-12-31'].map(dates().day)).toEqual(['Today', 'Yesterday']);
});

test.each([
  ['en-GB', '4\u00A0Jan – 10\u00A0Jan'],
  ['en-US', 'Jan\u00A04 – Jan\u00A010'],
])('in %s, a week can break only between its dates', (locale, week) => {
  expect(dates({ locale }).week('2027-01-04')).toBe(week);
});

test.each([
  ['en-GB', 'Tuesday 5\u00A0Jan'],
  ['en-US', 'Tuesday, Jan\u00A05'],
])('in %s, a day can break only after its weekday', (locale, day) => {
  expect(dates({ locale }).day('2027-01-05')).toBe(day);
});

test('a day in another year says which', () => {
  expect(dates().day('2026-12-30')).toMatch(/^Wednesday,? 30\u00A0Dec 2026$/);
});

test.each([
  ['2027-01-01T23:30Z', 'tomorrow at 00:30'],
  ['2027-01-04T08:00Z', 'on Monday 4\u00A0Jan at 09:00'],
])('the moment %s reads in Paris as %s', (instant, text) => {
  expect(dates({ phoneZone: 'Europe/Paris' }).moment(Date.parse(instant))).toBe(text);
});

test('an instant’s date is the phone’s, unless it has a zone of its own', () => {
  const { dateOf } = dates({ phoneZone: 'Europe/Paris' });

  expect(dateOf('2027-01-01T23:30Z')).toBe('2027-01-02');
  expect(dateOf('2027-01-01T23:30Z', 'America/Toronto')).toBe('2027-01-01');
});

test('a time of day follows the phone’s 12-hour clock', () => {
  const twelveHours = dates({ uses24HourClock: false });

  expect(withPlainSpaces(twelveHours.timeOfDay(17 * 60 + 30))).toBe('5:30 pm');
});

test.each([
  ['Europe/Paris', '08:10 UTC+2'],
  ['America/St_Johns', '03:40 UTC−2:30'],
  ['UTC', '06:10 UTC'],
  ['Europe/Lisbon', '07:10'],
])('on a phone in London, a summer morning in %s reads as %s', (timeZone, text) => {
  expect(dates().time('2026-06-02T06:10:00.000Z', timeZone)).toBe(text);
});

test('a moment that lasted under a second is not rounded to nothing', () => {
  expect(withPlainSpaces(numbers.seconds(0.3))).toBe('0.3 s');
});
