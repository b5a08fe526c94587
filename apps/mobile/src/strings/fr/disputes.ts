import { LABELS } from '@fleet/domain';
import type { Catalogue } from '../Catalogue';

export const disputes: Catalogue['disputes'] = {
  reason: { ...LABELS.fr.disputeReasons, unknown: 'Un autre motif' },
  form: {
    open: 'Contester cet événement',
    why: 'Pourquoi ne devrait-il pas compter\u00A0?',
    sharedTitle: 'Ce qui sera transmis',
    shared:
      'Votre nom, votre motif et ce seul événement\u00A0: type, date, heure, durée, intensité, vitesse, force et limite, avec son graphique de dix secondes. Jamais le lieu, votre itinéraire ni le reste du trajet. Une contestation acceptée modifie votre note dans les défis en cours\u00A0: on pourrait donc vous repérer dans un classement, même si vous masquez votre nom.',
    back: 'Revenir à l’événement',
  },
  deciders: {
    managers: {
      title: 'Votre contestation ira à vos responsables',
      message:
        'Si vous n’en avez plus avant la décision, elle ira aux administrateurs de votre entreprise ou, à défaut, à l’exploitant du service.',
      send: 'Envoyer aux responsables',
      waiting: 'L’événement compte tant qu’un responsable n’a pas accepté votre contestation.',
    },
    administrators: {
      title: 'Votre contestation ira aux administrateurs de votre entreprise',
      message:
        'Aucun responsable ne peut trancher. Si cela change avant la décision, elle ira à vos responsables. Faute d’administrateur, elle ira à l’exploitant du service.',
      send: 'Envoyer aux administrateurs',
      waiting:
        'Aucun responsable ne peut trancher. L’événement compte tant qu’un administrateur n’a pas accepté votre contestation.',
    },
    operators: {
      title: 'Votre contestation ira à l’exploitant du service',
      message:
        'Personne d’autre dans votre entreprise ne peut trancher. Si un responsable ou un administrateur est nommé avant la décision, elle lui reviendra.',
      send: 'Envoyer à l’exploitant',
      waiting:
        'Personne d’autre dans votre entreprise ne peut trancher. L’événement compte tant que l’exploitant du service n’a pas accepté votre contestation.',
    },
    nobody: {
      title: 'Personne ne peut encore trancher',
      message:
        'Vous ne pouvez pas juger votre propre contestation. Elle attendra un autre responsable, administrateur ou exploitant du service, qui la recevra.',
      send: 'Mettre en attente',
      waiting:
        'L’événement compte tant qu’il n’y a pas d’autre responsable, administrateur ou exploitant pour accepter votre contestation.',
    },
  },
  reachesNobody:
    'Vous l’avez adressée aux seuls responsables, et aucun ne peut trancher. L’événement compte toujours.',
  status: {
    waiting: 'Contesté',
    on_hold: 'Contestation suspendue',
    accepted: 'Contestation acceptée',
    declined: 'Contestation refusée',
    unknown: 'Contesté',
  },
  outcome: {
    waiting: 'L’événement compte tant que votre contestation n’est pas acceptée.',
    on_hold:
      'Ce trajet ne compte pas, donc personne n’a à trancher. S’il compte de nouveau, votre contestation reprendra.',
    accepted: 'L’événement ne compte plus et les notes du trajet ont été recalculées.',
    declined: 'L’événement a été examiné et compte toujours.',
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
    footnote: 'Par ordre d’arrivée. Quelqu’un d’autre tranche vos propres contestations.',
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
        'Quelqu’un d’autre a tranché, ou votre décision n’est plus attendue. Rien n’a été modifié.',
    },
  },
};
