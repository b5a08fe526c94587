export const stats = {
  week: {
    current: 'This week',
    ago_one: 'Last week',
    ago_other: '{{count}} weeks ago',
    earlier: 'Earlier week',
    later: 'Later week',
    choose: 'Go to the week of',
    spoken: '{{name}}, {{dates}}. Choose another week',
  },
  noTrips: 'No scored trips',
  headline: {
    early: { title: 'Your trend starts here', detail: 'It shows after a second week of driving.' },
    steady: 'Your driving is steady',
    alike_one: 'The latest week is much like the one before.',
    alike_other: 'The latest {{count}} weeks are much like the {{count}} before.',
    up: {
      safetyScore: 'Your safety score is up',
      distractionScore: 'You use the phone less',
      smoothShare: 'Your driving is smoother',
    },
    down: {
      safetyScore: 'Your safety score is down',
      distractionScore: 'You use the phone more',
      smoothShare: 'Your driving is less smooth',
    },
    change_one: '{{name}} {{after}} in the latest week, from\u00A0{{before}}.',
    change_other: '{{name}} {{after}} over the latest {{count}} weeks, from\u00A0{{before}}.',
  },
  changes: {
    title: 'What changed',
    events: { km: 'Events per 100\u00A0km', miles: 'Events per 100\u00A0miles' },
  },
  trend: {
    latest: 'Last {{weeks}} weeks',
    earlier: '{{weeks}} weeks to {{date}}',
    footnote: '{{weeks}}. Higher is better. A gap is a week with no score.',
    bars: 'Smooth distance, 0 to 100%',
    list: 'Scores by week',
    spokenWeek: '{{dates}}. {{safety}}. {{distraction}}.',
  },
  totals: {
    title: 'Totals for {{dates}}',
    distance: 'Distance',
    trips: 'Scored trips',
    drivingTime: 'Driving time',
    eventsHint: 'Lower is better',
    eventsBefore: 'Lower is better. {{before}} the week before.',
    footnote:
      'Harsh driving and speeding count {{low}}, {{medium}} or {{high}} each, by intensity. A trip’s safety score is 10 minus this figure, and stops at 0.',
  },
  contexts: {
    title: 'By conditions',
    spokenRow: '{{condition}}, {{trips}}. {{safety}}. {{distraction}}.',
    trips_one: '{{count}} trip',
    trips_other: '{{count}} trips',
    none: 'Not enough trips yet to compare day and night, weather and traffic.',
    footnote: 'Averages for {{dates}}. A condition appears once it has {{trips}} scored trips.',
  },
  empty: {
    title: 'No stats yet',
    message: 'Your weekly scores and your progress appear here after your first trip.',
  },
} as const;
