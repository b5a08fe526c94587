import type { Catalogue } from '../Catalogue';

export const common: Catalogue['common'] = {
  appName: 'Fleet Driving',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  keepAsIs: 'Ne pas changer',
  loading: 'Chargement',
  ok: 'OK',
  save: 'Enregistrer',
  showMore: 'En voir {{more}} de plus',
  tryAgain: 'Réessayer',
  awaitingNetwork: 'Vous êtes hors ligne. L’application reprendra dès le retour du réseau.',
  awaitingServer: 'Le serveur n’a pas répondu. L’application continue d’essayer.',
  pull: {
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'Le chargement reprendra au retour du réseau.',
    },
    failed: { title: 'Chargement impossible', message: 'Le serveur n’a pas répondu.' },
    stale: 'La mise à jour a échoué. Voici la dernière copie gardée sur ce téléphone.',
  },
  discard: {
    title: 'Abandonner vos modifications\u00A0?',
    message: 'Elles n’ont pas été enregistrées.',
    confirmLabel: 'Abandonner',
    cancelLabel: 'Continuer à modifier',
  },
  failure: {
    unreachable: {
      title: 'Pas de connexion',
      message: 'Une connexion à Internet est nécessaire. Réessayez une fois en ligne.',
    },
    refused: {
      title: 'Ce n’est plus possible',
      message: 'Quelque chose a changé entre-temps. Actualisez, puis vérifiez.',
    },
    serverBusy: {
      title: 'Le serveur rencontre un problème',
      message: 'Réessayez dans quelques minutes.',
    },
    unexpected: {
      title: 'Cela n’a pas fonctionné',
      message:
        'Réessayez. Si le problème persiste, vérifiez qu’il reste de l’espace sur votre téléphone.',
    },
    needsUpdate: {
      title: 'Mettez l’application à jour',
      message:
        'Cette version est trop ancienne pour le serveur de votre entreprise. Mettez l’application à jour pour continuer.',
    },
  },
  crash: {
    title: 'Cet écran n’a pas pu s’afficher',
    message: 'Vos trajets sont intacts et l’enregistrement n’est pas affecté.',
  },
};
