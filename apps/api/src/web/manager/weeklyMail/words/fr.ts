import type { MailWords } from './en.ts';

export const fr: MailWords = {
  title: 'E-mail hebdomadaire',
  lead: (address, day) =>
    `Quelques lignes sur chaque semaine, envoyées à ${address} dès qu’elle est close. Prochaine clôture le ${day}.`,
  off: 'Désactivé',
  on: { en: 'Envoyé en anglais', fr: 'Envoyé en français' },
  start: 'Le recevoir en français',
  stop: 'Ne plus le recevoir',
  sample: 'Aperçu pour la dernière semaine',
  subject: (company, day) => `${company}\u00A0: la conduite pendant la semaine du ${day}`,
  fullReport: 'Le rapport complet\u00A0:',
  toStop: 'Pour ne plus recevoir cet e-mail hebdomadaire\u00A0:',
  asking: { title: 'Arrêter l’e-mail hebdomadaire\u00A0?', button: 'Ne plus le recevoir' },
  stopped: {
    title: 'L’e-mail hebdomadaire est arrêté',
    message: 'Vous pouvez le réactiver depuis les pages des responsables.',
  },
};
