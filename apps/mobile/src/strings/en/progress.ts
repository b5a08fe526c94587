import { LABELS } from '@fleet/domain';
import { asPlurals } from '../asPlurals';

export const progress = {
  figure: {
    safetyScore: 'Safety',
    distractionScore: 'Distraction',
    smoothShare: 'Smooth distance',
  },
  smoothPart: '{{smooth}} of {{measured}} with no harsh driving or speeding',
  eventNames: {
    harsh_brake: 'Hard stops',
    harsh_accel: 'Harsh accelerations',
    harsh_turn: 'Harsh turns',
    speeding: 'Spells of speeding',
    phone_handling: 'Spells of phone use',
    call: 'Calls',
    unknown: 'Events',
  },
  events: {
    ...asPlurals(LABELS.en.countedEvents),
    any_one: '{{figure}} event',
    any_other: '{{figure}} events',
  },
  usual: {
    safety: {
      up: 'Smoother than your usual',
      down: 'Less smooth than your usual',
      level: 'As smooth as your usual',
      figures: '{{own}}, against {{usual}} in the four weeks before',
    },
    distraction: {
      up: 'More phone use than your usual',
      down: 'Less phone use than your usual',
      level: 'As much phone use as your usual',
      figures: '{{own}} an hour, against {{usual}} in the four weeks before',
    },
  },
  costMost: '{{what}} cost most',
  costShare: {
    safety: '{{percent}} of the safety points lost',
    distraction: '{{percent}} of the distraction points lost',
  },
  streaks: {
    title: 'Trips in a row',
    name: {
      phoneFree: 'Without the phone',
      smooth: 'Smooth all the way',
      withinLimit: 'Without speeding',
    },
    isBest: 'Your best yet',
    best: 'Your best is {{best}}',
    footnote: 'A day off breaks none of these, nor does a trip that could not be measured.',
  },
  bests: {
    title: 'Personal bests',
    name: {
      safetyScore: 'Safest week',
      distractionScore: 'Most focused week',
      smoothShare: 'Smoothest week',
    },
    footnote: 'Any finished week with {{distance}} counts. Driving further earns nothing.',
  },
  recap: {
    title: 'Week in review',
    highlights: 'What went well',
    newBest: 'A new personal best',
    outOf_one: '{{clean}} of {{count}} trip',
    outOf_other: '{{clean}} of {{count}} trips',
  },
} as const;
