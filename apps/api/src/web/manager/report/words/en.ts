import { en as tipWords } from '../../../../progress/coaching/words/en.ts';

const count = (number: number, one: string, many: string): string =>
  `${number.toLocaleString('en')} ${number === 1 ? one : many}`;

type ScoreSentence = (score: string, to: string, from: string) => string;

const moves: Record<'improved' | 'worsened' | 'steady' | 'alone', ScoreSentence> = {
  improved: (score, to, from) => `${score} improved from ${from} to ${to}.`,
  worsened: (score, to, from) => `${score} worsened from ${from} to ${to}.`,
  steady: (score, to) => `${score} is much the same, at ${to}.`,
  alone: (score, to) => `${score} is ${to}.`,
};

const trend: Record<'up' | 'down' | 'level', (before: string) => string> = {
  up: (before) => `up from ${before}`,
  down: (before) => `down from ${before}`,
  level: () => 'no change',
};

export const en = {
  title: 'Safety report',
  fileName: 'safety-report',
  covers: (days: string, weeks: number): string => `${days}, beside the ${weeks} weeks before.`,
  period: 'Period',
  weeks: (weeks: number): string => `${weeks} weeks`,
  wholeCompany: 'Whole company',
  myTeams: 'All my teams',
  show: 'Show',
  download: 'Download CSV',
  thisPeriod: 'This period',
  periodBefore: 'Period before',
  inPeriodBefore: (name: string): string => `${name}, period before`,
  summary: 'Summary',
  figure: 'Figure',
  unit: 'Unit',
  named: (name: string, value: string): string => `${name}: ${value}`,
  waiting: {
    title: 'Waiting for you',
    disputes: (total: number): string => count(total, 'dispute to decide', 'disputes to decide'),
    help: (total: number): string => count(total, 'request for help', 'requests for help'),
    prizes: (total: number): string => count(total, 'prize to give', 'prizes to give'),
  },
  safer: {
    question: 'Are we getting safer?',
    verdicts: {
      yes: 'Yes',
      partly: 'In part',
      no: 'No',
      steady: 'Holding steady',
      tooEarly: 'Too early to say',
    },
    scores: { safetyScore: 'The safety score', distractionScore: 'The distraction score' },
    moves,
    nothingBefore: (weeks: number): string =>
      `The ${weeks} weeks before have no score to compare with.`,
  },
  where: {
    question: 'Where can we gain most?',
    nowhere: {
      headline: 'Nothing stands out',
      sentences: ['The figures that can be compared show no clear gap.'],
    },
    gap: (low: string, high: string, leaders: string): string =>
      `The safety score there is ${low}, against ${high} for ${leaders}.`,
    climber: (team: string, from: string, to: string): string =>
      `${team} improved most, from ${from} to ${to}.`,
    context: (when: string, rate: string): string =>
      `Events are most frequent ${when}, at ${rate} per 100\u00A0hours.`,
    contexts: tipWords.contexts,
  },
  workOn: {
    question: 'What should we work on?',
    nothing: {
      headline: 'No common event',
      sentences: ['No kind of event is shared by enough drivers to have a rate.'],
    },
    commonest: (rate: string): string =>
      `It is the commonest event, at ${rate} per 100\u00A0hours of driving.`,
    rising: (event: string, from: string, to: string): string =>
      `${event} rose most, from ${from} to ${to}.`,
  },
  drivers: 'Drivers taking part',
  units: {
    score: 'out of 10',
    smooth: 'per cent',
    drivers: 'a week, roughly',
    rate: 'per 100\u00A0hours',
  },
  trend,
  tooFew: 'Too few drivers',
  chartOf: (name: string): string =>
    `${name}, week by week. The figures are in the table “Week by week”, further down.`,
  weekByWeek: 'Week by week',
  overWeeks: (weeks: number, of: number): string =>
    `The totals cover the ${weeks} of ${of} weeks in which all have a figure.`,
  barMark: 'The mark on a bar is the period before.',
  scores: { title: 'Scores and taking part', lead: 'Higher is better for all four.' },
  recording: {
    low: 'When the latest week closed, fewer than half of the phones were ready to record.',
    middle:
      'When the latest week closed, between half and four in five of the phones were ready to record.',
    high: 'When the latest week closed, at least four in five phones were ready to record.',
  },
  events: {
    title: 'Events',
    lead: 'Commonest first, each on its own scale. Lower is better.',
    rare: (events: string, drivers: number): string =>
      `Too rare to have a rate: ${events}. One appears once ${drivers} drivers have that event in the same week.`,
  },
  teams: { title: 'Teams side by side', rowName: 'Team' },
  contexts: {
    title: 'When events happen',
    rowName: 'Condition',
    none: (drivers: number): string =>
      `A condition, such as night or rain, appears once ${drivers} drivers stand behind its figure.`,
  },
  works: {
    title: 'Is it working?',
    lead: 'These are changes, not effects. The worst weeks get the tips, and drivers choose to enter a challenge, so some of this would have happened anyway.',
    before: 'Before',
    during: 'During',
    after: 'After',
    tips: {
      title: 'Change after a tip',
      focus: 'Coached event',
      lead: 'The week before a tip, and the rest of the week in which it came.',
      none: (drivers: number): string =>
        `This appears once ${drivers} drivers have had a tip on the same event in one week.`,
    },
    challenges: {
      title: 'Change around a challenge',
      lead: 'The entrants’ events of the kinds that it judged. Before and after are up to two weeks each.',
      none: (drivers: number): string =>
        `This appears once a challenge with at least ${drivers} entrants has run in a closed week.`,
    },
  },
  results: {
    title: 'Challenge results',
    none: 'No challenge has ended in this period. Start one from the app’s Challenges tab.',
    latestOnly: (most: number): string =>
      `Only the latest ${most} are listed, and any with a prize to give.`,
    challenge: 'Challenge',
    start: 'Start',
    end: 'End',
    metric: 'Metric',
    metrics: {
      safety: 'Safety',
      distraction: 'Distraction',
      combined: 'Both scores',
      smooth: 'Smooth distance',
    },
    status: 'Status',
    final: 'Final',
    notFinal: 'Not final yet',
    entrants: (total: number): string => count(total, 'entrant', 'entrants'),
    rank: 'Rank',
    driver: 'Driver',
    score: 'Score',
    distance: 'Distance',
    setAside: (share: string): string => `${share} set aside`,
    nobodyRanked: 'Nobody qualified.',
    prize: 'Prize',
    claimed: (name: string): string => `${name} has claimed the prize.`,
    given: (name: string, day: string): string => `Given to ${name} on ${day}.`,
    markGiven: 'Mark as given',
  },
  ownWeeks: (weeks: number): string =>
    `${count(weeks, 'week is', 'weeks are')} blank for you, because the figures include you, from before you were a manager.`,
  closing: (day: string): string =>
    `A week closes three days after it ends, and its figures never change. The next closes on ${day}.`,
  empty: {
    title: 'No figures for these weeks',
    why: (drivers: number): string =>
      `So that nobody can be singled out, a figure needs ${drivers} drivers in the same closed week, besides those whose scores a manager could know.`,
    noTeam: 'You manage no team at present. Ask an administrator to give you one.',
  },
  about: {
    title: 'About these figures',
    scores:
      'Safety loses points for harsh braking, acceleration and cornering, and for speeding. Distraction loses them for phone use. Smooth distance is the share of measured distance with no safety event.',
    anonymity: (drivers: number): string =>
      `At least ${drivers} drivers stand behind every figure. A gap or a dash means that there were too few, never that the figure was zero. Managers’ own trips are left out.`,
  },
};

export type ReportWords = typeof en;
