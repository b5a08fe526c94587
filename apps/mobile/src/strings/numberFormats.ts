import type { TFunction } from 'i18next';
import { formatScore } from './formatScore';
import { numberFormatter } from './formatters';

/** From here on, a tenth of a kilometre is noise. */
const WHOLE_KM_FROM = 100;

export interface NumberFormats {
  score(score: number | null): string;
  number(value: number, decimals?: number): string;
  /** Takes a share from 0 to 1. */
  percent(share: number): string;
  distance(km: number): string;
  speed(kmh: number): string;
  /** "42 min", "1 h 5 min". */
  duration(minutes: number): string;
  /** "8 s", "2 min 5 s". */
  seconds(seconds: number): string;
}

export function numberFormats(locale: string, t: TFunction): NumberFormats {
  function number(value: number, decimals = 0): string {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    return numberFormatter(locale, digits).format(value);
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
    number,
    score: (score) => formatScore(score, locale),
    percent: (share) => numberFormatter(locale, { style: 'percent' }).format(share),
    distance: (km) => t('formats.km', { value: number(km, km < WHOLE_KM_FROM ? 1 : 0) }),
    speed: (kmh) => t('formats.kmh', { value: number(kmh) }),
    duration: (minutes) => inSixties(Math.round(minutes), 'hours', 'minutes'),
    seconds: (seconds) => inSixties(Math.round(seconds), 'minutes', 'seconds'),
  };
}
