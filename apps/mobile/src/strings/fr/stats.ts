import type { Catalogue } from '../Catalogue';

export const stats: Catalogue['stats'] = {
  week: {
    current: 'Cette semaine',
    ago_one: 'Semaine dernière',
    ago_other: 'Il y a {{count}}\u00A0semaines',
    earlier: 'Semaine précédente',
    later: 'Semaine suivante',
    choose: 'Aller à la semaine du',
    spoken: '{{name}} ({{dates}}). Choisir une autre semaine',
  },
  noTrips: 'Aucun trajet noté',
  headline: {
    early: {
      title: 'Votre tendance commence ici',
      detail: 'Elle apparaît après une deuxième semaine de conduite.',
    },
    steady: 'Votre conduite est stable',
    alike_one: 'La dernière semaine ressemble à la précédente.',
    alike_other:
      'Les {{count}}\u00A0dernières semaines ressemblent aux {{count}}\u00A0précédentes.',
    up: {
      safetyScore: 'Votre note de sécurité monte',
      distractionScore: 'Vous utilisez moins le téléphone',
      smoothShare: 'Votre conduite est plus souple',
    },
    down: {
      safetyScore: 'Votre note de sécurité baisse',
      distractionScore: 'Vous utilisez davantage le téléphone',
      smoothShare: 'Votre conduite est moins souple',
    },
    change_one: '{{name}}\u00A0: {{after}} la dernière semaine, contre {{before}} avant.',
    change_other:
      '{{name}}\u00A0: {{after}} sur les {{count}}\u00A0dernières semaines, contre {{before}} avant.',
  },
  changes: {
    title: 'Ce qui a changé',
    events: { km: 'Événements aux 100\u00A0km', miles: 'Événements aux 100\u00A0miles' },
  },
  trend: {
    latest: '{{weeks}}\u00A0dernières semaines',
    earlier: '{{weeks}}\u00A0semaines jusqu’au {{date}}',
    footnote: '{{weeks}}. Plus c’est haut, mieux c’est. Un vide est une semaine sans note.',
    bars: 'Distance en souplesse, 0 à 100\u00A0%',
    list: 'Notes par semaine',
    spokenWeek: '{{dates}}\u00A0: {{safety}}. {{distraction}}.',
  },
  totals: {
    title: 'Totaux, {{dates}}',
    distance: 'Distance',
    trips: 'Trajets notés',
    drivingTime: 'Temps de conduite',
    eventsHint: 'Moins il y en a, mieux c’est',
    eventsBefore: 'Moins il y en a, mieux c’est. {{before}} la semaine précédente.',
    footnote:
      'Chaque manœuvre brusque ou excès de vitesse compte pour {{low}}, pour {{medium}} ou pour {{high}}, selon son intensité. La note de sécurité d’un trajet vaut 10 moins ce chiffre, sans descendre sous 0.',
  },
  contexts: {
    title: 'Selon les conditions',
    spokenRow: '{{condition}}, {{trips}}. {{safety}}. {{distraction}}.',
    trips_one: '{{count}}\u00A0trajet',
    trips_other: '{{count}}\u00A0trajets',
    none: 'Pas encore assez de trajets pour comparer le jour et la nuit, la météo et le trafic.',
    footnote:
      'Moyennes de la période ({{dates}}). Une condition apparaît à partir de {{trips}}\u00A0trajets notés.',
  },
  empty: {
    title: 'Pas encore de statistiques',
    message: 'Vos notes de la semaine et vos progrès apparaîtront ici après votre premier trajet.',
  },
};
