import type { Catalogue } from '../Catalogue';

export const home: Catalogue['home'] = {
  tabs: {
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
  permissionMissing: {
    message: 'Autorisez la position et les mouvements pour détecter vos trajets.',
    fix: 'Corriger',
  },
  switchedOff: { message: 'La détection automatique est désactivée.', fix: 'Activer' },
  needsVehicle: { message: 'La détection démarre dès que vous avez un véhicule.', fix: 'Ajouter' },
  storageFull: {
    message: 'Le stockage est plein. L’enregistrement reprendra après l’envoi de vos trajets.',
    fix: 'Envoyer',
  },
  storageLow: {
    message: 'Les trajets non envoyés occupent presque tout le stockage.',
    fix: 'Envoyer',
  },
  deletionRequested: 'Vos données seront supprimées dès que le serveur sera joignable.',
  offline: 'Hors ligne. Tout sera synchronisé plus tard.',
  syncFailed: 'La synchronisation a échoué. Nouvel essai sous peu.',
  needsUpdate:
    'Mettez l’application à jour pour synchroniser. D’ici là, vos trajets restent sur ce téléphone.',
  refused: {
    vehicleLimit: 'Un véhicule n’a pas été enregistré, car vous en avez déjà {{max}}.',
    changeProfile: 'Une modification de votre profil a été refusée, puis annulée.',
    requestDeletion: 'Votre demande de suppression a été refusée. Merci de la renouveler.',
    saveVehicle: 'Un véhicule n’a pas pu être enregistré. Merci de vérifier vos véhicules.',
    chooseDefaultVehicle: 'Votre véhicule par défaut n’a pas pu être changé.',
    deleteVehicle: 'Un véhicule n’a pas pu être supprimé.',
    markTipRead: 'Un conseil n’a pas pu être marqué comme lu.',
    assignVehicle: 'Le véhicule d’un trajet n’a pas pu être changé.',
    excludeTrip: 'Un trajet n’a pas pu être marqué «\u00A0pas au volant\u00A0».',
    includeTrip: 'Un trajet n’a pas pu être repris en compte.',
    disputeEvent: 'Un événement n’a pas pu être contesté.',
    retryTrip: 'Un trajet ne peut plus être noté.',
    deleteTrip: 'Un trajet n’a pas pu être supprimé du serveur.',
    dismiss: 'Fermer',
  },
};
