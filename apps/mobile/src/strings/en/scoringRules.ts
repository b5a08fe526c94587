export const scoringRules = {
  company: {
    title: 'Scoring rules',
    footnote: 'Your company chooses these. A change does not touch trips that are already scored.',
  },
  trip: {
    title: 'Rules for this trip',
    footnote: 'Your company’s rules when this trip was first scored.',
  },
  distractionRule: {
    any_use: {
      title: 'Any phone use counts',
      detail:
        'On the move, unlocks, an unlocked screen and calls cost points, even in a mount or hands-free.',
    },
    hands_only: {
      title: 'Hands only',
      detail:
        'On the move, an unlock or a phone in your hand costs points. A phone resting in its mount and hands-free calls cost nothing.',
    },
    unknown: { title: 'Another rule for phone use', detail: 'Update the app to read it.' },
  },
  speedingRule: {
    scored: {
      title: 'Speeding counts',
      detail: 'More than 10% over the limit, for 10 seconds or longer, costs points.',
    },
    off: {
      title: 'Speeding does not count',
      detail: 'Safety comes from braking, acceleration and cornering alone.',
    },
    unknown: { title: 'Another rule for speeding', detail: 'Update the app to read it.' },
  },
  speedingOff: 'Switched off by your company',
  handUnknown: 'The phone could not tell whether it was in use in your hand',
} as const;
