import type { Catalogue } from '../Catalogue';

export const fleet: Catalogue['fleet'] = {
  title: 'Flotte',
  summary: 'Notes, événements et état de l’enregistrement, sans aucun nom',
  forManagers: 'Pour les responsables',
  tooFew: 'Trop peu de conducteurs',
  footnote:
    'Une semaine apparaît le jeudi suivant et ne change plus. Chaque chiffre demande {{drivers}}\u00A0conducteurs, hors responsables. Les inscrits à un défi sont comptés à part.',
  ownWeeks: 'Les semaines où vous comptiez parmi les conducteurs vous sont masquées.',
  emptyTitle: 'Pas encore de moyennes',
  smooth: {
    meaning: 'Sans manœuvre brusque ni excès de vitesse',
    share: 'Distance en souplesse\u00A0: {{share}}',
  },
  teams: 'Équipes',
  sameWeeks_one: 'Le tout sur la même semaine.',
  sameWeeks_other: 'Le tout sur les {{count}}\u00A0mêmes semaines.',
  rates: {
    unit: 'Événements pour 100\u00A0heures de conduite',
    spokenRow: '{{name}}, {{rate}} pour 100\u00A0heures de conduite',
  },
  eventTypes: {
    title: 'Événements les plus fréquents',
    none: 'Aucun type d’événement ne concerne assez de conducteurs.',
  },
  contexts: {
    title: 'Quand ils surviennent le plus',
    none: 'Aucune condition ne concerne assez de conducteurs.',
  },
  recording: {
    title: 'Enregistrement',
    bands: {
      low: 'Fonctionne sur moins de la moitié des téléphones',
      middle: 'Fonctionne sur environ 50 à 80\u00A0% des téléphones',
      high: 'Fonctionne sur environ 80\u00A0% des téléphones ou plus',
    },
    when: 'À la clôture de la dernière semaine',
    tooFew:
      'Il faut une semaine close où {{drivers}}\u00A0conducteurs avaient configuré l’application.',
    footnote:
      'L’enregistrement est en défaut si la détection est désactivée, s’il manque une autorisation, si un réglage du téléphone peut faire manquer des trajets, si le stockage est plein ou si le téléphone est muet depuis {{days}}\u00A0jours. L’application indique à chacun quoi corriger.',
  },
  report: {
    title: 'Rapport complet',
    summary: 'Jusqu’à un an, sur le web, à imprimer ou à télécharger',
  },
  driveToo: {
    title: 'Vous conduisez aussi\u00A0?',
    summary: 'Ajoutez un véhicule pour enregistrer vos trajets',
  },
};
