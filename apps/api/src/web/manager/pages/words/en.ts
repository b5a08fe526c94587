import { LABELS, type DistanceUnit } from '@fleet/domain';

export const en = {
  skip: 'Skip to the content',
  tabs: 'Managers’ pages',
  backOffice: 'Back office',
  signOut: 'Sign out',
  week: 'Week of',
  safety: 'Safety',
  distraction: 'Distraction',
  smooth: 'Smooth distance',
  per100: (unit: DistanceUnit): string => `per 100\u00A0${unit}`,
  events: LABELS.en.events,
  focuses: {
    braking: 'Harsh braking',
    acceleration: 'Harsh acceleration',
    cornering: 'Harsh cornering',
    speeding: 'Speeding',
    phone: 'Phone use',
  },
  contexts: LABELS.en.contexts,
  notFound: {
    title: 'Page not found',
    message: 'The address is wrong, or what it showed is no longer shared with you.',
  },
  refused: {
    title: 'Nothing was changed',
    message: 'The page was out of date. Open it again to see how things stand.',
  },
};
