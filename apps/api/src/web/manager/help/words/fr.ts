import type { HelpWords } from './en.ts';

export const fr: HelpWords = {
  title: 'Conducteurs qui demandent de l’aide',
  lead: 'Chacun partage un conseil et ses chiffres hebdomadaires tant qu’il le souhaite, jamais un trajet ni un lieu.',
  empty:
    'Aucune demande en cours. Un conducteur peut en faire une depuis un conseil, dans l’application.',
  more: (shown, total) =>
    `En voici ${shown} sur ${total}, à commencer par ceux qui attendent un message.`,
  columns: ['Conducteur', 'Sujet', 'Demande', 'Réponse'],
  waiting: 'Attend un message',
  answered: 'Réponse envoyée',
  asked: (when) => `A demandé de l’aide le ${when}`,
  tip: 'Son conseil disait\u00A0:',
  note: 'Votre message',
  noteHint: 'Le conducteur et ses autres responsables le voient, avec votre nom.',
  noteProblem: (longest) => `Écrivez un message de ${longest}\u00A0caractères au plus.`,
  send: 'Envoyer le message',
  weeks: 'Les semaines depuis sa demande',
  noWeeks: 'La première apparaîtra une fois close, quelques jours après sa fin.',
  shortWeeks: (trips) =>
    `Une semaine de moins de ${trips}\u00A0trajets affiche des tirets, car ses chiffres trahiraient des trajets isolés.`,
};
