import type { Catalogue } from '../Catalogue';

export const health: Catalogue['health'] = {
  title: 'Diagnostic',
  hint: 'Autorisations, batterie, stockage et synchronisation',
  ready: 'Votre prochain trajet sera enregistré.',
  recording: 'Ce trajet est en cours d’enregistrement.',
  setUp: 'Configurer',
  settings: {
    title: 'Réglages du téléphone',
    play_services_missing: {
      title: 'Services Google Play',
      fine: 'Disponibles',
      steps:
        'Installez-les, mettez-les à jour ou activez-les. Un téléphone qui ne les accepte pas ne peut pas détecter les trajets.',
    },
    location_off: {
      title: 'Localisation du téléphone',
      fine: 'Activée',
      steps:
        'Dans les réglages du téléphone, activez la localisation («\u00A0Service de localisation\u00A0»).',
    },
    location_accuracy_off: {
      title: 'Précision de la localisation',
      fine: 'Activée',
      steps:
        'Dans les paramètres de localisation, ouvrez «\u00A0Services de localisation\u00A0» et activez «\u00A0Précision de la localisation\u00A0».',
    },
    background_restricted: {
      title: 'Utilisation en arrière-plan',
      fine: 'Autorisée',
      steps:
        'Dans les paramètres de l’application, ouvrez Batterie et autorisez l’utilisation en arrière-plan.',
    },
    battery_saver: {
      title: 'Économiseur de batterie',
      fine: 'Désactivé',
      steps: 'Désactivez-le dans Paramètres, sous Batterie.',
    },
    battery_optimised: {
      title: 'Optimisation de la batterie',
      fine: 'Désactivée pour cette application',
      steps:
        'Dans les paramètres de l’application, ouvrez Batterie et choisissez «\u00A0Sans restriction\u00A0» («\u00A0Ne pas optimiser\u00A0»).',
    },
    hibernation: {
      title: 'Hibernation',
      fine: 'Désactivée pour cette application',
      steps:
        'Dans les paramètres de l’application, désactivez l’option qui la suspend si elle est inutilisée. Cette option se trouve parfois sous Autorisations.',
    },
    low_power_mode: {
      title: 'Mode économie d’énergie',
      fine: 'Désactivé',
      steps: 'Désactivez-le dans Réglages, sous Batterie.',
    },
    refresh_off: {
      title: 'Actualisation en arrière-plan',
      fine: 'Activée',
      steps: 'Activez-la pour cette application, et dans Réglages, sous Général.',
    },
    refresh_restricted: {
      title: 'Actualisation en arrière-plan',
      steps:
        'Ce réglage dépend de la personne qui gère ce téléphone. Ouvrir l’application envoie les trajets en attente.',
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
    store_full: 'Envoyez vos trajets pour faire de la place.',
    disk_full: 'C’est le téléphone qui a besoin d’espace libre.',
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
  wakeUps: {
    title: 'Derniers réveils',
    footnote:
      'Le téléphone réveille l’application quand vous vous déplacez. Si un trajet ne figure pas ici, c’est qu’il ne l’a pas réveillée. Cette liste reste sur votre téléphone et ne contient aucun lieu.',
    none: 'Aucun pour l’instant',
    when_one: 'Réveil {{first}}',
    when_other: '{{count}}\u00A0réveils, entre {{first}} et {{last}}',
    outcome: {
      recorded: 'Enregistré',
      not_kept: 'Non conservé\u00A0: trop court, non motorisé ou supprimé',
      on_foot: 'Vous avanciez au pas',
      no_drive: 'Aucune conduite détectée',
      paused: 'En pause ou hors horaires de travail',
      no_fix: 'Pas de signal GPS',
      permission_missing: 'Une autorisation manquait',
      storage_full: 'Le stockage était plein',
      refused: 'Le téléphone a refusé de lancer l’enregistrement',
    },
  },
  failed: {
    title: 'Trajets en échec',
    count_one: '1\u00A0trajet n’a pas pu être envoyé ou noté.',
    count_other: '{{count}}\u00A0trajets n’ont pas pu être envoyés ou notés.',
    fix: 'Ouvrir le dernier',
  },
};
