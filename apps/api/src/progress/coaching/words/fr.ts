import { frAdvice } from './frAdvice.ts';
import type { TipWords } from './TipWords.ts';

export const fr: TipWords = {
  units: { km: 'km', miles: 'miles' },
  events: {
    harsh_brake: { one: 'freinage brusque', many: 'freinages brusques' },
    harsh_accel: { one: 'accélération brusque', many: 'accélérations brusques' },
    harsh_turn: { one: 'virage brusque', many: 'virages brusques' },
    speeding: { one: 'excès de vitesse', many: 'excès de vitesse' },
    phone_handling: { one: 'utilisation du téléphone', many: 'utilisations du téléphone' },
    call: { one: 'appel au volant', many: 'appels au volant' },
  },
  contexts: {
    day: 'de jour',
    night: 'de nuit',
    weekday: 'en semaine',
    weekend: 'le week-end',
    clear: 'par temps clair',
    rain: 'sous la pluie',
    snow: 'par temps de neige',
    fog: 'dans le brouillard',
    fluid: 'en trafic fluide',
    dense: 'en trafic dense',
  },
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
