import type { Catalogue } from '../Catalogue';

export const profile: Catalogue['profile'] = {
  role: { driver: 'Conducteur', manager: 'Responsable de flotte' },
  edit: 'Modifier le nom et le pseudo',
  newAddress: {
    title: 'Confirmer votre nouvelle adresse',
    detail: 'Votre entreprise vous demande de vous connecter avec {{email}}.',
  },
  recording: {
    title: 'Enregistrement',
    autoDetect: 'Détection automatique',
    autoDetectOn: 'Les trajets s’enregistrent tout seuls.',
    autoDetectOff: 'Aucun trajet n’est enregistré.',
    notifications: 'Notifications',
    notificationsHint: 'Notes, défis, contestations, aide et rappels.',
    notificationsBlocked: 'Votre téléphone ne les autorise pas encore. Voir Autorisations.',
    noVehicle: 'Aucun pour l’instant\u00A0: la détection est arrêtée',
    permissionsHint: 'Position, mouvements et notifications',
  },
  leaderboards: {
    title: 'Classements',
    optOut: 'Masquer mon nom',
    optOutHint: 'Vous gardez votre place au classement.',
    alias: 'Pseudo',
    noAlias: 'Aucun',
    seenAs: 'Dans les classements, vous apparaissez sous le nom «\u00A0{{name}}\u00A0».',
    seenAsNumber:
      'Dans les classements, vous apparaissez comme «\u00A0Conducteur\u00A0nº\u00A0», suivi d’un numéro différent à chaque défi.',
  },
  units: {
    section: 'Unités et langue',
    title: 'Distance et vitesse',
    setting: { automatic: 'Automatique', km: 'Kilomètres, km/h', miles: 'Miles, mph' },
    byRegion: '{{unit}}, selon la région du téléphone',
    language: 'L’application est en français ou en anglais, selon les réglages de votre téléphone.',
  },
  form: {
    title: 'Nom et pseudo',
    name: 'Nom',
    aliasHint: 'Facultatif. Il remplace votre nom dans les classements quand vous le masquez.',
  },
  signOut: {
    button: 'Se déconnecter',
    title: 'Vous déconnecter\u00A0?',
    stops: 'Aucun trajet ne sera enregistré avant votre prochaine connexion.',
    unsent_one:
      '1\u00A0trajet n’a pas encore été envoyé. Il reste sur ce téléphone et partira quand vous vous y reconnecterez.',
    unsent_other:
      '{{count}}\u00A0trajets n’ont pas encore été envoyés. Ils restent sur ce téléphone et partiront quand vous vous y reconnecterez.',
    unsentEdits_one:
      '1\u00A0modification n’a pas encore été envoyée. Elle reste sur ce téléphone et partira quand vous vous y reconnecterez.',
    unsentEdits_other:
      '{{count}}\u00A0modifications n’ont pas encore été envoyées. Elles restent sur ce téléphone et partiront quand vous vous y reconnecterez.',
    deletionWaits:
      'Le serveur n’a pas confirmé votre demande de suppression. Vous déconnecter l’annule.',
  },
  deletion: {
    button: 'Supprimer mes données',
    question: {
      title: 'Supprimer toutes vos données\u00A0?',
      message:
        'La détection s’arrête immédiatement. Votre compte, vos trajets, notes, véhicules, participations aux défis et conseils seront effacés du serveur et de ce téléphone, et votre session sera fermée. La paie ne pourra plus télécharger vos déclarations. Tout accès au back-office prendra fin. Cette action est définitive.',
      confirmLabel: 'Tout supprimer',
    },
    cancel: 'Annuler la demande',
    onTheWeb: 'Supprimer sur le web',
    waitingTitle: 'Suppression des données demandée',
    sending:
      'La détection est arrêtée. Dès que le serveur aura confirmé, la copie sur ce téléphone sera effacée et votre session fermée.',
    offline:
      'La détection est arrêtée. La demande partira dès le retour du réseau. Vos données seront alors effacées et votre session fermée.',
  },
};
