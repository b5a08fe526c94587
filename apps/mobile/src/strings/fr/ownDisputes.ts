import type { Catalogue } from '../Catalogue';

export const ownDisputes: Catalogue['ownDisputes'] = {
  title: 'Mes contestations',
  summary: 'Ce que vous avez contesté, et la suite donnée',
  empty: {
    title: 'Vous n’avez aucune contestation',
    message: 'Si un événement vous semble faux, ouvrez-le dans son trajet pour le contester.',
  },
  standing: {
    waiting: 'En attente',
    on_hold: 'Suspendue',
    accepted: 'Acceptée',
    declined: 'Refusée',
    unknown: 'Envoyée',
  },
  openTrip: 'Ouvrir le trajet',
  older: 'Les contestations plus anciennes figurent dans l’export de vos données.',
};
