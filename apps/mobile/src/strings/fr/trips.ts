import type { Catalogue } from '../Catalogue';

export const trips: Catalogue['trips'] = {
  empty: 'Pas encore de trajet\u00A0: roulez au moins 5\u00A0minutes avec l’application installée.',
  firstPull: {
    loadingMessage: 'Récupération de vos trajets',
    failedTitle: 'Vos trajets ne sont pas encore sur ce téléphone',
  },
  olderNotHere: 'Les trajets plus anciens ne sont pas sur ce téléphone',
  status: {
    recording: 'Enregistrement en cours',
    pending_upload: 'En attente d’envoi',
    analysing: 'Notation en cours',
    rescoring: 'Nouvelle notation en cours',
    scored: 'Noté',
    excluded: 'Pas au volant',
    duplicate: 'Enregistré deux fois',
    failed: 'Non noté',
    unknown: 'Autre état',
  },
  startNow: 'Enregistrer maintenant',
  round: {
    title: 'Tournée en cours\u00A0: {{distance}} jusqu’ici',
    message:
      'Vos courts déplacements formeront un seul trajet après environ 20\u00A0minutes d’arrêt.',
  },
  since: 'Depuis {{time}}',
  smooth: '{{share}} souple',
  synced: 'Synchronisé',
  notSynced: 'Pas encore synchronisé',
  failed: 'Ce trajet n’a pas pu être envoyé ou noté.',
  delete: 'Supprimer le trajet',
  swipeToDelete: 'Supprimer',
  confirmDelete: {
    title: 'Supprimer ce trajet\u00A0?',
    message:
      'Son itinéraire, ses événements et ses données de capteurs seront effacés de ce téléphone et du serveur. Cette action est définitive.',
    confirmLabel: 'Supprimer',
  },
  deletesCopies:
    'Si un autre de vos téléphones a enregistré ce trajet, sa copie sera effacée aussi. Les heures et les distances sont gardées pour la reconnaître. Un enregistrement bien plus long restera, sans l’itinéraire ni les notes de cette partie.',
};
