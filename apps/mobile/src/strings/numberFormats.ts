import { KM_PER_UNIT, type DistanceUnit } from '@fleet/domain';
import type { TFunction } from 'i18next';
import { formatScore } from './formatScore';
import { numberFormatter } from './formatters';

/** Once a distance rounds to 100, its tenths are noise. */
const WHOLE_DISTANCE_FROM = 99.95;

interface NumberSettings {
  locale: string;
  unit: DistanceUnit;
}

export interface NumberFormats {
  unit: DistanceUnit;
  score(score: number | null): string;
  number(value: number, decimals?: number): string;
  /** Takes a share from 0 to 1. */
  percent(share: number): string;
  distance(km: number): string;
  speed(kmh: number): string;
  /** Without its unit, as on a road sign. */
  speedFigure(kmh: number): string;
  /** A rate per 100 km or per 100 miles, without its unit. A missing one is a dash. */
  rate(per100Km: number | null): string;
  /** "42 min", "1 h 5 min". */
  duration(minutes: number): string;
  /** "0.4 s", "8 s", "2 min 5 s". */
  seconds(seconds: number): string;
}

export function numberFormats({ locale, unit }: NumberSettings, t: TFunction): NumberFormats {
  const kmPerUnit = KM_PER_UNIT[unit];
  const speedFigure = (kmh: number): string => number(kmh / kmPerUnit);

  function number(value: number, decimals = 0): string {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    return numberFormatter(locale, digits).format(value);
  }

  function distance(km: number): string {
    const length = km / kmPerUnit;
    const value = number(length, length < WHOLE_DISTANCE_FROM ? 1 : 0);
    return t(`formats.distance.${unit}`, { value });
  }

  function inSixties(
    total: number,
    large: 'hours' | 'minutes',
    small: 'minutes' | 'seconds',
  ): string {
    const largePart = t(`formats.${large}`, { value: number(Math.floor(total / 60)) });
    const smallPart = t(`formats.${small}`, { value: number(total % 60) });
    if (total < 60) return smallPart;
    return total % 60 === 0 ? largePart : `${largePart} ${smallPart}`;
  }

  return {
    unit,
    number,
    distance,
    speedFigure,
    score: (score) => formatScore(score, locale),
    percent: (share) => numberFormatter(locale, { style: 'percent' }).format(share),
    speed: (kmh) => t(`formats.speed.${unit}`, { value: speedFigure(kmh) }),
    rate: (per100Km) => (per100Km === null ? '—' : number(per100Km * kmPerUnit, 1)),
    duration: (minutes) => inSixties(Math.round(minutes), 'hours', 'minutes'),
    seconds: (seconds) =>
      seconds > 0 && seconds < 1
        ? t('formats.seconds', { value: number(seconds, 1) })
        : inSixties(Math.round(seconds), 'minutes', 'seconds'),
  };
}
