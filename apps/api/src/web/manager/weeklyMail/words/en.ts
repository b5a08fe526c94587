export const en = {
  title: 'Weekly e-mail',
  lead: (address: string, day: string): string =>
    `A few lines on each week, sent to ${address} once the week has closed. The next closes on ${day}.`,
  off: 'It is off',
  on: { en: 'It is on, in English', fr: 'It is on, in French' },
  start: 'Send it in English',
  stop: 'Stop it',
  sample: 'How the latest week reads',
  subject: (company: string, day: string): string => `${company}: driving in the week of ${day}`,
  fullReport: 'The full report:',
  toStop: 'To stop this weekly e-mail:',
  asking: { title: 'Stop the weekly e-mail?', button: 'Stop it' },
  stopped: {
    title: 'The weekly e-mail is off',
    message: 'You can start it again from the managers’ pages.',
  },
};

export type MailWords = typeof en;
