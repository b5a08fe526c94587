import type { Catalogue } from '../Catalogue';

export const dataExport: Catalogue['dataExport'] = {
  title: 'Export des données',
  summary: 'Un relevé de trajets, ou toutes vos données',
  tripLog: {
    title: 'Relevé de trajets',
    about:
      'Un tableau (CSV) pour vos frais de déplacement\u00A0: dates, heures, véhicule, distance, si vous étiez au volant, usage et mémos. Il ne contient ni itinéraires ni notes.',
    period: 'Période',
    periods: { thisMonth: 'Ce mois', lastMonth: 'Mois dernier', all: 'Tous les trajets' },
    share: 'Partager le relevé',
    empty: { title: 'Aucun trajet sur cette période', message: 'Choisissez une autre période.' },
    notSynced: {
      title: 'Le relevé est peut-être incomplet',
      message:
        'La synchronisation a échoué. Le relevé contient tous les trajets de ce téléphone, envoyés ou non, mais pas ceux qu’il doit encore récupérer.',
      confirmLabel: 'Partager quand même',
    },
    columns: {
      date: 'Date',
      start: 'Début',
      endDate: 'Date de fin',
      end: 'Fin',
      timeZone: 'Fuseau horaire',
      vehicle: 'Véhicule',
      plate: 'Immatriculation',
      km: 'Distance (km)',
      miles: 'Distance (miles)',
      drove: 'Au volant',
      purpose: 'Usage',
      note: 'Mémo',
    },
    drove: {
      yes: 'Oui',
      passenger: 'Non (passager)',
      transit: 'Non (transports en commun)',
      other: 'Non',
      unknown: 'Inconnu',
    },
  },
  allData: {
    title: 'Toutes mes données',
    about:
      'Un fichier ZIP de toutes les données vous concernant, y compris les trajets pas encore envoyés. Il révèle vos déplacements\u00A0: choisissez bien à qui vous le confiez.',
    size: 'Il nécessite Internet et peut peser plusieurs dizaines de mégaoctets.',
    share: 'Partager mes données',
    progress: 'Récupération de vos données\u00A0: {{percent}}. Gardez cet écran ouvert.',
  },
};
