import type { Catalogue } from '../Catalogue';

export const driving: Catalogue['driving'] = {
  event: {
    harsh_brake: 'Freinage brusque',
    harsh_accel: 'Accélération brusque',
    harsh_turn: 'Virage brusque',
    speeding: 'Excès de vitesse',
    phone_handling: 'Usage du téléphone',
    call: 'Appel',
    unknown: 'Autre événement',
  },
  intensity: { low: 'Faible', medium: 'Moyenne', high: 'Forte', unknown: 'Autre' },
  context: {
    day: 'Jour',
    night: 'Nuit',
    weekday: 'Semaine',
    weekend: 'Week-end',
    clear: 'Temps clair',
    rain: 'Pluie',
    snow: 'Neige',
    fog: 'Brouillard',
    fluid: 'Trafic fluide',
    dense: 'Trafic dense',
    unknown: 'Autres conditions',
  },
};
