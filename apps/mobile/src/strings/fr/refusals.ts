import type { Catalogue } from '../Catalogue';

export const refusals: Catalogue['refusals'] = {
  title: 'Action refusée',
  nameTaken:
    'Votre nouveau nom ou pseudo n’a pas été enregistré, car il se confond avec celui d’un collègue.',
  reason: {
    challenge_draft: 'Ce défi est encore un brouillon.',
    challenge_upcoming: 'Ce défi est publié et n’a pas encore commencé.',
    challenge_active: 'Ce défi est déjà en cours.',
    challenge_finished: 'Ce défi est déjà terminé.',
    challenge_cancelled: 'Ce défi a été annulé.',
    challenge_gone: 'Ce défi est terminé, a été retiré ou s’adresse désormais à d’autres équipes.',
    challenge_changed:
      'Un autre responsable a modifié ce défi. Le formulaire montre maintenant ses changements et les vôtres. Vérifiez-le, puis enregistrez à nouveau.',
    challenge_limit:
      'Votre entreprise a atteint son maximum de défis non terminés. Terminez-en un, annulez-en un ou supprimez un brouillon.',
    start_and_metric_fixed: 'Ce défi a commencé\u00A0: son début et son critère sont figés.',
    start_in_past: 'La date de début est déjà passée dans le fuseau de votre entreprise.',
    end_in_past: 'La date de fin est déjà passée dans le fuseau de votre entreprise.',
    end_not_after_start: 'Le défi ne finirait pas après son début.',
    too_many_days: 'Le défi durerait trop longtemps.',
    team_gone: 'Une des équipes a été supprimée. Choisissez à nouveau les équipes.',
    not_in_team: 'Ce défi s’adresse à d’autres équipes.',
    not_your_teams: 'Vous ne pouvez gérer que les défis de vos équipes.',
    not_a_winner: 'Seul un gagnant peut réclamer le prix, une fois les résultats définitifs.',
  },
};
