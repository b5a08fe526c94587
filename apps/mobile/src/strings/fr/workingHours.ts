import type { Catalogue } from '../Catalogue';

export const workingHours: Catalogue['workingHours'] = {
  title: 'Horaires de travail',
  notSet: 'Non définis\u00A0: les trajets sont enregistrés à toute heure',
  summary: '{{days}}, {{times}}',
  limit: 'N’enregistrer qu’aux heures de travail',
  limitHint: 'En dehors, rien n’est enregistré.',
  days: 'Jours de prise de service',
  noDays: 'Choisissez au moins un jour.',
  start: 'Début',
  end: 'Fin',
  endsNextDay: 'Le service se termine le lendemain.',
  note: 'Ces horaires suivent l’heure de votre téléphone. Si vous roulez encore à la fin du service, le trajet s’arrête là. Votre responsable ne voit pas vos horaires.',
  pause: {
    button: 'Pause jusqu’à demain',
    hint: 'Personne n’est prévenu. L’enregistrement reprend tout seul.',
  },
  paused: {
    outside_working_hours: {
      message: 'Hors horaires de travail. L’enregistrement reprend {{when}}.',
      fix: 'Modifier',
    },
    until_tomorrow: {
      message: 'Vous avez mis l’enregistrement en pause. Il reprend {{when}}.',
      fix: 'Reprendre',
    },
  },
};
