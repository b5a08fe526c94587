export const scores = {
  safety: 'Safety',
  distraction: 'Distraction',
  unknown: 'Points',
  scale: '/\u00A010',
  higherIsBetter: 'Higher is better for both',
  band: { good: 'Good', fair: 'Fair', poor: 'Needs work', neutral: 'Not measured' },
  spoken: '{{label}} {{score}} out of 10, {{word}}',
  spokenMissing: '{{label}}, no score',
  trend: {
    up: 'Up from {{before}}',
    down: 'Down from {{before}}',
    level: 'No change',
    spoken: 'Compared with the week before: {{trend}}',
  },
} as const;
