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
  trend: {
    latest: 'Last {{weeks}} weeks',
    earlier: '{{weeks}} weeks to {{date}}',
    list: 'Scores by week',
    spokenWeek: '{{dates}}. {{safety}}. {{distraction}}.',
    footnote: 'Higher is better for both. A gap is a week with no score.',
  },
  totals: {
    title: 'Totals for {{dates}}',
    distance: 'Distance',
    trips: 'Scored trips',
    drivingTime: 'Driving time',
    eventsHint: 'Lower is better',
    eventsBefore: 'Lower is better. {{before}} the week before.',
    footnote:
      'Harsh driving and speeding count {{low}}, {{medium}} or {{high}} each, by intensity. This figure shows progress even while a safety score is 0.',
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
