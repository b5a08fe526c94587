import {
  KM_PER_UNIT,
  languageOf,
  type DistanceUnit,
  type DrivingReview,
  type Language,
} from '@fleet/domain';
import type { TipFacts } from '../../platform/db/tables/coaching.ts';
import { adviceOf } from './chooseTip.ts';
import { en } from './words/en.ts';
import { fr } from './words/fr.ts';
import type { TipWords } from './words/TipWords.ts';

export interface TipStyle {
  /** It gives the language and the way that numbers are written. */
  locale: string;
  unit: DistanceUnit;
}

const WORDS: Record<Language, TipWords> = { en, fr };
const LOWEST_RATE_SHOWN = 0.1;
const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

interface Figures {
  count(value: number): string;
  distance(km: number): string;
  rate(per100Km: number): string;
}

/** Make one for all the tips of a reply, since its number formats cost more to make than to use. */
export function tipWriter(style: TipStyle): (tip: TipFacts) => string {
  const words = WORDS[languageOf(style.locale)];
  const figures = figuresIn(style, words);
  return (tip) => `${describe(tip.review, words, figures)}\n\n${wordAdvice(tip, style)}`;
}

/** The thing to try. Managers who are asked for help read it, so it holds nothing of the driver's. */
export function wordAdvice(tip: TipFacts, { locale, unit }: TipStyle): string {
  const advice = adviceOf(tip, WORDS[languageOf(locale)].advice);
  return typeof advice === 'string' ? advice : advice[unit];
}

function figuresIn({ locale, unit }: TipStyle, words: TipWords): Figures {
  const whole = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const tenths = new Intl.NumberFormat(locale, ONE_DECIMAL);
  const withUnit = (length: number): string => `${whole.format(length)}\u00A0${words.units[unit]}`;
  return {
    count: whole.format,
    distance: (km) => withUnit(km / KM_PER_UNIT[unit]),
    rate(per100Km) {
      const rate = per100Km * KM_PER_UNIT[unit];
      const figure =
        rate < LOWEST_RATE_SHOWN
          ? words.under(tenths.format(LOWEST_RATE_SHOWN))
          : tenths.format(rate);
      return words.rate(figure, withUnit(100));
    },
  };
}

function describe(review: DrivingReview, words: TipWords, figures: Figures): string {
  const distance = figures.distance(review.distanceKm);
  if (!review.weakness) return words.praise(distance, figures.count(review.trips));

  const { eventType, overall, worstContext, improvement } = review.weakness;
  const name = words.events[eventType][overall.events === 1 ? 'one' : 'many'];
  const events = `${figures.count(overall.events)} ${name}`;
  const sentences = [words.overall(events, distance, figures.rate(overall.per100Km))];
  if (worstContext) {
    const { context, per100Km } = worstContext;
    sentences.push(words.worstContext(words.contexts[context], figures.rate(per100Km)));
  }
  if (improvement) {
    const rate = figures.rate(improvement.per100Km);
    sentences.push(improvement.events === 0 ? words.noneLately : words.fewerLately(rate));
  }
  return sentences.join(' ');
}
