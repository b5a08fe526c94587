import { type DistanceUnit, type IsoDate, KM_PER_UNIT } from '@fleet/domain';
import type { Reader } from './reader.ts';

const MISSING = '—';
const UNIT_SYMBOLS = {
  km: { distance: 'km', speed: 'km/h' },
  miles: { distance: 'mi', speed: 'mph' },
};

/** A figure that is missing is a dash, never zero. */
export interface Formats {
  unit: DistanceUnit;
  number: (value: number | null, decimals?: number) => string;
  /** Takes a figure from 0 to 100. */
  percent: (value: number | null, decimals?: number) => string;
  distance: (km: number) => string;
  speed: (kmh: number) => string;
  /** For each 100 km or 100 miles, without its unit. */
  rate: (per100Km: number | null) => string;
  force: (g: number) => string;
  seconds: (seconds: number) => string;
  /** With no year, for an axis. */
  shortDay: (date: IsoDate) => string;
  day: (date: IsoDate) => string;
  days: (first: IsoDate, last: IsoDate) => string;
  /** In the company's zone, since a trip's own would hint at where it was. */
  moment: (instant: string) => string;
  dayOf: (instant: string) => string;
  list: (items: string[]) => string;
}

export function formatsFor({ locale, unit, timeZone }: Reader): Formats {
  const dates = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
      ...options,
    });
  const shortDay = dates({});
  const day = dates({ year: 'numeric' });
  const localDay = dates({ year: 'numeric', timeZone });
  const moment = dates({ year: 'numeric', hour: 'numeric', minute: 'numeric', timeZone });

  function numbers(options: Intl.NumberFormatOptions): Formats['number'] {
    const byDecimals = [0, 1, 2, 3, 4, 5, 6].map(
      (digits) =>
        new Intl.NumberFormat(locale, {
          minimumFractionDigits: digits,
          maximumFractionDigits: digits,
          ...options,
        }),
    );
    return (value, decimals = 0) => (value === null ? MISSING : byDecimals[decimals].format(value));
  }
  const number = numbers({});

  return {
    unit,
    number,
    percent: numbers({ style: 'unit', unit: 'percent' }),
    distance: (km) => `${number(km / KM_PER_UNIT[unit])}\u00A0${UNIT_SYMBOLS[unit].distance}`,
    speed: (kmh) => `${number(kmh / KM_PER_UNIT[unit])}\u00A0${UNIT_SYMBOLS[unit].speed}`,
    rate: (per100Km) => number(per100Km && per100Km * KM_PER_UNIT[unit], 1),
    force: (g) => `${number(g, 2)}\u00A0g`,
    seconds: (seconds) => `${number(seconds)}\u00A0s`,
    shortDay: (date) => shortDay.format(new Date(date)),
    day: (date) => day.format(new Date(date)),
    days: (first, last) => day.formatRange(new Date(first), new Date(last)),
    moment: (instant) => moment.format(new Date(instant)),
    dayOf: (instant) => localDay.format(new Date(instant)),
    list: (items) => new Intl.ListFormat(locale).format(items),
  };
}
