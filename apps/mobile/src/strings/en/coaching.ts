export const coaching = {
  empty: {
    title: 'Coaching starts after {{trips}} trips.',
    message: 'Each week you get one tip, drawn from your own driving.',
  },
  progress: '{{scored}} of {{trips}} scored trips in the last {{weeks}} weeks',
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
    'A new tip comes each week, from your last {{weeks}} weeks of driving. Only you see it.',
  focus: {
    braking: 'Braking',
    acceleration: 'Acceleration',
    cornering: 'Cornering',
    speeding: 'Speed',
    phone: 'Phone use',
    none: 'Clean driving',
  },
  tryThis: 'Try this',
  unread: 'New',
  markRead: 'Mark as read',
  read: 'Read',
} as const;
