import type { Catalogue } from '../Catalogue';

export const fleet: Catalogue['fleet'] = {
  title: 'Flotte',
  summary: 'Notes, événements et état de l’enregistrement, sans aucun nom',
  forManagers: 'Pour les responsables',
  tooFew: 'Trop peu de conducteurs',
  footnote:
    'Seules figurent les semaines complètes où au moins {{drivers}}\u00A0conducteurs autres que vous ont roulé. Les responsables ne voient jamais les trajets ni les itinéraires d’un conducteur.',
  emptyTitle: 'Pas encore de moyennes',
  rates: {
    unit: 'Événements pour 100\u00A0heures de conduite',
    spokenRow: '{{name}}, {{rate}} pour 100\u00A0heures de conduite',
  },
  eventTypes: {
    title: 'Événements les plus fréquents',
    none: 'Aucun type d’événement ne concerne assez de conducteurs.',
    footnote:
      'Sur ces {{weeks}}\u00A0semaines. Un type apparaît dès qu’il concerne {{drivers}}\u00A0conducteurs.',
  },
  contexts: {
    title: 'Quand ils surviennent le plus',
    none: 'Aucune condition ne concerne assez de conducteurs.',
    footnote:
      'Sur ces {{weeks}}\u00A0semaines, hormis celles où une condition isolerait moins de {{drivers}}\u00A0conducteurs.',
  },
  recording: {
    title: 'Enregistrement',
    healthy: 'Fonctionne pour {{healthy}} des {{drivers}}\u00A0conducteurs',
    tooFew: 'Ce chiffre apparaît dès que {{drivers}}\u00A0conducteurs ont configuré l’application.',
    footnote:
      'L’enregistrement est en défaut si la détection est désactivée, s’il manque une autorisation, si un réglage du téléphone peut faire manquer des trajets, si le stockage est plein ou si le téléphone est muet depuis {{days}}\u00A0jours. L’application indique à chacun quoi corriger.',
  },
};
