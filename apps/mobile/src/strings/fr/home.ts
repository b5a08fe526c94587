import type { Catalogue } from '../Catalogue';

export const home: Catalogue['home'] = {
  tabs: {
    Fleet: 'Flotte',
    Trips: 'Trajets',
    Stats: 'Stats',
    Challenges: 'Défis',
    Coaching: 'Conseils',
    Profile: 'Profil',
  },
  thisWeek: 'Cette semaine',
  noScoreYet: 'Pas de note',
  activeVehicle: 'Véhicule actif\u00A0: {{name}}',
  noVehicle: 'Aucun véhicule',
  detection: {
    idle: { name: 'En veille', meaning: 'Prêt à enregistrer' },
    recording: { name: 'Enregistrement', meaning: 'Trajet en cours' },
    paused: { name: 'En pause', meaning: 'Détection arrêtée' },
    permission_missing: { name: 'Accès requis', meaning: 'Détection arrêtée' },
  },
  mayMissTrips: 'Détection incertaine',
  faults: {
    starting: 'La détection démarre.',
    not_set_up: 'La détection démarre une fois l’application configurée.',
    switched_off: 'La détection automatique est désactivée.',
    no_vehicle: 'La détection démarre dès que vous avez un véhicule.',
    deletion_requested: 'Vos données seront supprimées dès que le serveur sera joignable.',
    permission_missing: 'Autorisez la position et les mouvements pour détecter vos trajets.',
    permission_restricted:
      'La position ou les mouvements sont restreints pour tout le téléphone, par ses réglages de confidentialité ou par la personne qui le gère.',
    store_full: 'Le stockage est plein. L’enregistrement reprendra après l’envoi de vos trajets.',
    disk_full:
      'Impossible d’enregistrer sur ce téléphone. Libérez de l’espace (vidéos, applications).',
    wake_ups_refused:
      'Le téléphone a refusé de guetter les trajets. L’application réessaie. Si cela dure, redémarrez-le.',
    play_services_missing: 'Sans les services Google Play, aucun trajet n’est détecté.',
    location_off: 'La localisation est désactivée pour tout le téléphone.',
    location_accuracy_off:
      'Sans la précision de la localisation, le téléphone ne remarque pas vos départs.',
    background_restricted:
      'L’application est restreinte en arrière-plan\u00A0: fermée, elle manque vos trajets.',
    battery_saver: 'L’économiseur de batterie peut couper le GPS quand l’écran est éteint.',
    battery_optimised: 'L’optimisation de la batterie peut retarder ou couper un enregistrement.',
    hibernation:
      'Android arrête la détection si vous n’ouvrez pas l’application pendant quelques mois.',
    low_power_mode: 'Le mode économie d’énergie freine l’application quand elle est fermée.',
    refresh_off:
      'Sans l’actualisation en arrière-plan, des trajets peuvent être manqués ou envoyés en retard.',
    refresh_restricted:
      'L’actualisation en arrière-plan est restreinte\u00A0: des trajets peuvent être manqués ou envoyés en retard.',
  },
  fixes: {
    fix: 'Corriger',
    turnOn: 'Activer',
    addVehicle: 'Ajouter',
    send: 'Envoyer',
    checkAgain: 'Revérifier',
  },
  storageLow: 'Les trajets non envoyés occupent presque tout le stockage.',
  offline: 'Hors ligne. Tout sera synchronisé plus tard.',
  syncFailed: 'La synchronisation a échoué. Nouvel essai sous peu.',
  needsUpdate:
    'Mettez l’application à jour pour synchroniser. D’ici là, vos trajets restent sur ce téléphone.',
  lostTrips_one:
    'Le serveur a perdu un trajet ({{days}}) que ce téléphone ne peut pas renvoyer. S’il vient d’un autre téléphone, ouvrez-y l’application.',
  lostTrips_other:
    'Le serveur a perdu {{count}}\u00A0trajets ({{days}}) que ce téléphone ne peut pas renvoyer. S’ils viennent d’un autre téléphone, ouvrez-y l’application.',
  refused: {
    vehicleLimit: 'Un véhicule n’a pas été enregistré, car vous en avez déjà {{max}}.',
    changeProfile: 'Une modification de votre profil a été refusée, puis annulée.',
    changeWorkingHours:
      'Une modification de vos horaires n’a pas été enregistrée. Ils ont peut-être été supprimés sur un autre téléphone.',
    requestDeletion:
      'Votre demande de suppression n’a pas été traitée. Vous pouvez la renouveler dans Profil.',
    saveVehicle: 'Un véhicule n’a pas pu être enregistré. Merci de vérifier vos véhicules.',
    changeVehicle:
      'La modification d’un véhicule n’a pas été enregistrée. Il a peut-être été supprimé sur un autre téléphone.',
    chooseDefaultVehicle: 'Votre véhicule par défaut n’a pas pu être changé.',
    deleteVehicle: 'Un véhicule n’a pas pu être supprimé.',
    askForHelp:
      'Votre demande d’aide n’a pas été envoyée. Vous en avez peut-être déjà fait une sur un autre téléphone.',
    stopHelp: 'Le partage n’a pas pu être arrêté. Réessayez depuis vos conseils.',
    markTipRead: 'Un conseil n’a pas pu être marqué comme lu.',
    assignVehicle: 'Le véhicule d’un trajet n’a pas pu être changé.',
    excludeTrip: 'Un trajet n’a pas pu être marqué «\u00A0Pas au volant\u00A0».',
    includeTrip: 'Un trajet n’a pas pu être repris en compte.',
    disputeEvent: 'Un événement n’a pas pu être contesté.',
    setPurpose: 'Un trajet n’a pas pu être classé en professionnel ou privé.',
    setNote: 'Votre mémo sur un trajet n’a pas pu être enregistré.',
    denyRides: 'Une partie d’un trajet ne peut plus être comptée.',
    retryTrip: 'Un trajet ne peut plus être noté.',
    deleteTrip: 'Un trajet n’a pas pu être supprimé du serveur.',
    dismiss: 'Fermer',
  },
};
