import { LABELS } from '@fleet/domain';

export const coaching = {
  empty: {
    title: 'Coaching starts after {{trips}} trips.',
    message: 'Each week you get one tip, drawn from your own driving.',
  },
  progress: '{{scored}} of {{trips}} scored trips in the last\u00A0{{weeks}}\u00A0weeks',
  waiting: {
    title: 'Your first tip is on its way',
    message: 'You have driven enough trips. It arrives the next time the app syncs.',
    check: 'Check now',
  },
  resting: 'New tips return once you have driven more',
  latest: 'Latest tip',
  earlier: 'Earlier tips',
  earlierTip: 'Earlier tip',
  footnote:
    'A new tip comes each week, from your last {{weeks}} weeks of driving. Only you see it, unless you ask for help.',
  focus: {
    braking: 'Braking',
    acceleration: 'Acceleration',
    cornering: 'Cornering',
    speeding: 'Speed',
    phone: 'Phone use',
    none: 'Clean driving',
    unknown: 'Other topic',
  },
  inContext: LABELS.en.inContexts,
  goal: {
    title: 'This week’s goal',
    atMost: {
      km: 'At most {{events}} per 100\u00A0km',
      miles: 'At most {{events}} per 100\u00A0miles',
    },
    none: 'Another week with no events',
    rate: 'You are at {{rate}}',
    within: 'On track',
    above: 'Too many so far',
    tally: '{{events}} in {{distance}}',
    soFar: '{{tally}} so far.',
    undriven: 'It counts from your next trip.',
    usual: 'Your usual is {{rate}}.',
  },
  outcome: {
    within: 'Goal met, {{dates}}',
    above: 'Goal not met, {{dates}}',
    undriven: 'No trip counted towards your goal for {{dates}}',
    result: '{{aim}}: you had {{result}}.',
  },
  events: {
    title: '{{events}} in your trips',
    samePlace: '{{times}} times at the same place',
    seePlace: 'See where, and be ready for it next time',
  },
  tryThis: 'Try this',
  unread: 'New',
  markRead: 'Mark as read',
  read: 'Read',
} as const;
