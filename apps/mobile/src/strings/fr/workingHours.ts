import type { Catalogue } from '../Catalogue';

export const workingHours: Catalogue['workingHours'] = {
  title: 'Horaires de travail',
  notSet: 'Non définis\u00A0: les trajets sont enregistrés à toute heure',
  summary: '{{days}}, {{times}}',
  limit: 'N’enregistrer qu’aux heures de travail',
  limitHint: 'En dehors, rien n’est enregistré. Un trajet s’arrête à la fin du service.',
  anyTimeHint: 'Sans cette option, les trajets sont enregistrés à toute heure.',
  recordsAnyTime: 'Les trajets sont enregistrés à toute heure',
  days: 'Jours de prise de service',
  purposeHint:
    'Un nouveau trajet est professionnel s’il commence dans ces horaires, et privé sinon.',
  noDaysHint:
    'Choisissez vos jours, et les nouveaux trajets seront classés en professionnels ou privés.',
  noDays: 'Choisissez au moins un jour.',
  differ: 'Horaires différents selon le jour',
  times: { start: 'Début', end: 'Fin' },
  timesOfDay: { start: 'Début {{day}}', end: 'Fin {{day}}' },
  endsNextDay: 'Le lendemain',
  note: 'Ces horaires suivent l’heure de votre téléphone. Les modifier ne change pas les trajets passés. Votre responsable ne voit pas vos horaires.',
  pause: {
    midnight: 'Pause jusqu’à demain',
    today: 'Pause jusqu’à {{time}} aujourd’hui',
    tomorrow: 'Pause jusqu’à demain {{time}}',
    otherDay: 'Pause jusqu’au {{date}} à {{time}}',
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
