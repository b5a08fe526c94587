import { LABELS } from '@fleet/domain';
import { enAdvice } from './enAdvice.ts';
import type { TipWords } from './TipWords.ts';

export const en: TipWords = {
  units: { km: 'km', miles: 'miles' },
  events: LABELS.en.countedEvents,
  contexts: LABELS.en.inContexts,
  under: (figure) => `under ${figure}`,
  rate: (figure, distance) => `${figure} per ${distance}`,
  praise: (distance, trips) =>
    `In the last four weeks you drove ${distance} over ${trips} trips, and not one event was recorded. Well done.`,
  overall: (events, distance, rate) =>
    `In the last four weeks you had ${events} in ${distance}, or ${rate}.`,
  worstContext: (context, rate) => `The rate was highest ${context}: ${rate}.`,
  fewerLately: (rate) => `In the last seven days it fell to ${rate}, so you are on the right road.`,
  noneLately: 'In the last seven days you had none, so you are on the right road.',
  advice: enAdvice,
};
