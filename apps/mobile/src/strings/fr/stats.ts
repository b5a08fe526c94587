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
  trend: {
    latest: '{{weeks}}\u00A0dernières semaines',
    earlier: '{{weeks}}\u00A0semaines jusqu’au {{date}}',
    list: 'Notes par semaine',
    spokenWeek: '{{dates}}\u00A0: {{safety}}. {{distraction}}.',
    footnote:
      'Pour les deux courbes, 10 est la meilleure note. Un vide correspond à une semaine sans note.',
  },
  totals: {
    title: 'Totaux, {{dates}}',
    distance: 'Distance',
    trips: 'Trajets notés',
    drivingTime: 'Temps de conduite',
    eventsHint: 'Moins il y en a, mieux c’est',
    eventsBefore: 'Moins il y en a, mieux c’est. {{before}} la semaine précédente.',
    footnote:
      'Chaque manœuvre brusque ou excès de vitesse compte pour {{low}}, pour {{medium}} ou pour {{high}}, selon son intensité. Ce chiffre montre vos progrès même quand la note de sécurité est à 0.',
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
