import type { Catalogue } from '../Catalogue';

export const disputes: Catalogue['disputes'] = {
  reason: {
    avoided_hazard: 'J’ai évité un danger',
    wrong_limit: 'La limite de vitesse est erronée',
    passenger_had_phone: 'Un passager avait le téléphone',
    did_not_happen: 'Cela ne s’est pas produit',
    unknown: 'Un autre motif',
  },
  form: {
    open: 'Contester cet événement',
    why: 'Pourquoi ne devrait-il pas compter\u00A0?',
    sharedTitle: 'Ce que verront vos responsables',
    shared:
      'Votre nom, votre motif et ce seul événement\u00A0: type, date, heure, durée, intensité, vitesse, force et limite, avec son graphique de dix secondes. Ils ne voient jamais le lieu, votre itinéraire ni le reste du trajet. Une contestation acceptée modifie votre note dans les défis en cours\u00A0: ils pourraient donc vous repérer dans un classement, même si vous masquez votre nom.',
    send: 'Envoyer aux responsables',
    back: 'Revenir à l’événement',
  },
  status: {
    waiting: 'Contesté',
    accepted: 'Contestation acceptée',
    declined: 'Contestation refusée',
    unknown: 'Contesté',
  },
  outcome: {
    waiting: 'L’événement compte tant qu’un responsable n’a pas accepté votre contestation.',
    accepted: 'L’événement ne compte plus et les notes du trajet ont été recalculées.',
    declined: 'Un responsable a examiné l’événement, qui compte toujours.',
    unknown: 'Mettez l’application à jour pour savoir où en est votre contestation.',
  },
  reasonAndOutcome: '«\u00A0{{reason}}.\u00A0» {{outcome}}',
  notification: {
    decided: '{{event}}. {{outcome}}',
    waiting: {
      title: 'Un conducteur conteste un événement',
      body: 'Ouvrez sa contestation pour l’accepter ou la refuser.',
    },
  },
  list: {
    title: 'Contestations',
    noneWaiting: 'Aucune en attente',
    waiting: '{{total}} en attente',
    manyWaiting: 'Au moins {{total}} en attente',
    footnote: 'Par ordre d’arrivée. Vos propres contestations vont aux autres responsables.',
    empty: {
      title: 'Aucune contestation en attente',
      message:
        'Quand un conducteur conteste un événement, sa demande apparaît ici pour que vous l’acceptiez ou la refusiez.',
    },
  },
  review: {
    quoted: '«\u00A0{{reason}}.\u00A0»',
    accepted: {
      button: 'Accepter',
      question: {
        title: 'Accepter cette contestation\u00A0?',
        message:
          'L’événement ne comptera plus dans le trajet, la semaine ni les défis en cours. Cette action est définitive.',
        confirmLabel: 'Accepter',
      },
    },
    declined: {
      button: 'Refuser',
      question: {
        title: 'Refuser cette contestation\u00A0?',
        message:
          'L’événement continuera de compter et le conducteur sera prévenu. Cette action est définitive.',
        confirmLabel: 'Refuser',
      },
    },
    tooLate: {
      title: 'Cette contestation n’est plus en attente',
      message:
        'Un autre responsable a tranché, ou l’événement n’existe plus. Rien n’a été modifié.',
    },
  },
};
