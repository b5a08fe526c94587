import { LABELS } from '@fleet/domain';
import { frAdvice } from './frAdvice.ts';
import type { TipWords } from './TipWords.ts';

export const fr: TipWords = {
  units: { km: 'km', miles: 'miles' },
  events: LABELS.fr.countedEvents,
  contexts: LABELS.fr.inContexts,
  under: (figure) => `moins de ${figure}`,
  rate: (figure, distance) => `${figure} aux ${distance}`,
  praise: (distance, trips) =>
    `Ces quatre dernières semaines, vous avez parcouru ${distance} en ${trips}\u00A0trajets, sans le moindre événement. Bravo\u00A0!`,
  overall: (events, distance, rate) =>
    `Ces quatre dernières semaines, vous comptez ${events} sur ${distance}, soit ${rate}.`,
  worstContext: (context, rate) => `C’est ${context} que le taux est le plus élevé\u00A0: ${rate}.`,
  fewerLately: (rate) =>
    `Ces sept derniers jours, votre taux est descendu à ${rate}\u00A0: vous êtes sur la bonne voie.`,
  noneLately:
    'Ces sept derniers jours, cela ne s’est pas reproduit\u00A0: vous êtes sur la bonne voie.',
  advice: frAdvice,
};
