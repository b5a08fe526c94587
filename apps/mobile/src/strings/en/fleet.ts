export const fleet = {
  title: 'Fleet',
  summary: 'Anonymous scores, events and recording health',
  forManagers: 'For managers',
  tooFew: 'Too few drivers',
  footnote:
    'A week appears on the Thursday after it, and never changes. Each figure needs {{drivers}} drivers besides managers. Challenge entrants are counted apart from the rest.',
  ownWeeks: 'Weeks that include you as a driver are hidden from you.',
  emptyTitle: 'No averages yet',
  smooth: {
    meaning: 'With no harsh driving or speeding',
    share: 'Smooth distance {{share}}',
  },
  teams: 'Teams',
  sameWeeks_one: 'All over the same week.',
  sameWeeks_other: 'All over the same {{count}} weeks.',
  rates: {
    unit: 'Events per 100 hours of driving',
    spokenRow: '{{name}}, {{rate}} per 100 hours of driving',
  },
  eventTypes: {
    title: 'Commonest events',
    none: 'No type of event is shared by enough drivers.',
  },
  contexts: {
    title: 'When events happen most',
    none: 'No condition is shared by enough drivers.',
  },
  recording: {
    title: 'Recording',
    bands: {
      low: 'Healthy on fewer than half of phones',
      middle: 'Healthy on about 50 to 80% of phones',
      high: 'Healthy on about 80% of phones or more',
    },
    when: 'When the last week closed',
    tooFew: 'This needs a closed week in which {{drivers}} drivers had set the app up.',
    footnote:
      'Recording is not healthy when detection is off, a permission is missing, a phone setting can cost trips, storage is full, or the phone has not been heard from for {{days}} days. The app shows each driver what to fix.',
  },
  report: { title: 'Full report', summary: 'Up to a year, on the web, to print or download' },
  driveToo: { title: 'Do you drive too?', summary: 'Add a vehicle to record your own trips' },
} as const;
