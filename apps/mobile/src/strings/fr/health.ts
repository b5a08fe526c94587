import type { Catalogue } from '../Catalogue';

export const health: Catalogue['health'] = {
  title: 'Diagnostic',
  hint: 'Autorisations, batterie, stockage et synchronisation',
  ready: 'Votre prochain trajet sera enregistré.',
  recording: 'Ce trajet est en cours d’enregistrement.',
  restricted:
    'La détection est active, mais un réglage de batterie ci-dessous peut vous faire perdre des trajets.',
  notStarted:
    'La détection n’a pas encore démarré. L’application continue d’essayer. Si cela dure, redémarrez votre téléphone.',
  allow: 'Autoriser',
  phoneLocation: 'Localisation du téléphone',
  battery: {
    title: 'Batterie',
    optimisation: {
      title: 'Optimisation de la batterie',
      fine: 'Désactivée pour cette application',
      problem:
        'Android peut retarder ou interrompre un enregistrement. Dans les paramètres de l’application, ouvrez Batterie et choisissez «\u00A0Sans restriction\u00A0» («\u00A0Ne pas optimiser\u00A0»).',
    },
    backgroundUse: {
      title: 'Utilisation en arrière-plan',
      fine: 'Autorisée',
      problem:
        'Restreinte\u00A0: des trajets sont manqués quand l’application est fermée. Dans ses paramètres, ouvrez Batterie et autorisez l’utilisation en arrière-plan.',
    },
    batterySaver: {
      title: 'Économiseur de batterie',
      fine: 'Désactivé',
      problem:
        'Il peut couper le GPS quand l’écran est éteint. Désactivez-le dans Paramètres, sous Batterie.',
    },
    backgroundRefresh: {
      title: 'Actualisation en arrière-plan',
      fine: 'Activée',
      problem:
        'Désactivée\u00A0: des trajets peuvent être manqués ou envoyés en retard. Activez-la pour cette application, et dans Réglages, sous Général.',
    },
    lowPowerMode: {
      title: 'Mode économie d’énergie',
      fine: 'Désactivé',
      problem: 'Il limite l’activité en arrière-plan. Désactivez-le dans Réglages, sous Batterie.',
    },
    maker: {
      title: '{{maker}} a ses propres réglages de batterie',
      samsung:
        'Dans les Paramètres du téléphone, ouvrez Batterie, puis «\u00A0Limites d’utilisation en arrière-plan\u00A0», et ajoutez Fleet Driving aux applications jamais en veille.',
      xiaomi:
        'Dans les paramètres de l’application, activez «\u00A0Démarrage automatique\u00A0» et réglez «\u00A0Économiseur de batterie\u00A0» sur «\u00A0Pas de restrictions\u00A0».',
      other:
        'Dans les paramètres de l’application, sous Batterie, autorisez-la à démarrer seule et à fonctionner en arrière-plan.',
    },
  },
  trips: 'Trajets et synchronisation',
  storage: {
    title: 'Stockage',
    used: '{{used}} sur {{limit}}\u00A0Mo',
    full: 'Envoyez vos trajets et vérifiez qu’il reste de l’espace sur le téléphone.',
  },
  lastTrip: {
    title: 'Dernier trajet',
    ended: 'Terminé {{when}}',
    none: 'Aucun pour l’instant. Roulez au moins 5\u00A0minutes.',
  },
  lastSync: {
    title: 'Dernière synchronisation',
    done: 'Effectuée {{when}}',
    never: 'Aucune pour l’instant',
    fix: 'Synchroniser',
  },
  waiting: {
    title: 'En attente d’envoi',
    nothing: 'Rien',
    trips_one: '1\u00A0trajet',
    trips_other: '{{count}}\u00A0trajets',
    changes_one: '1\u00A0modification',
    changes_other: '{{count}}\u00A0modifications',
    fix: 'Envoyer',
  },
  failed: {
    title: 'Trajets en échec',
    count_one: '1\u00A0trajet n’a pas pu être envoyé ou noté.',
    count_other: '{{count}}\u00A0trajets n’ont pas pu être envoyés ou notés.',
    fix: 'Ouvrir le dernier',
  },
};
