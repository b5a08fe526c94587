import type { Catalogue } from '../Catalogue';

export const notifications: Catalogue['notifications'] = {
  channels: {
    trips: 'Notes des trajets',
    recap: 'Bilan de la semaine',
    challenges: 'Défis',
    disputes: 'Événements contestés',
    help: 'Demandes d’aide',
    account: 'Connexion, stockage et mises à jour',
    midDrive: 'Avis silencieux pendant la conduite',
  },
  recorder: {
    recordingChannel: 'Enregistrement des trajets',
    probingTitle: 'Détection d’un éventuel trajet',
    recordingTitle: 'Enregistrement de votre trajet',
    recordingBody: 'Il s’arrête tout seul quelques minutes après votre arrivée.',
    reminderChannel: 'Problèmes d’enregistrement',
    reminderTitle: 'Impossible de détecter les trajets',
    reminderBody:
      'Fleet Driving a besoin de l’accès aux mouvements et de la position exacte, réglée sur «\u00A0Toujours\u00A0».',
    storageFullTitle: 'L’enregistrement est en pause',
    storageFullBody:
      'Il n’y a plus de place pour les trajets. Ouvrez l’application pour savoir comment en libérer.',
  },
  tripScored: {
    title: 'Votre trajet est noté',
    body: 'Sécurité {{safety}} et distraction {{distraction}}, sur 10.',
  },
  tripSetAside: {
    title: 'Votre trajet n’est pas compté',
    body: 'Il ressemble à un trajet en transports en commun. Si vous étiez au volant, ouvrez-le pour le signaler.',
  },
  recap: {
    title: 'Le bilan de votre semaine',
    body: 'Sécurité {{safety}} et distraction {{distraction}}. Voyez ce qui a changé et vos réussites.',
  },
  storageLow: {
    title: 'Des trajets attendent d’être envoyés',
    body: 'Connectez-vous bientôt à Internet. L’enregistrement s’interrompt quand le stockage est plein.',
  },
  deletionUndone: {
    title: 'Vos données n’ont pas été supprimées',
    body: 'Votre session a été fermée avant. Ouvrez l’application pour savoir comment les supprimer.',
  },
  signedOut: {
    title: 'Votre session a été fermée',
    body: 'Les trajets ne sont plus enregistrés. Ouvrez l’application pour savoir pourquoi.',
  },
  challenge: {
    opened: 'Un nouveau défi est ouvert',
    started: 'Votre défi a commencé',
    finished: 'Votre défi est terminé',
    resultsFinal: 'Les résultats définitifs sont arrivés',
    cancelled: 'Votre défi a été annulé',
    changed: 'Votre défi a été modifié',
    newScoringRules: 'Nouvelles règles de notation dans votre défi',
    won: 'Vous avez gagné votre défi',
    prizeClaimed: 'Un gagnant a réclamé son prix',
  },
};
