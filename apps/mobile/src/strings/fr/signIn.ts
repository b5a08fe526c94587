import type { Catalogue } from '../Catalogue';

export const signIn: Catalogue['signIn'] = {
  pitch:
    'Votre téléphone détecte et note chaque trajet. Votre responsable ne voit jamais où vous allez.',
  button: 'Se connecter',
  how: 'Utilisez votre e-mail professionnel. Nous vous enverrons un code.',
  reasons: {
    access_reserved: {
      title: 'L’accès est réservé aux flottes inscrites',
      message:
        'Utilisez l’adresse invitée par votre entreprise, ou contactez votre responsable de flotte.',
    },
    sign_in_failed: {
      title: 'La connexion n’a pas abouti',
      message: 'Vérifiez votre accès à Internet et réessayez.',
    },
    session_expired: {
      title: 'Votre session a expiré',
      message:
        'Reconnectez-vous pour enregistrer vos trajets. Les trajets non envoyés restent sur ce téléphone.',
    },
    company_suspended: {
      title: 'Le compte de votre entreprise est suspendu',
      message:
        'Contactez votre responsable de flotte. Les trajets non envoyés restent sur ce téléphone.',
    },
    account_inactive: {
      title: 'Votre compte n’est plus actif',
      message:
        'Contactez votre responsable de flotte. Les trajets non envoyés restent sur ce téléphone.',
    },
    account_deleted: {
      title: 'Vos données ont été supprimées',
      message: 'Vos trajets ont été effacés du serveur et de ce téléphone.',
    },
  },
  deletionUndone: {
    title: 'Vos données n’ont pas été supprimées',
    message:
      'Votre session a pris fin avant le traitement de votre demande. Supprimez vos données sur le web avec un code reçu par e-mail, ou demandez à votre entreprise de les effacer.',
  },
  unavailable: {
    title: 'Impossible d’ouvrir vos données',
    message:
      'Rien n’est perdu. Déverrouillez votre téléphone, vérifiez qu’il reste de l’espace, puis réessayez.',
  },
  firstSync: {
    loadingMessage: 'Préparation de votre compte',
    failedTitle: 'Votre compte n’est pas encore sur ce téléphone',
  },
};
