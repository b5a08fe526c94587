import { LABELS } from '@fleet/domain';
import type { DisputeWords } from './en.ts';

export const fr: DisputeWords = {
  title: 'Contestations',
  leadForManagers:
    'Par ordre d’arrivée. Vous voyez ce seul événement, jamais le lieu ni le trajet. Vos propres contestations vont à quelqu’un d’autre.',
  leadForAdministrators:
    'Aucun responsable ne peut les trancher, elles vous reviennent donc. Vous voyez ce seul événement, jamais le lieu ni le trajet.',
  empty:
    'Aucune contestation en attente. Quand un conducteur conteste un événement, sa demande apparaît ici.',
  more: (shown, total) =>
    `Voici les ${shown} plus anciennes sur ${total}. Les autres apparaîtront au fil de vos décisions.`,
  reasons: LABELS.fr.disputeReasons,
  intensities: LABELS.fr.intensities,
  facts: {
    time: 'Heure',
    speed: 'Vitesse',
    noSpeed: 'Pas de signal GPS',
    limit: {
      road: 'Limite de vitesse',
      legal: 'Limite légale',
      highest_legal: 'Limite légale maximale',
    },
    intensity: 'Intensité',
    duration: 'Durée',
  },
  trace: {
    names: LABELS.fr.tracePanels,
    withPeak: (name, peak) => `${name}, pic à ${peak}`,
    fromTo: (name, first, last) => `${name}, de ${first} à ${last}`,
    notMeasured: (name) => `${name}\u00A0: non mesurée`,
    limit: (value) => `Limite ${value}`,
    threshold: (value) => `Brusque dès ${value}`,
    before: (time) => `${time} avant`,
    after: (time) => `${time} après`,
    peak: 'Pic',
    start: 'Début',
  },
  decision: 'Votre décision',
  decisions: {
    accepted: { name: 'Accepter', effect: 'L’événement ne compte plus dans ses notes.' },
    declined: { name: 'Refuser', effect: 'Il compte toujours, et le conducteur est prévenu.' },
  },
  decide: 'Trancher définitivement',
  outcomes: {
    accepted: 'La contestation a été acceptée. L’événement ne compte plus.',
    declined: 'La contestation a été refusée. L’événement compte toujours.',
    tooLate:
      'Votre décision n’a pas été enregistrée\u00A0: cette contestation ne vous attend pas. Quelqu’un d’autre a pu trancher, ou son trajet ne compte plus.',
  },
};
