export const en = {
  title: 'Drivers who asked for help',
  lead: 'Each shares one tip and their weekly figures until they stop it, and never a trip or a place.',
  empty: 'Nobody is asking. A driver can ask from a tip, in the app’s Coaching tab.',
  more: (shown: number, total: number): string =>
    `These are ${shown} of ${total}, with those who wait for a note first.`,
  columns: ['Driver', 'About', 'Asked', 'Answer'],
  waiting: 'Waiting for a note',
  answered: 'Answered',
  asked: (when: string): string => `Asked for help on ${when}`,
  tip: 'Their tip said:',
  note: 'Your note',
  noteHint: 'The driver and their other managers see it, with your name.',
  noteProblem: (longest: number): string => `Write a note of up to ${longest} characters.`,
  send: 'Send note',
  weeks: 'The weeks since they asked',
  noWeeks: 'The first appears once it has closed, a few days after it ends.',
  shortWeeks: (trips: number): string =>
    `A week with fewer than ${trips} trips shows dashes, since its figures would tell of single trips.`,
};

export type HelpWords = typeof en;
