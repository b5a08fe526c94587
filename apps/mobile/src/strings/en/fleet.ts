export const fleet = {
  title: 'Fleet',
  summary: 'Anonymous scores, events and recording health',
  forManagers: 'For managers',
  tooFew: 'Too few drivers',
  footnote:
    'Whole weeks only, and only where at least {{drivers}} drivers besides you contributed. Managers never see a driver’s trips or routes.',
  emptyTitle: 'No averages yet',
  rates: {
    unit: 'Events per 100 hours of driving',
    spokenRow: '{{name}}, {{rate}} per 100 hours of driving',
  },
  eventTypes: {
    title: 'Commonest events',
    none: 'No type of event is shared by enough drivers.',
    footnote: 'Over these {{weeks}} weeks. A type appears once {{drivers}} drivers have had it.',
  },
  contexts: {
    title: 'When events happen most',
    none: 'No condition is shared by enough drivers.',
    footnote:
      'Over these {{weeks}} weeks, leaving out each week in which a condition would single out fewer than {{drivers}} drivers.',
  },
  recording: {
    title: 'Recording',
    healthy: 'Healthy for {{healthy}} of {{drivers}} drivers',
    tooFew: 'This appears once {{drivers}} drivers have set the app up.',
    footnote:
      'Recording is not healthy when detection is off, a permission is missing, a phone setting can cost trips, storage is full, or the phone has not been heard from for {{days}} days. The app shows each driver what to fix.',
  },
} as const;
