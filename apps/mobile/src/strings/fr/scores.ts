import type { Catalogue } from '../Catalogue';

export const scores: Catalogue['scores'] = {
  safety: 'Sécurité',
  distraction: 'Distraction',
  unknown: 'Points',
  scale: '/\u00A010',
  higherIsBetter: '10 est la meilleure note',
  band: { good: 'Bien', fair: 'Moyen', poor: 'À améliorer', neutral: 'Non mesuré' },
  spoken: '{{label}} {{score}} sur 10, {{word}}',
  spokenMissing: '{{label}}, pas de note',
  trend: {
    up: 'En hausse ({{before}}\u00A0avant)',
    down: 'En baisse ({{before}}\u00A0avant)',
    level: 'Stable',
    spoken: 'Par rapport à la semaine précédente\u00A0: {{trend}}',
  },
};
